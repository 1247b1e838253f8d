// What the phone keeps of the query cache, to show offline.
import AsyncStorage from '@react-native-async-storage/async-storage';
import {createAsyncStoragePersister} from '@tanstack/query-async-storage-persister';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import {hasCode} from './apiError';
import {KEPT_MS} from './queryClient';
import {upgradeSavedCache} from './upgradeSavedCache';

/** Changing it erases every saved cache. A new shape goes in `upgradeSavedCache`. */
const SAVED_FORMAT = '1.0.0';

/** Android can't read back a value over 2 MB, and a character takes up to 3 bytes. */
const KEPT_CHARACTERS = 600_000;

/** Each start restores all that was saved, so only this keeps it from growing. */
function serialize({clientState, ...client}: PersistedClient): string {
  let room = KEPT_CHARACTERS;
  const queries = clientState.queries
    .filter(({state}) => client.timestamp - state.dataUpdatedAt < KEPT_MS)
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter(query => {
      const {length} = JSON.stringify(query);
      const fits = length <= room;
      room -= fits ? length : 0;
      return fits;
    });
  return JSON.stringify({...client, clientState: {...clientState, queries}});
}

const storage = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: 'lists',
  serialize,
  deserialize: saved => upgradeSavedCache(JSON.parse(saved) as PersistedClient),
});

const PAINT_FIRST_MS = 300;
let latest: PersistedClient;

/** Saving holds up the screen, so it lets a change be drawn first. */
async function persistClient(client: PersistedClient): Promise<void> {
  latest = client;
  await new Promise<void>(resolve => setTimeout(resolve, PAINT_FIRST_MS));
  // Save `latest`, since `client` may be from before a sign-out.
  await storage.persistClient(latest);
}

export const cacheOptions: Omit<PersistQueryClientOptions, 'queryClient'> = {
  persister: {...storage, persistClient},
  maxAge: KEPT_MS,
  buster: SAVED_FORMAT,
  dehydrateOptions: {
    // A failed refresh must not cost the user the copy they had.
    shouldDehydrateQuery: ({state, meta}) =>
      state.data !== undefined &&
      !meta?.fleeting &&
      !hasCode(state.error, 'not-found'),
  },
};
