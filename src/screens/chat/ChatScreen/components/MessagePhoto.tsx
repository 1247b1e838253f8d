import type {Image} from '@hitoase/contract/images';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Photo} from '../../../../components/images/Photo';
import {PhotoViewer} from '../../../../components/images/PhotoViewer';
import {Touchable, type TouchableProps} from '../../../../components/Touchable';
import {useSheet} from '../../../../hooks/useSheet';

export function MessagePhoto({
  image,
  reportable,
  ...touch
}: TouchableProps & {image: Image; reportable: boolean}): ReactNode {
  const {t} = useTranslation();
  const [viewer, openViewer] = useSheet();
  // A recycled row must not show its next photo in the open viewer.
  const [shownId, setShownId] = useState(image.id);
  if (shownId !== image.id) {
    setShownId(image.id);
    viewer.onClose();
  }
  return (
    <>
      <Touchable aria-label={t('chat.photo')} onPress={openViewer} {...touch}>
        <Photo
          image={image}
          badge="long"
          className="h-40 rounded-[20px] bg-raised"
        />
      </Touchable>
      <PhotoViewer {...viewer} images={[image]} reportable={reportable} />
    </>
  );
}
