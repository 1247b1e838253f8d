// Swaps two matches of a timetable, and counts how often anyone then plays twice running.
import {playersOf, prerequisitesOf} from '@hitoase/contract/competition/waves';
import {feederOf, sides, teamsOf, type Match} from '@hitoase/contract/matches';
import compact from 'lodash/compact';
import groupBy from 'lodash/groupBy';
import memoize from 'lodash/memoize';
import range from 'lodash/range';
import sumBy from 'lodash/sumBy';

/** How many matches a player has in each wave. Wave 0 is the one before the timetable starts. */
type Diary = number[];

/** One court in one wave, with or without a match. */
export interface Seat {
  match?: Match;
  wave: number;
  /** One for each player who may be in the match. All of a player's seats share one diary. */
  diaries: Diary[];
  /** The seats that must come before it, and after it. */
  earlier: Seat[];
  later: Seat[];
}

function book({wave, diaries}: Seat, matches: 1 | -1): void {
  for (const diary of diaries) {
    diary[wave] = (diary[wave] ?? 0) + matches;
  }
}

export function seatsOf(
  all: Match[],
  waves: Match[][],
  courts: number,
  waveBefore: Match[],
): Seat[] {
  const tired = waveBefore.flatMap(teamsOf);
  const newDiary = (player = ''): Diary => [
    Number(tired.includes(player)),
    ...waves.map(() => 0),
    0,
  ];
  const diaryOf = memoize(newDiary);
  const seats = waves.flatMap((matches, index) =>
    range(courts).map((court): Seat => {
      const match = matches[court];
      const diaries = match ? playersOf(all, match).map(diaryOf) : [];
      return {match, wave: index + 1, diaries, earlier: [], later: []};
    }),
  );
  const seatOf = new Map(seats.map(seat => [seat.match, seat]));
  for (const seat of seats) {
    const {match} = seat;
    const before = match ? prerequisitesOf(all, match) : [];
    const feeders = match ? sides.map(side => feederOf(all, match, side)) : [];
    seat.earlier = compact(before.map(one => seatOf.get(one)));
    for (const other of seat.earlier) {
      other.later.push(seat);
      // Someone goes on from a feeder to this match, though we can't say who.
      if (feeders.includes(other.match)) {
        const diary = newDiary();
        seat.diaries.push(diary);
        other.diaries.push(diary);
      }
    }
  }
  seats.forEach(seat => book(seat, 1));
  return seats;
}

export const wavesOf = (seats: Seat[]): Match[][] =>
  Object.values(groupBy(seats, 'wave')).map(wave =>
    wave.flatMap(({match}) => match ?? []),
  );

/** How often anyone plays twice running. */
export const totalCost = (seats: Seat[]): number =>
  sumBy(seats, ({wave, diaries}) =>
    sumBy(diaries, diary => diary[wave - 1] ?? 0),
  );

/** How many of its players also play just before it, or just after. */
export function costOf({wave, diaries}: Seat): number {
  let cost = 0;
  for (const diary of diaries) {
    cost += (diary[wave - 1] ?? 0) + (diary[wave + 1] ?? 0);
  }
  return cost;
}

const isPlayable = ({wave, diaries, earlier, later}: Seat): boolean =>
  diaries.every(diary => diary[wave] === 1) &&
  earlier.every(other => other.wave < wave) &&
  later.every(other => other.wave > wave);

function swap(a: Seat, b: Seat): void {
  book(a, -1);
  book(b, -1);
  [a.wave, b.wave] = [b.wave, a.wave];
  book(a, 1);
  book(b, 1);
}

/** Swaps two seats if both stay playable and `keeps` agrees. Returns what that added to the total cost. */
export function trySwap(
  a: Seat,
  b: Seat,
  keeps: (added: number) => boolean,
): number {
  const before = costOf(a) + costOf(b);
  swap(a, b);
  const added = costOf(a) + costOf(b) - before;
  if (isPlayable(a) && isPlayable(b) && keeps(added)) {
    return added;
  }
  swap(a, b);
  return 0;
}
