import type {SignedIn} from '@hitoase/contract/accounts';
import {accountsApi} from '../../services/accountsApi';
import {hasCode} from '../../services/apiError';
import {queryClient} from '../../services/queryClient';
import {keepSession} from '../../services/session';
import {usePreferences} from '../../store/preferences';
import {startInOwnRegion} from '../discovery/startInOwnRegion';
import {useAction, type ActionOf} from '../useAction';
import {useRepeatable} from '../useRepeatable';
import {meKey} from './useMe';

async function enter({user, ...tokens}: SignedIn): Promise<void> {
  queryClient.setQueryData(meKey, user);
  await keepSession({...tokens, userId: user.id});
  const isNewOnThisPhone = usePreferences.getState().tracking === 'unasked';
  if (isNewOnThisPhone) {
    void startInOwnRegion(user);
  }
}

export const useSignIn = (): ActionOf<typeof accountsApi.signIn> =>
  useAction(accountsApi.signIn, enter);

export const useSignUp = (): ActionOf<typeof accountsApi.signUp> =>
  useAction(
    useRepeatable(accountsApi.signUp, 'email-taken', accountsApi.signIn),
    enter,
  );

export const isEmailTaken = (error: unknown): boolean =>
  hasCode(error, 'email-taken');
