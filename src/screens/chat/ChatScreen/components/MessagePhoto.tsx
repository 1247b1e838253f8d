import type {Image} from '@hitoase/contract/images';
import type {ReactNode} from 'react';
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
