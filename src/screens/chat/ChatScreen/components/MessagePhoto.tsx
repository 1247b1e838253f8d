import type {Image} from '@hitoase/contract/images';
import GallerySlash from 'iconsax-react-nativejs/dist/esm/GallerySlash';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon} from '../../../../components/Icon';
import {Photo} from '../../../../components/images/Photo';
import {PhotoViewer} from '../../../../components/images/PhotoViewer';
import {Touchable, type TouchableProps} from '../../../../components/Touchable';
import {Typography} from '../../../../components/Typography';
import {useSheet} from '../../../../hooks/useSheet';

export function MessagePhoto({
  image,
  reportable,
  ...touch
}: TouchableProps & {image: Image; reportable: boolean}): ReactNode {
  const {t} = useTranslation();
  const [viewer, openViewer] = useSheet();
  const [loadedUri, setLoadedUri] = useState<string>();
  // A recycled row's next photo has not loaded, and must not show in the open viewer.
  const [shownId, setShownId] = useState(image.id);
  if (shownId !== image.id) {
    setShownId(image.id);
    setLoadedUri(undefined);
    viewer.onClose();
  }
  const notLoaded = (broken: boolean): ReactNode =>
    broken &&
    !loadedUri && (
      <View className="flex-1 items-center justify-center gap-1.5 px-3">
        <Icon glyph={GallerySlash} tone="soft" size={24} />
        <Typography variant="caption" tone="soft" className="text-center">
          {t('photos.notLoaded')}
        </Typography>
      </View>
    );
  return (
    <>
      <Touchable aria-label={t('chat.photo')} onPress={openViewer} {...touch}>
        <Photo
          image={image}
          badge="long"
          overlay={notLoaded}
          onLoad={setLoadedUri}
          className="h-40 rounded-[20px] bg-raised"
        />
      </Touchable>
      <PhotoViewer {...viewer} images={[image]} reportable={reportable} />
    </>
  );
}
