import {getDevice} from '../device/device';
import {useSession, type Session} from '../store/session';
import {cacheOptions, queryClient} from './queryClient';

export const currentSession = (): Session | null =>
  useSession.getState().session;

export async function restoreSession(): Promise<void> {
  const stored = await getDevice().tokenStorage.read();
  useSession.setState({
    session: stored ? (JSON.parse(stored) as Session) : null,
  });
}

export async function keepSession(session: Session): Promise<void> {
  useSession.setState({session, endedBecause: undefined});
  await getDevice().tokenStorage.write(JSON.stringify(session));
}

export async function forgetSession(endedBecause?: string): Promise<void> {
  useSession.setState({session: null, endedBecause});
  await getDevice().tokenStorage.clear();
  queryClient.clear();
  await cacheOptions.persister.removeClient();
  await getDevice().notifier.clear();
}
