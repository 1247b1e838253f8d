import type {Team} from '@hitoase/contract/teams';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {teamsApi} from '../../services/teamsApi';
import {useMyId} from '../../store/session';
import {teamKeys} from './teamCache';

export const useMyTeams = (): UseQueryResult<Team[]> =>
  useQuery({
    queryKey: teamKeys.mine,
    queryFn: async () => (await teamsApi.mine()).items,
  });

export function useOwnedTeams(): Team[] {
  const myId = useMyId();
  return useMyTeams().data?.filter(({ownerId}) => ownerId === myId) ?? [];
}
