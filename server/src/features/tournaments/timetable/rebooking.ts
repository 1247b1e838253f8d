import {leadsTo, type Match} from '@hitoase/contract/matches';
import type {TournamentState} from '@hitoase/contract/tournamentState';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import sortedUniq from 'lodash/sortedUniq';
import {bookingsOf, clashOf, type Booking} from './clashes';
import {nextStart} from './clock';

/** The match in its own slot if that is free, or else in the first free one after it. */
function firstFree(
  state: TournamentState,
  match: Match,
  taken: Booking[],
): Match {
  const {timetable} = state;
  const [own] = bookingsOf([match]);
  if (
    own &&
    Number(match.court) <= (timetable?.courts ?? Infinity) &&
    !clashOf(state, own, taken)
  ) {
    return match;
  }
  // Slots before the latest result are in the past, so the search starts after them.
  const earliest = Math.max(
    own?.start ??
      Math.min(
        ...(taken[0]
          ? taken.map(({start}) => start)
          : [Date.parse(state.startsAt)]),
      ),
    ...taken.flatMap(one => (one.match.outcome ? one.start : [])),
  );
  const starts = taken
    .flatMap(({start}) =>
      timetable ? [start, nextStart(new Date(start), timetable).getTime()] : [],
    )
    .filter(start => start >= earliest);
  for (const start of sortedUniq(sortBy([earliest, ...starts]))) {
    for (const index of range(timetable?.courts ?? 0)) {
      const moved = {
        ...match,
        startsAt: new Date(start).toISOString(),
        court: index + 1,
      };
      if (!clashOf(state, {match: moved, start}, taken)) {
        return moved;
      }
    }
  }
  return {...match, startsAt: null, court: null};
}

/** Finds room for matches that are to be played after all, and for those that wait on them. */
export function rebook(
  state: TournamentState,
  reopened: Match[],
): TournamentState {
  const {matches} = state;
  const moving = matches.filter(
    match =>
      reopened.includes(match) ||
      (!match.outcome && reopened.some(one => leadsTo(matches, one, match))),
  );
  const taken = bookingsOf(
    matches.filter(match =>
      match.outcome ? match.outcome === 'played' : !moving.includes(match),
    ),
  );
  const moved = new Map<Match, Match>();
  // A match always comes after those that feed it.
  for (const match of moving) {
    const placed = firstFree(state, match, taken);
    moved.set(match, placed);
    taken.push(...bookingsOf([placed]));
  }
  return {...state, matches: matches.map(match => moved.get(match) ?? match)};
}
