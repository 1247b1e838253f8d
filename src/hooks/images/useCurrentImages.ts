import type {Image} from '@hitoase/contract/images';
import {useQueries} from '@tanstack/react-query';
import {hasCode} from '../../services/apiError';
import {latestImageQuery} from './imageCache';

interface CurrentImages {
  /** The images, without those since hidden from the viewer. */
  visible: Image[];
  /** The visible images, without the rejected ones. */
  usable: Image[];
}

/** Follows images that a form, a sheet or the viewer holds, and no refetch would replace. */
export function useCurrentImages(images: Image[]): CurrentImages {
  const latest = useQueries({
    queries: images.map(image => ({...latestImageQuery(image), enabled: true})),
  });
  const isHidden = (index: number): boolean =>
    // An older refusal may be from before the image was restored.
    Boolean(latest[index]?.isFetchedAfterMount) &&
    hasCode(latest[index]?.error, 'not-found');
  return {
    visible: images.filter((_, index) => !isHidden(index)),
    usable: images.filter(
      (_, index) =>
        !isHidden(index) && latest[index]?.data?.status !== 'rejected',
    ),
  };
}
