import type {Badge} from '@hitoase/contract/badges';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {badgesApi} from '../../services/badgesApi';

export const badgesKey = ['badges'];

export const useBadges = (): UseQueryResult<Badge[]> =>
  useQuery({
    queryKey: badgesKey,
    queryFn: async () => (await badgesApi.list()).items,
  });
