import type {Image, ImageSize, ImageStatus} from '@hitoase/contract/images';
import {useQuery} from '@tanstack/react-query';
import {useCallback, useState} from 'react';
import {imagesApi} from '../../services/imagesApi';
import {imageKeys, latestImageQuery} from './imageCache';

interface LiveImage {
  status: ImageStatus;
  inReview?: boolean;
  /** None while there is nothing to draw. */
  uri?: string;
  /** Whether loading from `uri` has failed. */
  broken: boolean;
  /** Asks for a fresh URL, since the one in a restored list may have expired. */
  onError: () => void;
}

/** An image's present status, and where to load it from. */
export function useImage(given: Image, size: ImageSize): LiveImage {
  const [failure, setFailure] = useState<{url: string; uri?: string}>();
  const failed = failure?.url === given.url;
  const inDoubt = failed || given.status === 'pending';

  const latest = useQuery({...latestImageQuery(given), enabled: inDoubt});
  const image =
    inDoubt || latest.data.status === 'rejected' ? latest.data : given;

  const {data: ownCopy} = useQuery({
    queryKey: imageKeys.ownCopy(given.id),
    queryFn: () => imagesApi.downloadAsDataUri(image.url ?? given.url),
    // Waits for the query above, which renews both the URL and the access token.
    enabled: image.status === 'pending' && !latest.isFetching,
    staleTime: 'static',
  });

  const url =
    image.status === 'approved' && !(failed && latest.isFetching)
      ? image[size === 'full' ? 'url' : 'thumbnailUrl']
      : undefined;
  const uri = image.status === 'rejected' ? undefined : (ownCopy ?? url);
  return {
    status: image.status,
    inReview: image.inReview,
    uri,
    broken: failed && failure.uri === uri,
    onError: useCallback(
      () => setFailure({url: given.url, uri}),
      [given.url, uri],
    ),
  };
}
