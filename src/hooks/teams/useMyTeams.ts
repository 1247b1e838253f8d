import type {Team} from '@hitoase/contract/teams';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {teamsApi} from '../../services/teamsApi';
import {teamKeys} from './teamCache';

export const useMyTeams = (): UseQueryResult<Team[]> =>
  useQuery({
    queryKey: teamKeys.mine,
    queryFn: async () => (await teamsApi.mine()).items,
  });
