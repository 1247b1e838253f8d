import {randomUUID} from 'node:crypto';
import {nameKey} from '@hitoase/contract/nameList';
import type {Team} from '@hitoase/contract/teams';
import {
  entrantsOf,
  entryOfTeam,
  type TeamEntry,
  type TournamentState,
} from '@hitoase/contract/tournamentState';
import isEqual from 'lodash/isEqual';
import sortBy from 'lodash/sortBy';
import {Refusal} from '../../../platform/refusal';
import {assertTakingEntries} from './guards';

/** Declined entries count against their owner, and not against the tournament. */
const ENTRIES_MAX = {ofTournament: 200, ofOwner: 50};

export type NamedTeam = Pick<Team, 'id' | 'name'>;
export type EnteringTeam = NamedTeam & Pick<Team, 'sport'>;

export function entryOf({entries}: TournamentState, id: string): TeamEntry {
  const found = entries.find(entry => entry.id === id);
  if (!found) {
    throw new Refusal('not-found');
  }
  return found;
}

/** Seeds follow the order of entry. Once the organiser has set them, newcomers go last. */
export function withEntries(
  state: TournamentState,
  entries: TeamEntry[],
): TournamentState {
  const accepted = entries.filter(({status}) => status === 'accepted');
  const seeds = accepted.flatMap(({seed}) => seed ?? []);
  const order = isEqual(seeds, sortBy(seeds))
    ? accepted
    : entrantsOf({entries});
  return {
    ...state,
    entries: entries.map(entry => ({
      ...entry,
      seed: order.indexOf(entry) + 1 || null,
    })),
  };
}

export const withEntry = (
  state: TournamentState,
  entry: TeamEntry,
): TournamentState =>
  withEntries(
    state,
    state.entries.map(other => (other.id === entry.id ? entry : other)),
  );

export function assertNotDeclined({status}: TeamEntry): void {
  if (status === 'rejected') {
    throw new Refusal('entry-declined');
  }
}

/** A second "Dogs" plays as "Dogs (2)". */
function uniqueName({entries}: TournamentState, {id, name}: NamedTeam): string {
  const taken = entries.flatMap(({teamId, teamName}) =>
    teamId === id ? [] : nameKey(teamName),
  );
  let unique = name;
  for (let copy = 2; taken.includes(nameKey(unique)); copy++) {
    unique = `${name} (${copy})`;
  }
  return unique;
}

export const newEntry = (
  state: TournamentState,
  team: NamedTeam,
): TeamEntry => ({
  id: randomUUID(),
  tournamentId: state.id,
  teamId: team.id,
  teamName: uniqueName(state, team),
  guest: false,
  status: 'pending',
  missedDraw: false,
  seed: null,
  nameRank: null,
  withdrawn: false,
  withdrawnAt: null,
  withdrawnInPlayoffs: false,
  annulled: false,
});

export const renameTeam = (
  state: TournamentState,
  team: NamedTeam,
): TournamentState => ({
  ...state,
  entries: state.entries.map(entry =>
    entry.teamId === team.id
      ? {...entry, teamName: uniqueName(state, team)}
      : entry,
  ),
});

export function enter(
  state: TournamentState,
  team: EnteringTeam,
  ownersTeamIds: string[] = [],
): TournamentState {
  assertTakingEntries(state);
  if (team.sport !== state.sport) {
    throw new Refusal('wrong-sport');
  }
  const earlier = entryOfTeam(state, team.id);
  if (earlier?.missedDraw) {
    return enter(withoutTeam(state, team.id), team, ownersTeamIds);
  }
  if (earlier) {
    throw new Refusal('already-entered');
  }
  const owned = state.entries.filter(({teamId}) =>
    ownersTeamIds.includes(teamId),
  );
  if (owned.length >= ENTRIES_MAX.ofOwner) {
    throw new Refusal('too-many-entries', {
      context: 'owner',
      words: {limit: ENTRIES_MAX.ofOwner},
    });
  }
  const notRejected = state.entries.filter(({status}) => status !== 'rejected');
  if (notRejected.length >= ENTRIES_MAX.ofTournament) {
    throw new Refusal('too-many-entries');
  }
  return withEntries(state, [...state.entries, newEntry(state, team)]);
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
  if (status === 'accepted' && entrantsOf(state).length >= state.maxTeams) {
    throw new Refusal('tournament-full', {words: {max: state.maxTeams}});
  }
  return withEntry(state, {...entry, status, missedDraw: false});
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
  if (!entry.guest) {
    assertNotDeclined(entry);
  }
  return withoutTeam(state, entry.teamId);
}
