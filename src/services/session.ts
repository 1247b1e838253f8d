import type {StoreApi} from 'zustand';
import {getDevice} from '../device/device';
import {clearFilters} from '../store/filters';
import {useFollowedTeams} from '../store/followedTeams';
import {useOutbox} from '../store/outbox';
import {
  restoreChoices,
  setChoicesAside,
  usePreferences,
} from '../store/preferences';
import {useReadReceipts} from '../store/readReceipts';
import {useSafetySheets} from '../store/safety';
import {useScoreboards} from '../store/scoreboards';
import {useScoreDrafts} from '../store/scoreDrafts';
import {useSession, type Session} from '../store/session';
import {queryClient} from './queryClient';
import {cacheOptions} from './savedCache';

// Listed here because Metro loads modules lazily: an unused store couldn't erase itself.
const personalStores = [
  useFollowedTeams,
  useOutbox,
  useReadReceipts,
  useScoreboards,
  useScoreDrafts,
];

const empty = (store: StoreApi<object>): void =>
  store.setState(store.getInitialState(), true);

export const erasePersonalStores = (): void => personalStores.forEach(empty);

export const currentSession = (): Session | null =>
  useSession.getState().session;

export async function restoreSession(): Promise<void> {
  const stored = await getDevice().tokenStorage.read();
  useSession.setState({
    session: stored ? (JSON.parse(stored) as Session) : null,
  });
}

export async function keepSession(session: Session): Promise<void> {
  if (!currentSession()) {
    if (session.userId !== usePreferences.getState().lapsedUserId) {
      erasePersonalStores();
    }
    restoreChoices(session.userId);
  }
  useSession.setState({session, endedBecause: undefined});
  await getDevice().tokenStorage.write(JSON.stringify(session));
}

/** A sign-in that the server ended keeps what is unsent, until someone else signs in. */
export async function forgetSession(endedBecause?: string): Promise<void> {
  const userId = currentSession()?.userId;
  useSession.setState({session: null, endedBecause});
  setChoicesAside(userId);
  clearFilters();
  empty(useSafetySheets);
  if (endedBecause) {
    usePreferences.setState({lapsedUserId: userId});
  } else {
    erasePersonalStores();
  }
  await getDevice().tokenStorage.clear();
  queryClient.clear();
  await cacheOptions.persister.removeClient();
  await getDevice().notifier.clear();
}
