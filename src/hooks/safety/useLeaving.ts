import type {Consequence} from '@hitoase/contract/leaving';
import type {Page} from '@hitoase/contract/route';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {leavingApi} from '../../services/safetyApi';
import {forgetSession} from '../../services/session';
import {useAction, type ActionOf} from '../useAction';

/** Never from a saved copy: the user decides on what it says. */
export const useConsequences = (): UseQueryResult<Page<Consequence>> =>
  useQuery({
    queryKey: ['deletion'],
    queryFn: () => leavingApi.preview(),
    gcTime: 0,
    meta: {fleeting: true},
  });

export const useDeleteAccount = (): ActionOf<typeof leavingApi.deleteAccount> =>
  useAction(leavingApi.deleteAccount, () => forgetSession());
