import type {Image} from '@hitoase/contract/images';
import {useQueries} from '@tanstack/react-query';
import {latestImageQuery} from './imageCache';

/** Whether any of these images waits for a moderator. */
export const useInReview = (images: Image[]): boolean =>
  useQueries({queries: images.map(latestImageQuery)}).some(
    ({data, isEnabled}) => isEnabled && data?.inReview,
  );
