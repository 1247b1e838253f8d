import type {Image} from '@hitoase/contract/images';
import {useQueries} from '@tanstack/react-query';
import {latestImageQuery} from './imageCache';

/** These images, less those whose check has since rejected them. */
export function useUnrejected(images: Image[]): Image[] {
  const latest = useQueries({queries: images.map(latestImageQuery)});
  return images.filter(
    (_, index) => latest[index]?.data?.status !== 'rejected',
  );
}
