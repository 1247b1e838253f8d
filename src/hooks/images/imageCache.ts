import type {Image, RejectedImage} from '@hitoase/contract/images';
import type {DefinedInitialDataOptions, QueryKey} from '@tanstack/react-query';
import {imagesApi} from '../../services/imagesApi';
import {containsId, queryClient} from '../../services/queryClient';

export const imageKeys = {
  all: ['images'],
  /** Where this phone holds the bytes of one of the user's own images. */
  ownCopy: (id: string): QueryKey => ['images', 'own-copy', id],
};

queryClient.setQueryDefaults(imageKeys.all, {
  gcTime: 5 * 60_000,
  meta: {fleeting: true},
});

/** Follows an image for as long as its check is under way. */
export const latestImageQuery = (
  given: Image,
): DefinedInitialDataOptions<Image | RejectedImage> => ({
  queryKey: [...imageKeys.all, 'latest', given.id],
  queryFn: () => imagesApi.read({id: given.id}),
  initialData: given,
  enabled: given.status === 'pending',
});

/** Refetches every record and list that holds the image. */
export const refetchHolders = (id: string): Promise<void> =>
  queryClient.invalidateQueries({predicate: containsId(id)});
