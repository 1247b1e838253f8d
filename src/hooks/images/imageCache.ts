import type {QueryKey} from '@tanstack/react-query';
import {holding, queryClient} from '../../services/queryClient';

export const imageKeys = {
  all: ['images'],
  latest: (id: string): QueryKey => ['images', 'latest', id],
  /** Where this phone holds the bytes of one of the user's own images. */
  ownCopy: (id: string): QueryKey => ['images', 'own-copy', id],
};

queryClient.setQueryDefaults(imageKeys.all, {
  gcTime: 5 * 60_000,
  meta: {fleeting: true},
});

/** Refetches every record and list that holds the image. */
export const refetchHolders = (id: string): Promise<void> =>
  queryClient.invalidateQueries({predicate: holding(id)});
