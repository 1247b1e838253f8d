import {queryClient} from '../../services/queryClient';
import {tournamentsApi} from '../../services/tournamentsApi';
import type {ActionOf} from '../useAction';
import {useCreation} from '../useCreation';
import {refetchTournamentLists, tournamentKeys} from './tournamentCache';

export const useCreateTournament = (): ActionOf<typeof tournamentsApi.create> =>
  useCreation(tournamentsApi.create, tournament => {
    queryClient.setQueryData(tournamentKeys.detail(tournament.id), tournament);
    refetchTournamentLists();
  });
