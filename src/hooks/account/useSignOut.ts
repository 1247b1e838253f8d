import {accountsApi} from '../../services/accountsApi';
import {forgetSession} from '../../services/session';
import {useAction, type ActionOf} from '../useAction';

export const useSignOut = (): ActionOf<typeof accountsApi.signOut> =>
  useAction(accountsApi.signOut, () => forgetSession());
