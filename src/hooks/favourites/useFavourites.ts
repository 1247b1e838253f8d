import type {Favourite} from '@hitoase/contract/favourites';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {favouritesApi} from '../../services/favouritesApi';
import {queryClient} from '../../services/queryClient';
import {useAction, type ActionOf} from '../useAction';
import {useCreation} from '../useCreation';
import {useRepeatable} from '../useRepeatable';

const queryKey = ['favourites'];

const refetch = (): Promise<void> => queryClient.invalidateQueries({queryKey});

export const useFavourites = (): UseQueryResult<Favourite[]> =>
  useQuery({queryKey, queryFn: async () => (await favouritesApi.list()).items});

export const useCreateFavourite = (): ActionOf<typeof favouritesApi.create> =>
  useCreation(favouritesApi.create, refetch);

export const useUpdateFavourite = (): ActionOf<typeof favouritesApi.update> =>
  useAction(favouritesApi.update, refetch);

export const useRemoveFavourite = (): ActionOf<typeof favouritesApi.remove> =>
  useAction(useRepeatable(favouritesApi.remove, 'not-found'), refetch);
