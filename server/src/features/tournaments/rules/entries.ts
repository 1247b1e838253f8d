import {randomUUID} from 'node:crypto';
import type {Team} from '@hitoase/contract/teams';
import type {TeamEntry, TournamentState} from '@hitoase/contract/tournaments';
import {Refusal} from '../../../platform/refusal';

const ENTRIES_MAX = 200;

export type EnteringTeam = Pick<Team, 'id' | 'name' | 'sport'>;

export const acceptedOf = ({entries}: TournamentState): TeamEntry[] =>
  entries.filter(({status}) => status === 'accepted');

export function entryOf({entries}: TournamentState, id: string): TeamEntry {
  const found = entries.find(entry => entry.id === id);
  if (!found) {
    throw new Refusal('not-found');
  }
  return found;
}

export function withEntries(
  state: TournamentState,
  entries: TeamEntry[],
): TournamentState {
  let seeds = 0;
  return {
    ...state,
    entries: entries.map(entry => {
      const seed = entry.status === 'accepted' ? ++seeds : null;
      return seed === entry.seed ? entry : {...entry, seed};
    }),
  };
}

const withEntry = (state: TournamentState, entry: TeamEntry): TournamentState =>
  withEntries(
    state,
    state.entries.map(other => (other.id === entry.id ? entry : other)),
  );

function assertTakingEntries({status}: TournamentState): void {
  if (status !== 'entry') {
    throw new Refusal('entries-locked');
  }
}

function assertNotDeclined({status}: TeamEntry): void {
  if (status === 'rejected') {
    throw new Refusal('entry-declined');
  }
}

export function assertRunning({status}: TournamentState): void {
  if (status !== 'running') {
    throw new Refusal('not-running');
  }
}

export function enter(
  state: TournamentState,
  team: EnteringTeam,
): TournamentState {
  assertTakingEntries(state);
  if (team.sport !== state.sport) {
    throw new Refusal('wrong-sport');
  }
  if (state.entries.some(({teamId}) => teamId === team.id)) {
    throw new Refusal('already-entered');
  }
  if (state.entries.length >= ENTRIES_MAX) {
    throw new Refusal('too-many-entries');
  }
  return withEntries(state, [
    ...state.entries,
    {
      id: randomUUID(),
      tournamentId: state.id,
      teamId: team.id,
      teamName: team.name,
      status: 'pending',
      seed: null,
      withdrawn: false,
    },
  ]);
}

export function decideEntry(
  state: TournamentState,
  {entryId, status}: {entryId: string; status: TeamEntry['status']},
): TournamentState {
  assertTakingEntries(state);
  const entry = entryOf(state, entryId);
  if (entry.status === status) {
    return state;
  }
  if (status === 'accepted' && acceptedOf(state).length >= state.maxTeams) {
    throw new Refusal('tournament-full', {words: {max: state.maxTeams}});
  }
  return withEntry(state, {...entry, status});
}

export const withoutTeam = (
  state: TournamentState,
  teamId: string,
): TournamentState =>
  withEntries(
    state,
    state.entries.filter(entry => entry.teamId !== teamId),
  );

export function pullOut(
  state: TournamentState,
  entry: TeamEntry,
): TournamentState {
  assertTakingEntries(state);
  assertNotDeclined(entry);
  return withoutTeam(state, entry.teamId);
}

export function withdraw(
  state: TournamentState,
  entry: TeamEntry,
): TournamentState {
  if (entry.withdrawn) {
    return state;
  }
  assertRunning(state);
  assertNotDeclined(entry);
  return withEntry(state, {...entry, withdrawn: true});
}

export function reinstate(
  state: TournamentState,
  {entryId}: {entryId: string},
): TournamentState {
  const entry = entryOf(state, entryId);
  return entry.withdrawn
    ? withEntry(state, {...entry, withdrawn: false})
    : state;
}
