import type {TeamDetail} from '@hitoase/contract/teams';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {teamsApi} from '../../services/teamsApi';
import {teamKeys} from './teamCache';

export const useTeam = (id: string): UseQueryResult<TeamDetail> =>
  useQuery({queryKey: teamKeys.detail(id), queryFn: () => teamsApi.read({id})});
