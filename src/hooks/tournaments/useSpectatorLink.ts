import {tournamentsApi} from '../../services/tournamentsApi';
import {useAction, type Action} from '../useAction';
import {refetchTournament} from './tournamentCache';

/** Switches a tournament's spectator link on or off. */
export const useSpectatorLink = (id: string): Action<boolean> =>
  useAction<boolean, unknown>(
    on =>
      tournamentsApi[on ? 'openSpectatorLink' : 'revokeSpectatorLink']({id}),
    () => refetchTournament(id),
  );
