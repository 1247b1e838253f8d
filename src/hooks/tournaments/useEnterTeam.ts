import {tournamentsApi} from '../../services/tournamentsApi';
import {useAction, type ActionOf} from '../useAction';
import {refetchTournament, refetchTournamentLists} from './tournamentCache';

export const useEnterTeam = (): ActionOf<typeof tournamentsApi.enter> =>
  useAction(tournamentsApi.enter, ({tournamentId}) => {
    refetchTournamentLists();
    return refetchTournament(tournamentId);
  });
