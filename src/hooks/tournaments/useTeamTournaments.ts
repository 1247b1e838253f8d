import type {TeamTournament} from '@hitoase/contract/tournamentState';
import {tournamentsApi} from '../../services/tournamentsApi';
import {usePagedQuery, type PagedQuery} from '../usePagedQuery';
import {tournamentKeys} from './tournamentCache';

export const useTeamTournaments = (id: string): PagedQuery<TeamTournament> =>
  usePagedQuery([...tournamentKeys.lists, 'team', id], cursor =>
    tournamentsApi.ofTeam({id, cursor}),
  );
