import {queryClient} from '../../services/queryClient';
import {tournamentsApi} from '../../services/tournamentsApi';
import {useAction, type ActionOf} from '../useAction';
import {refetchTournamentLists, tournamentKeys} from './tournamentCache';

export const useCreateTournament = (): ActionOf<typeof tournamentsApi.create> =>
  useAction(tournamentsApi.create, tournament => {
    queryClient.setQueryData(tournamentKeys.detail(tournament.id), tournament);
    refetchTournamentLists();
  });
