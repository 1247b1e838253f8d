import {
  chosenEnd,
  endOfStartDay,
  type TournamentFields,
} from '@hitoase/contract/tournaments';
import {
  entrantsOf,
  type TournamentState,
} from '@hitoase/contract/tournamentState';
import {Refusal} from '../../../platform/refusal';
import {assertWithinLimits} from '../../events/limits';
import {assertFutureStart} from '../../events/rules';
import {assertPlanCanChange, mergeRules} from './plan';
import {followStart} from './timetable';

/** Checks the dates against each other, and gives the end. */
export function endOf({
  startsAt,
  endsAt,
  entriesCloseAt,
}: Pick<TournamentFields, 'startsAt' | 'endsAt' | 'entriesCloseAt'>): string {
  if (endsAt && endsAt <= startsAt) {
    throw new Refusal('tournament-ends-early', {field: 'endsAt'});
  }
  if (entriesCloseAt && entriesCloseAt > startsAt) {
    throw new Refusal('deadline-after-start', {field: 'entriesCloseAt'});
  }
  return endsAt ?? endOfStartDay(startsAt);
}

export function edit(
  state: TournamentState,
  changes: Partial<Omit<TournamentFields, 'photoIds'>>,
  now: Date,
): TournamentState {
  // An end that nobody chose follows the start.
  const wanted = {...state, endsAt: chosenEnd(state), rules: {}, ...changes};
  const edited = {
    ...wanted,
    endsAt: endOf(wanted),
    rules: mergeRules(wanted, state.rules),
  };

  if (edited.startsAt !== state.startsAt) {
    assertFutureStart(edited.startsAt, now);
  }
  assertWithinLimits('tournament', edited, now, state);
  assertPlanCanChange(state, edited);
  if (edited.sport !== state.sport && state.entries.some(one => !one.guest)) {
    throw new Refusal('fixed-by-entries', {field: 'sport'});
  }
  const accepted = entrantsOf(state).length;
  if (edited.maxTeams < accepted) {
    throw new Refusal('below-accepted-teams', {
      field: 'maxTeams',
      words: {accepted},
    });
  }
  return followStart(edited, state.startsAt);
}

export function cancel(state: TournamentState): TournamentState {
  if (state.status === 'finished') {
    throw new Refusal('not-running');
  }
  return {...state, status: 'cancelled'};
}
