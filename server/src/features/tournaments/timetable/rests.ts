// Reorders a timetable so that as few as possible play twice running.
import {playersOf, prerequisitesOf} from '@hitoase/contract/competition/waves';
import {feederOf, sides, teamsOf, type Match} from '@hitoase/contract/matches';
import groupBy from 'lodash/groupBy';
import intersection from 'lodash/intersection';
import range from 'lodash/range';
import sumBy from 'lodash/sumBy';

/** One court in one wave. */
interface Seat {
  match?: Match;
  wave: number;
  /** The matches that share a player with it, or feed it, or that it feeds. */
  related: Seat[];
  earlier: Seat[];
  later: Seat[];
  /** How many of its players are in a match that ends just before the first wave. */
  playersInPlay: number;
}

/** The search runs inside a request, so it gives up after some tens of milliseconds. */
const MOST_TRIES = 60_000;
/** How often a swap that costs one rest is taken, to get out of a dead end. */
const SETBACK_CHANCE = 0.01;

function seatsOf(
  all: Match[],
  waves: Match[][],
  courts: number,
  inPlay: Match[],
): Seat[] {
  const playing = inPlay.flatMap(teamsOf);
  const seats = waves.flatMap((matches, wave) =>
    range(courts).map((court): Seat => ({
      match: matches[court],
      wave,
      related: [],
      earlier: [],
      later: [],
      playersInPlay: 0,
    })),
  );
  const taken = seats.flatMap(seat =>
    seat.match ? {seat, match: seat.match} : [],
  );
  const byPlayer = groupBy(
    taken.flatMap(({seat, match}) =>
      playersOf(all, match).map(player => ({seat, player})),
    ),
    'player',
  );
  for (const {seat, match} of taken) {
    const sharing = playersOf(all, match).flatMap(
      player => byPlayer[player] ?? [],
    );
    seat.playersInPlay = intersection(playersOf(all, match), playing).length;
    const feeders = sides.map(side => feederOf(all, match, side));
    const earlier = new Set(prerequisitesOf(all, match));
    for (const other of taken.filter(one => earlier.has(one.match))) {
      seat.earlier.push(other.seat);
      other.seat.later.push(seat);
      if (feeders.includes(other.match)) {
        seat.related.push(other.seat);
        other.seat.related.push(seat);
      }
    }
    seat.related.push(
      ...sharing.map(one => one.seat).filter(one => one !== seat),
    );
  }
  return seats;
}

const costOfOpening = ({wave, playersInPlay}: Seat): number =>
  wave === 0 ? playersInPlay : 0;

/** How many of its players would play twice running. Infinite where it can't be played. */
function costOf(seat: Seat): number {
  const {wave, related, earlier, later} = seat;
  let cost = costOfOpening(seat);
  for (const other of related) {
    if (other.wave === wave) {
      return Infinity;
    }
    cost += other.wave === wave - 1 || other.wave === wave + 1 ? 1 : 0;
  }
  const isInOrder =
    earlier.every(other => other.wave < wave) &&
    later.every(other => other.wave > wave);
  return isInOrder ? cost : Infinity;
}

function swap(a: Seat, b: Seat): void {
  [a.wave, b.wave] = [b.wave, a.wave];
}

/** A local search over swaps. Its random numbers are fixed, so a timetable always comes out the same. */
export function withRests(
  all: Match[],
  waves: Match[][],
  courts: number,
  inPlay: Match[],
): Match[][] {
  const seats = seatsOf(all, waves, courts, inPlay);
  let seed = 1;
  const random = (): number =>
    (seed = (seed * 48_271) % 2_147_483_647) / 2_147_483_647;
  const pick = (): Seat => seats[Math.floor(random() * seats.length)] as Seat;
  // Two seats that follow each other both count it, while a match in play has no seat.
  let cost = (sumBy(seats, costOf) + sumBy(seats, costOfOpening)) / 2;
  let best = {cost, order: seats.map(({wave}) => wave)};

  const tries = Math.min(2 * seats.length ** 3, MOST_TRIES);
  for (let tried = 0; tried < tries && cost > 0; tried++) {
    // Moving a match that costs something is likelier to help.
    const a = [pick(), pick(), pick()].find(costOf) ?? pick();
    const b = pick();
    const before = costOf(a) + costOf(b);
    swap(a, b);
    const loss = costOf(a) + costOf(b) - before;
    if (random() < SETBACK_CHANCE ** loss) {
      cost += loss;
      best =
        cost < best.cost ? {cost, order: seats.map(({wave}) => wave)} : best;
    } else {
      swap(a, b);
    }
  }
  return waves
    .map((_, wave) =>
      seats.flatMap(
        ({match}, index) => (best.order[index] === wave && match) || [],
      ),
    )
    .filter(({length}) => length > 0);
}
