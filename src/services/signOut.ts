import {familyOf} from '@hitoase/contract/accounts';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {getDevice} from '../device/device';
import {accountsApi} from './accountsApi';
import {currentSession, forgetSession} from './session';

/** Starts the key of each sign-out that the server has yet to hear of. */
const PENDING_KEY_PREFIX = 'signed-out:';

async function tellServer(): Promise<void> {
  for (const key of await AsyncStorage.getAllKeys()) {
    if (key.startsWith(PENDING_KEY_PREFIX)) {
      await accountsApi.revoke({
        refreshToken: key.slice(PENDING_KEY_PREFIX.length),
      });
      await AsyncStorage.removeItem(key);
    }
  }
}

/** Sends the queued sign-outs to the server. Any that fail wait for the next call. */
export const finishSignOuts = (): void => void tellServer().catch(() => {});

/** Needs no connection, and leaves nothing that opens the account. */
export async function signOut(): Promise<void> {
  const session = currentSession();
  if (session) {
    await AsyncStorage.setItem(
      PENDING_KEY_PREFIX + familyOf(session.refreshToken),
      '',
    );
    finishSignOuts();
    getDevice().push?.abandonToken();
    await forgetSession();
  }
}
