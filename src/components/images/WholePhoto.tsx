import type {Image} from '@hitoase/contract/images';
import GallerySlash from 'iconsax-react-nativejs/dist/esm/GallerySlash';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';
import {useColours} from '../../hooks/useTheme';
import {EmptyState} from '../states/EmptyState';
import {Photo} from './Photo';
import {PinchToZoom} from './PinchToZoom';
import {ScrollIfLong} from './ScrollIfLong';

/** A page of the viewer, which has no cover to show in a photo's place. */
export function WholePhoto({image}: {image: Image}): ReactNode {
  const {t} = useTranslation();
  const {soft} = useColours();
  const [attempt, setAttempt] = useState(0);
  // Not `onLoadEnd`, which Android skips after an error, or `onLoadStart`, which
  // iOS can send last.
  const [loadedUri, setLoadedUri] = useState<string>();

  const waiting = (broken: boolean): ReactNode => (
    <View className="absolute inset-0 justify-center">
      {broken ? (
        <EmptyState
          icon={GallerySlash}
          title={t('photos.notLoaded')}
          message={t('photos.notLoadedMessage')}
          action={{
            label: t('actions.retry'),
            onPress: () => setAttempt(attempt + 1),
          }}
        />
      ) : (
        <ActivityIndicator aria-label={t('states.loading')} color={soft} />
      )}
    </View>
  );

  return (
    <PinchToZoom>
      <ScrollIfLong uri={loadedUri}>
        <Photo
          key={attempt}
          image={image}
          size="full"
          fit="contain"
          badge="cover"
          overlay={loadedUri ? undefined : waiting}
          onLoad={setLoadedUri}
          className="flex-1"
        />
      </ScrollIfLong>
    </PinchToZoom>
  );
}
