import type {Team} from '@hitoase/contract/teams';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {teamsApi} from '../../services/teamsApi';

export const teamKeys = {all: ['teams'], mine: ['teams', 'mine']};

export const useMyTeams = (): UseQueryResult<Team[]> =>
  useQuery({
    queryKey: teamKeys.mine,
    queryFn: async () => (await teamsApi.mine()).items,
  });
