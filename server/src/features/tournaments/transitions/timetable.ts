import {playingRounds} from '@hitoase/contract/competition/draw';
import {japanDay} from '@hitoase/contract/japanTime';
import {matchesInPlay, waitingMatches} from '@hitoase/contract/liveScores';
import {upcomingMatches, type Match} from '@hitoase/contract/matches';
import type {MoveFields, TimetableFields} from '@hitoase/contract/timetable';
import type {TournamentState} from '@hitoase/contract/tournamentState';
import {addHours} from 'date-fns/addHours';
import {addMilliseconds} from 'date-fns/addMilliseconds';
import {differenceInMilliseconds} from 'date-fns/differenceInMilliseconds';
import {max} from 'date-fns/max';
import difference from 'lodash/difference';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import {Refusal} from '../../../platform/refusal';
import {assertWithinLimits} from '../../events/limits';
import {sameSlot} from '../changes';
import {bookingsOf, clashOf} from '../timetable/clashes';
import {nextStart, waveStarts} from '../timetable/clock';
import {restfulWaves} from '../timetable/rests';
import {withMatchDays} from '../timetable/repair';
import {assertNoProblem, assertRunning} from './guards';
import {matchOf, withMatch} from './results';

const HOURS_IN_WEEK = 7 * 24;

/** Matches in play keep their slots. One that has none gets the first time, on a free court. */
function withSlots(inPlay: Match[], startsAt: string): Map<Match, Match> {
  const freeCourts = difference(
    range(1, inPlay.length + 1),
    inPlay.map(({court}) => court),
  );
  return new Map(
    inPlay.map(match => [
      match,
      {
        ...match,
        startsAt: match.startsAt ?? startsAt,
        court: match.court ?? freeCourts.shift() ?? null,
      },
    ]),
  );
}

/** The matches whose entrants need a rest first: those in play, and the last to begin on that day. */
function waveBefore(matches: Match[], inPlay: Match[], day: string): Match[] {
  const begun = bookingsOf(matches).filter(
    ({match, start}) =>
      (match.outcome === 'played' || inPlay.includes(match)) &&
      japanDay(start) === day,
  );
  const last = Math.max(...begun.map(({start}) => start));
  return [
    ...inPlay,
    ...begun.flatMap(({match, start}) => (start === last ? match : [])),
  ];
}

/** Gives a time and a court to every match that has not begun, and numbers them in that order. */
export function fillTimetable(
  state: TournamentState,
  {startsAt, ...timetable}: TimetableFields,
  now: Date,
): TournamentState {
  assertRunning(state);
  const {matches} = state;
  const {courts, matchMinutes, weekly} = timetable;
  const inPlay = matchesInPlay(matches, now.getTime());
  const waiting = (some: Match[]): Match[] =>
    waitingMatches(some, now.getTime());
  const numbers = sortBy(waiting(matches).map(({number}) => number));
  const sessions = (weekly ? playingRounds(matches) : [matches]).map(waiting);
  const timed = withSlots(inPlay, startsAt);
  let free = new Date(startsAt);
  // The rest start once those in play are due to end, if they would overlap.
  for (const {start} of sortBy(bookingsOf([...timed.values()]), 'start')) {
    if (start < nextStart(free, timetable).getTime()) {
      free = max([free, nextStart(new Date(start), timetable)]);
    }
  }

  for (const [week, session] of sessions.filter(some => some[0]).entries()) {
    const waves = restfulWaves(
      matches,
      session,
      courts,
      week === 0 ? waveBefore(matches, inPlay, japanDay(startsAt)) : [],
    );
    const first = max([free, addHours(startsAt, week * HOURS_IN_WEEK)]);
    waveStarts(first, waves.length, timetable).forEach((start, wave) => {
      free = nextStart(start, timetable);
      sortBy(waves[wave], 'number').forEach((match, index) =>
        timed.set(match, {
          ...match,
          number: numbers.shift() ?? null,
          startsAt: start.toISOString(),
          court: index + 1,
          refereeTeamId: null,
        }),
      );
    });
  }

  const filled = withMatchDays({
    ...state,
    matchMinutes,
    timetable,
    matches: matches.map(match => timed.get(match) ?? match),
  });
  assertWithinLimits('tournament', filled, now, state);
  return filled;
}

function shiftUnplayed(
  state: TournamentState,
  from: string,
  to: string,
  isMoved: (match: Match, startsAt: string) => boolean = () => true,
): TournamentState {
  const shift = differenceInMilliseconds(to, from);
  return {
    ...state,
    matches: state.matches.map(match =>
      match.startsAt && !match.enteredAt && isMoved(match, match.startsAt)
        ? {
            ...match,
            startsAt: addMilliseconds(match.startsAt, shift).toISOString(),
          }
        : match,
    ),
  };
}

/** Moves the timetable with a start that was `from`, unless it is already on the new day. */
export function followStart(
  state: TournamentState,
  from: string,
): TournamentState {
  const next = upcomingMatches(state.matches)[0]?.startsAt ?? from;
  const day = japanDay(state.startsAt);
  return japanDay(next) === day && japanDay(from) !== day
    ? state
    : shiftUnplayed(state, from, state.startsAt);
}

/**
 * Takes one match's new time, not minutes, so that a repeat moves nothing
 * twice. Any other match that is in play stays.
 */
export function delay(
  state: TournamentState,
  {id, startsAt}: Pick<MoveFields, 'id' | 'startsAt'>,
  now: Date,
): TournamentState {
  assertRunning(state);
  const from = matchOf(state, id).startsAt;
  if (!from) {
    throw new Refusal('match-not-timed');
  }
  const inPlay = matchesInPlay(state.matches, now.getTime());
  return shiftUnplayed(
    state,
    from,
    startsAt,
    (match, time) =>
      (match.id === id || !inPlay.includes(match)) &&
      (!state.timetable?.weekly || japanDay(time) === japanDay(from)),
  );
}

export function moveMatch(
  state: TournamentState,
  {id, startsAt, court = null, despiteClash}: MoveFields,
): TournamentState {
  const match = {...matchOf(state, id), startsAt, court};
  if (!despiteClash && !sameSlot(matchOf(state, id), match)) {
    const others = bookingsOf(state.matches.filter(({outcome}) => !outcome));
    assertNoProblem(
      clashOf(state, {match, start: Date.parse(startsAt)}, others),
    );
  }
  return withMatch(state, match);
}
