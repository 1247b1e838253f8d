import type {Match, MatchChange} from '@hitoase/contract/matches';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {tournamentsApi} from '../../services/tournamentsApi';

/** Loaded again whenever the match changes. */
export const useMatchHistory = ({
  id,
  version,
  startsAt,
  court,
}: Match): UseQueryResult<MatchChange[]> =>
  useQuery({
    queryKey: ['match-history', id, version, startsAt, court],
    queryFn: async () => (await tournamentsApi.matchHistory({id})).items,
    meta: {fleeting: true},
  });
