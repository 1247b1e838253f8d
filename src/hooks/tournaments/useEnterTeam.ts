import {tournamentsApi} from '../../services/tournamentsApi';
import {useAction, type Action} from '../useAction';
import {useRepeatable} from '../useRepeatable';
import {refetchTournament, refetchTournamentLists} from './tournamentCache';

function refetch(_: unknown, {id}: {id: string}): Promise<void> {
  refetchTournamentLists();
  return refetchTournament(id);
}

export const useEnterTeam = (): Action<{id: string; teamId: string}> =>
  useAction(useRepeatable(tournamentsApi.enter, 'already-entered'), refetch);

export const usePullOut = (): Action<{id: string; entryId: string}> =>
  useAction(useRepeatable(tournamentsApi.pullOut, 'not-found'), refetch);
