import type {Image} from '@hitoase/contract/images';
import GallerySlash from 'iconsax-react-nativejs/dist/esm/GallerySlash';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';
import {useColours} from '../../hooks/useTheme';
import {EmptyState} from '../states/EmptyState';
import {Photo} from './Photo';
import {PinchToZoom} from './PinchToZoom';

/** A page of the viewer, which has no cover to show in a photo's place. */
export function WholePhoto({image}: {image: Image}): ReactNode {
  const {t} = useTranslation();
  const {soft} = useColours();
  const [attempt, setAttempt] = useState(0);
  const [phase, setPhase] = useState<'loading' | 'shown' | 'failed'>('loading');
  const [progress] = useState({
    onLoadStart: () => setPhase('loading'),
    onLoad: () => setPhase('shown'),
    onLoadEnd: () => setPhase(last => (last === 'shown' ? last : 'failed')),
  });

  return (
    <View className="flex-1">
      {phase === 'loading' && (
        <View className="absolute inset-0 justify-center">
          <ActivityIndicator aria-label={t('states.loading')} color={soft} />
        </View>
      )}
      <PinchToZoom key={attempt}>
        <Photo
          image={image}
          size="full"
          fit="contain"
          badge="cover"
          progress={progress}
          className="flex-1"
        />
      </PinchToZoom>
      {phase === 'failed' && (
        <View className="absolute inset-0 justify-center">
          <EmptyState
            icon={GallerySlash}
            title={t('photos.notLoaded')}
            message={t('photos.notLoadedMessage')}
            action={{
              label: t('actions.retry'),
              onPress: () => setAttempt(attempt + 1),
            }}
          />
        </View>
      )}
    </View>
  );
}
