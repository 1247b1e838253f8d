import {randomUUID} from 'node:crypto';
import {checkNames, nameKey} from '@hitoase/contract/nameList';
import {
  entrantsOf,
  type TeamEntry,
  type TournamentState,
} from '@hitoase/contract/tournamentState';
import {Refusal} from '../../../platform/refusal';
import {entryOf, newEntry, withEntries, withEntry} from './entries';
import {assertTakingEntries} from './guards';

export function addGuests(
  state: TournamentState,
  {names}: {names: string[]},
): TournamentState {
  assertTakingEntries(state);
  const checked = checkNames(
    names.map((name, index) => ({name, line: index + 1})),
    state.entries.map(({teamName}) => teamName),
    state.maxTeams - entrantsOf(state).length,
  );
  for (const {problem, line, name} of checked) {
    if (problem) {
      const words = {line, name, max: state.maxTeams};
      throw new Refusal(problem, {field: 'names', words});
    }
  }
  const guests = names.map((name): TeamEntry => ({
    ...newEntry(state, {id: randomUUID(), name}),
    guest: true,
    status: 'accepted',
  }));
  return withEntries(state, [...state.entries, ...guests]);
}

export function renameGuest(
  state: TournamentState,
  {entryId, name}: {entryId: string; name: string},
): TournamentState {
  const entry = entryOf(state, entryId);
  if (!entry.guest) {
    throw new Refusal('not-a-guest');
  }
  const others = state.entries.filter(other => other !== entry);
  if (others.some(({teamName}) => nameKey(teamName) === nameKey(name))) {
    throw new Refusal('name-taken', {field: 'name', words: {name}});
  }
  return withEntry(state, {...entry, teamName: name});
}
