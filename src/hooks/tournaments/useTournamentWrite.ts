import type {RawInput} from '@hitoase/contract/route';
import type {tournamentWrites} from '@hitoase/contract/tournaments';
import type {TournamentChange} from '@hitoase/contract/tournamentState';
import {tournamentsApi} from '../../services/tournamentsApi';
import {useAction, type Action} from '../useAction';
import {
  cacheChange,
  refetchTournament,
  refetchTournamentLists,
} from './tournamentCache';

type Writes = typeof tournamentWrites;

const writes: {
  [Name in keyof Writes]: (
    input: RawInput<Writes[Name]>,
  ) => Promise<TournamentChange>;
} = tournamentsApi;

/** One of the writes to a tournament. Its change shows without the socket. */
export const useTournamentWrite = <Name extends keyof Writes>(
  name: Name,
): Action<RawInput<Writes[Name]>, TournamentChange> =>
  useAction(writes[name], async change => {
    if (change.status) {
      refetchTournamentLists();
    }
    if (!cacheChange(change)) {
      await refetchTournament(change.tournamentId);
    }
  });
