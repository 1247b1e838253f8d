import type {Image} from '@hitoase/contract/images';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Touchable} from '../Touchable';
import {Photo} from './Photo';
import {PhotoPager} from './PhotoPager';
import {PhotoViewer} from './PhotoViewer';

/** Fills a cover with photos to swipe through. A tap shows them full screen. */
export function Gallery({
  images,
  reportable,
}: {
  images: Image[];
  reportable: boolean;
}): ReactNode {
  const {t} = useTranslation();
  const [openedId, setOpenedId] = useState<string>();
  const opened = images.findIndex(({id}) => id === openedId);
  return (
    images.length > 0 && (
      <>
        <PhotoPager images={images}>
          {(image, index) => (
            <Touchable
              aria-label={t('photos.open', {number: index + 1})}
              className="flex-1"
              onPress={() => setOpenedId(image.id)}>
              <Photo
                image={image}
                size="full"
                badge="cover"
                className="flex-1"
              />
            </Touchable>
          )}
        </PhotoPager>
        <PhotoViewer
          images={images}
          startAt={opened}
          reportable={reportable}
          open={opened >= 0}
          onClose={() => setOpenedId(undefined)}
        />
      </>
    )
  );
}
