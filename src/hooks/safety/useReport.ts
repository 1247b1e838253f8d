import type {reportRoutes, VanishedMessages} from '@hitoase/contract/reports';
import type {RawInput} from '@hitoase/contract/route';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {reportsApi} from '../../services/safetyApi';
import {useAction, type Action} from '../useAction';
import {useRepeatable} from '../useRepeatable';

export const useReport = (): Action<RawInput<typeof reportRoutes.create>> =>
  useAction(useRepeatable(reportsApi.create, 'already-reported'));

export const useVanishedMessages = (): UseQueryResult<VanishedMessages[]> =>
  useQuery({
    queryKey: ['vanished'],
    queryFn: async () => (await reportsApi.vanished()).items,
    meta: {fleeting: true},
  });
