import type {Consequence} from '@hitoase/contract/leaving';
import type {Page} from '@hitoase/contract/route';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {translator} from '../../../translations/translator';
import {hasCode} from '../../services/apiError';
import {leavingApi} from '../../services/safetyApi';
import {
  currentSession,
  erasePersonalStores,
  forgetSession,
} from '../../services/session';
import {discardChoices} from '../../store/preferences';
import {useMyId} from '../../store/session';
import {useAction} from '../useAction';

/** Never from a saved copy: the user decides on what it says. */
export const useConsequences = (): UseQueryResult<Page<Consequence>> =>
  useQuery({
    queryKey: ['deletion'],
    queryFn: () => leavingApi.preview(),
    gcTime: 0,
    meta: {fleeting: true},
  });

/** An ended sign-in doesn't prove that the deletion worked: a new password ends it too. */
async function warnIfUnconfirmed(error: unknown): Promise<never> {
  if (!currentSession() && !hasCode(error, 'account-suspended')) {
    erasePersonalStores();
    await forgetSession(translator.t('leaving.unconfirmed'));
  }
  throw error;
}

export function useDeleteAccount(): typeof leavingApi.deleteAccount {
  const myId = useMyId();
  const {attempt} = useAction(leavingApi.deleteAccount, async () => {
    await forgetSession();
    if (myId) {
      discardChoices(myId);
    }
  });
  return form => attempt(form).catch(warnIfUnconfirmed);
}
