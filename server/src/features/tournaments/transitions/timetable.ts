import {intoWaves} from '@hitoase/contract/competition/waves';
import {atJapanTime, japanDay, shiftDay} from '@hitoase/contract/japanTime';
import {
  leadsTo,
  teamsOf,
  type Match,
  type MoveFields,
  type Slot,
  type TimetableFields,
} from '@hitoase/contract/matches';
import type {TournamentState} from '@hitoase/contract/tournamentState';
import {addMinutes} from 'date-fns/addMinutes';
import {differenceInMinutes} from 'date-fns/differenceInMinutes';
import {max} from 'date-fns/max';
import {teamName} from '../../../../../translations/tournament/scores';
import {Refusal} from '../../../platform/refusal';
import {sameSlot} from '../changes';
import {assertRunning} from './guards';
import {matchOf, withMatch} from './results';

const sharedTeam = (a: Match, b: Match): string | undefined =>
  teamsOf(a).find(id => id === b.homeTeamId || id === b.awayTeamId);

/** The playing hours of a timetable that can't finish by midnight. */
const DAY_STARTS = '09:00';
const DAY_ENDS = '21:00';

const nextDayAt = (moment: Date, time: string): Date =>
  atJapanTime(shiftDay(japanDay(moment), 1), time);

/** Gives a time and a court to every match that is still to be played. */
export function fillTimetable(
  state: TournamentState,
  {startsAt, matchMinutes, courts}: TimetableFields,
): TournamentState {
  assertRunning(state);
  const slots = new Map<Match, Slot>();
  const waves = intoWaves(state.matches, courts);
  let time = new Date(startsAt);
  const takesDays =
    addMinutes(time, waves.length * matchMinutes) > nextDayAt(time, '00:00');
  for (const wave of waves) {
    for (const [index, match] of wave.entries()) {
      slots.set(match, {startsAt: time.toISOString(), court: index + 1});
    }
    const ends = addMinutes(time, matchMinutes);
    const dayIsFull =
      addMinutes(ends, matchMinutes) > atJapanTime(japanDay(time), DAY_ENDS);
    time =
      takesDays && dayIsFull ? max([ends, nextDayAt(time, DAY_STARTS)]) : ends;
  }
  return {
    ...state,
    matchMinutes,
    matches: state.matches.map(match => ({...match, ...slots.get(match)})),
  };
}

function assertNoClash(
  state: TournamentState,
  moved: Match & {startsAt: string},
  other: Match,
): void {
  if (other.id === moved.id || other.status === 'done' || !other.startsAt) {
    return;
  }
  const length = state.matchMinutes ?? 1;
  const lead = differenceInMinutes(other.startsAt, moved.startsAt);
  const overlaps = Math.abs(lead) < length;
  const teamId = sharedTeam(moved, other);
  const number = Number(other.number);
  if (
    (leadsTo(state.matches, moved, other) && lead < length) ||
    (leadsTo(state.matches, other, moved) && -lead < length)
  ) {
    const numbers = [number, Number(moved.number)];
    throw new Refusal('order-clash', {
      words: {first: Math.min(...numbers), second: Math.max(...numbers)},
    });
  }
  if (overlaps && teamId) {
    const team = teamName(state, teamId);
    throw new Refusal('team-clash', {words: {number, team}});
  }
  if (overlaps && moved.court && moved.court === other.court) {
    throw new Refusal('court-clash', {words: {number, court: moved.court}});
  }
}

export function moveMatch(
  state: TournamentState,
  {id, startsAt, court = null, despiteClash}: MoveFields,
): TournamentState {
  const match = matchOf(state, id);
  const moved = {...match, startsAt, court};
  if (sameSlot(match, moved)) {
    return state;
  }
  if (!despiteClash) {
    state.matches.forEach(other => assertNoClash(state, moved, other));
  }
  return withMatch(state, moved);
}
