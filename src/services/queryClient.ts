import AsyncStorage from '@react-native-async-storage/async-storage';
import {createAsyncStoragePersister} from '@tanstack/query-async-storage-persister';
import {QueryClient} from '@tanstack/react-query';
import type {PersistQueryClientOptions} from '@tanstack/react-query-persist-client';
import {version} from '../../package.json';
import {hasCode} from './apiError';

const KEPT_MS = 7 * 24 * 60 * 60 * 1000;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {gcTime: KEPT_MS, retry: false},
    mutations: {networkMode: 'always'},
  },
});

export const cacheOptions: Omit<PersistQueryClientOptions, 'queryClient'> = {
  persister: createAsyncStoragePersister({storage: AsyncStorage, key: 'lists'}),
  maxAge: KEPT_MS,
  buster: version,
  dehydrateOptions: {
    // A failed refresh must not cost the user the copy they had.
    shouldDehydrateQuery: ({state, meta}) =>
      state.data !== undefined &&
      !meta?.fleeting &&
      !hasCode(state.error, 'not-found'),
  },
};
