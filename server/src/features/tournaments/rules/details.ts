import {
  chosenEnd,
  endOfStartDay,
  type TournamentFields,
  type TournamentState,
} from '@hitoase/contract/tournaments';
import {isDeepStrictEqual} from 'node:util';
import {Refusal} from '../../../platform/refusal';
import {assertFutureStart} from '../../events/rules';
import {acceptedOf} from './entries';

export function endOf({
  startsAt,
  endsAt,
}: Pick<TournamentFields, 'startsAt' | 'endsAt'>): string {
  if (endsAt && endsAt <= startsAt) {
    throw new Refusal('tournament-ends-early', {field: 'endsAt'});
  }
  return endsAt ?? endOfStartDay(startsAt);
}

export function edit(
  state: TournamentState,
  changes: Partial<TournamentFields>,
  now: Date,
): TournamentState {
  // An end that nobody chose follows the start.
  const wanted = {...state, endsAt: chosenEnd(state), ...changes};
  const edited = {...wanted, endsAt: endOf(wanted)};

  if (edited.startsAt !== state.startsAt) {
    assertFutureStart(edited.startsAt, now);
  }
  if (edited.format !== state.format && state.status !== 'entry') {
    throw new Refusal('fixed-by-draw', {field: 'format'});
  }
  if (edited.sport !== state.sport && state.entries.length > 0) {
    throw new Refusal('fixed-by-entries', {field: 'sport'});
  }
  const accepted = acceptedOf(state).length;
  if (edited.maxTeams < accepted) {
    throw new Refusal('below-accepted-teams', {
      field: 'maxTeams',
      words: {accepted},
    });
  }
  return isDeepStrictEqual(edited, state) ? state : edited;
}

export function cancel(state: TournamentState): TournamentState {
  if (state.status === 'finished') {
    throw new Refusal('not-running');
  }
  return state.status === 'cancelled' ? state : {...state, status: 'cancelled'};
}
