import type {
  TeamEntry,
  TournamentState,
} from '@hitoase/contract/tournamentState';
import {assertNotDeclined, entryOf, withEntry} from './entries';
import {assertRunning} from './guards';

/** For one that has already withdrawn, `annul` changes what becomes of its matches. */
export function withdraw(
  state: TournamentState,
  entry: TeamEntry,
  now: Date,
  annul = entry.annulled,
): TournamentState {
  if (entry.withdrawn) {
    return withEntry(state, {...entry, annulled: annul});
  }
  assertRunning(state);
  assertNotDeclined(entry);
  return withEntry(state, {
    ...entry,
    withdrawn: true,
    withdrawnAt: now.toISOString(),
    withdrawnInPlayoffs: state.playoffsStarted,
    annulled: annul,
  });
}

export const reinstate = (
  state: TournamentState,
  {entryId}: {entryId: string},
): TournamentState =>
  withEntry(state, {
    ...entryOf(state, entryId),
    withdrawn: false,
    withdrawnAt: null,
    withdrawnInPlayoffs: false,
    annulled: false,
  });
