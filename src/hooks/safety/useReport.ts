import type {VanishedMessages} from '@hitoase/contract/reports';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {reportsApi} from '../../services/safetyApi';
import {useAction, type ActionOf} from '../useAction';

export const useReport = (): ActionOf<typeof reportsApi.create> =>
  useAction(reportsApi.create);

export const useVanishedMessages = (): UseQueryResult<VanishedMessages[]> =>
  useQuery({
    queryKey: ['vanished'],
    queryFn: async () => (await reportsApi.vanished()).items,
    meta: {fleeting: true},
  });
