import type {LiveTournament} from '@hitoase/contract/tournamentState';
import {useIsFocused} from '@react-navigation/native';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {tournamentsApi} from '../../services/tournamentsApi';
import {tournamentKeys} from './tournamentCache';

export type LiveFilters = Parameters<typeof tournamentsApi.live>[0];

export const useLiveTournaments = (
  filters: LiveFilters,
): UseQueryResult<LiveTournament[]> =>
  useQuery({
    queryKey: [...tournamentKeys.liveNow, filters],
    queryFn: async () => (await tournamentsApi.live(filters)).items,
    // Polled, because no socket event tells of a tournament that has just been drawn.
    subscribed: useIsFocused(),
    refetchInterval: 60_000,
  });
