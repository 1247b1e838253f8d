import type {Consequence} from '@hitoase/contract/leaving';
import type {Page} from '@hitoase/contract/route';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {isTransient} from '../../services/apiError';
import {leavingApi} from '../../services/safetyApi';
import {currentSession, forgetSession} from '../../services/session';
import {useAction} from '../useAction';
import {useRepeatable} from '../useRepeatable';

/** Never from a saved copy: the user decides on what it says. */
export const useConsequences = (): UseQueryResult<Page<Consequence>> =>
  useQuery({
    queryKey: ['deletion'],
    queryFn: () => leavingApi.preview(),
    gcTime: 0,
    meta: {fleeting: true},
  });

export function useDeleteAccount(): {attempt: typeof leavingApi.deleteAccount} {
  const deletion = useAction(
    useRepeatable(leavingApi.deleteAccount, 'unauthenticated'),
  );
  return {
    async attempt(form) {
      await deletion.attempt(form).catch((error: unknown) => {
        // With the answer lost, the socket may be first to find the sign-in ended.
        if (currentSession() || !isTransient(error)) {
          throw error;
        }
      });
      await forgetSession();
    },
  };
}
