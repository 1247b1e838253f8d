import type {Image, ImageSize, ImageStatus} from '@hitoase/contract/images';
import {useQuery} from '@tanstack/react-query';
import {useCallback, useState} from 'react';
import {imagesApi} from '../../services/imagesApi';
import {imageKeys, latestImageQuery} from './imageCache';

interface LiveImage {
  status: ImageStatus;
  /** None while there is nothing to draw. */
  uri?: string;
  /** Asks for a fresh URL, since the one in a restored list may have expired. */
  onError: () => void;
}

/** An image's present status, and where to load it from. */
export function useImage(given: Image, size: ImageSize): LiveImage {
  const [failedUrl, setFailedUrl] = useState<string>();
  const failed = failedUrl === given.url;
  const inDoubt = failed || given.status === 'pending';

  const latest = useQuery({...latestImageQuery(given), enabled: inDoubt});
  const image = inDoubt ? latest.data : given;

  const {data: ownCopy} = useQuery({
    queryKey: imageKeys.ownCopy(given.id),
    queryFn: () => imagesApi.downloadAsDataUri(image.url ?? given.url),
    // After the query above, which renews both the URL and the access token.
    enabled: image.status === 'pending' && !latest.isFetching,
    staleTime: 'static',
  });

  const url =
    image.status === 'approved' && !(failed && latest.isFetching)
      ? image[size === 'full' ? 'url' : 'thumbnailUrl']
      : undefined;
  return {
    status: image.status,
    uri: image.status === 'rejected' ? undefined : (ownCopy ?? url),
    onError: useCallback(() => setFailedUrl(given.url), [given.url]),
  };
}
