// Orders a timetable so that as few as possible play twice running.
import {
  intoWaves,
  playersOf,
  prerequisitesOf,
} from '@hitoase/contract/competition/waves';
import {feederOf, sides, teamsOf, type Match} from '@hitoase/contract/matches';
import compact from 'lodash/compact';
import groupBy from 'lodash/groupBy';
import memoize from 'lodash/memoize';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import {spreadOut} from './spread';

/** How many matches a player has in each wave. Wave 0 holds those in play. */
type Diary = number[];

/** One court in one wave. */
interface Seat {
  match?: Match;
  wave: number;
  diaries: Diary[];
  earlier: Seat[];
  later: Seat[];
}

interface Found {
  waves: Match[][];
  cost: number;
  /** How long the search took to get there. */
  tried: number;
}

/** The search runs inside a request, so it gives up after some tens of milliseconds. */
const MOST_TRIES = 100_000;
const TRIES_PER_SEAT = 20;

function seatsOf(
  all: Match[],
  waves: Match[][],
  courts: number,
  inPlay: Match[],
): Seat[] {
  const playing = inPlay.flatMap(teamsOf);
  const newDiary = (player = ''): Diary => [
    Number(playing.includes(player)),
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

function book({wave, diaries}: Seat, matches: 1 | -1): void {
  for (const diary of diaries) {
    diary[wave] = (diary[wave] ?? 0) + matches;
  }
}

/** How many of its players would play twice running. Infinite where it can't be played. */
function costOf({wave, diaries, earlier, later}: Seat): number {
  let cost = 0;
  for (const diary of diaries) {
    cost +=
      diary[wave] === 1
        ? (diary[wave - 1] ?? 0) + (diary[wave + 1] ?? 0)
        : Infinity;
  }
  const isInOrder =
    earlier.every(other => other.wave < wave) &&
    later.every(other => other.wave > wave);
  return isInOrder ? cost : Infinity;
}

function swap(a: Seat, b: Seat): void {
  book(a, -1);
  book(b, -1);
  [a.wave, b.wave] = [b.wave, a.wave];
  book(a, 1);
  book(b, 1);
}

const wavesOf = (seats: Seat[]): Match[][] =>
  Object.values(groupBy(seats, 'wave')).map(wave =>
    wave.flatMap(({match}) => match ?? []),
  );

/** A local search over swaps. Its random numbers are fixed, so a timetable always comes out the same. */
function search(seats: Seat[]): Found {
  let seed = 1;
  const random = (): number =>
    (seed = (seed * 48_271) % 2_147_483_647) / 2_147_483_647;
  const pick = (): Seat => seats[Math.floor(random() * seats.length)] as Seat;
  const hasPlay = ({match, wave}: Seat): boolean =>
    Boolean(match ?? seats.find(seat => seat.match && seat.wave === wave));
  let cost = sumBy(seats, ({wave, diaries}) =>
    sumBy(diaries, diary => diary[wave - 1] ?? 0),
  );
  let best = {cost, tried: 0, waves: wavesOf(seats)};

  const tries = Math.min(seats.length ** 4, MOST_TRIES);
  let a = pick();
  for (let tried = 1; tried <= tries && cost > 0; tried++) {
    // Moving a match that costs something is likelier to help.
    a = costOf(a) > 0 && tried % TRIES_PER_SEAT > 0 ? a : pick();
    const b = pick();
    const before = costOf(a) + costOf(b);
    swap(a, b);
    const loss = costOf(a) + costOf(b) - before;
    // Now and then a worse order is taken, to get out of a dead end.
    if (random() < seats.length ** -loss && hasPlay(a) && hasPlay(b)) {
      cost += loss;
      if (cost < best.cost) {
        best = {cost, tried, waves: wavesOf(seats)};
      }
    } else {
      swap(a, b);
    }
  }
  return best;
}

/** Searches from two orders. The drawn one does better where whole groups can take turns. */
export function restfulWaves(
  all: Match[],
  toPlay: Match[],
  courts: number,
  inPlay: Match[],
): Match[][] {
  const searchFrom = (order: Match[]): Found =>
    search(seatsOf(all, intoWaves(all, courts, order), courts, inPlay));
  const drawn = searchFrom(sortBy(toPlay, 'number'));
  const spread = searchFrom(spreadOut(all, toPlay));
  // An order that needed less search has more even waits.
  const [better = drawn] = sortBy([drawn, spread], 'cost', 'tried');
  return (better.waves.length > drawn.waves.length ? drawn : better).waves;
}
