// Orders a timetable so that as few as possible play twice running.
// A wave is the matches that start together.
import {playingRounds} from '@hitoase/contract/competition/draw';
import {intoWaves} from '@hitoase/contract/competition/waves';
import type {Match} from '@hitoase/contract/matches';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import {costOf, seatsOf, totalCost, trySwap, wavesOf, type Seat} from './seats';
import {spreadOut} from './spread';

interface Found {
  waves: Match[][];
  cost: number;
  /** How long the search took to get there. */
  tried: number;
}

/** The search runs inside a request, so it gives up after some tens of milliseconds. */
const MOST_TRIES = 100_000;
const TRIES_PER_SEAT = 20;

/** The same numbers every time, so that a timetable always comes out the same. */
function fixedRandom(): () => number {
  let seed = 1;
  return () => (seed = (seed * 48_271) % 2_147_483_647) / 2_147_483_647;
}

/** Swaps seats at random, and remembers the best order that it passes. The final stays where it is. */
function search(seats: Seat[], final?: Match): Found {
  const random = fixedRandom();
  const pick = (): Seat => seats[Math.floor(random() * seats.length)] as Seat;
  const mayMove = ({match, wave}: Seat): boolean =>
    match
      ? match !== final
      : // An empty seat may not leave a wave with no play.
        seats.some(other => other.match && other.wave === wave);
  // Now and then a worse order is taken, to get out of a dead end.
  const isWorthTaking = (added: number): boolean =>
    random() < seats.length ** -added;
  let cost = totalCost(seats);
  let best = {cost, tried: 0, waves: wavesOf(seats)};

  const tries = Math.min(seats.length ** 4, MOST_TRIES);
  let a = pick();
  for (let tried = 1; tried <= tries && cost > 0; tried++) {
    // Moving a match that costs something is likelier to help, so it gets several tries.
    a = costOf(a) > 0 && tried % TRIES_PER_SEAT > 0 ? a : pick();
    const b = pick();
    cost += trySwap(
      a,
      b,
      added => isWorthTaking(added) && mayMove(a) && mayMove(b),
    );
    if (cost < best.cost) {
      best = {cost, tried, waves: wavesOf(seats)};
    }
  }
  return best;
}

/** Puts these matches back in their order, wherever that costs nobody a rest. */
function restoreOrder(seats: Seat[], order: Match[]): Match[][] {
  const theirs = order.flatMap(
    match => seats.find(seat => seat.match === match) ?? [],
  );
  const layout = (): string => theirs.map(({wave}) => wave).join();
  let before = '';
  while (before !== layout()) {
    before = layout();
    for (const [index, first] of theirs.entries()) {
      for (const second of theirs.slice(index + 1)) {
        if (second.wave < first.wave) {
          trySwap(first, second, added => added <= 0);
        }
      }
    }
  }
  return wavesOf(seats);
}

/** Searches from two orders. The drawn one does better where whole groups can take turns. */
export function restfulWaves(
  all: Match[],
  toPlay: Match[],
  courts: number,
  waveBefore: Match[],
): Match[][] {
  const brackets = playingRounds(all)
    .flat()
    .filter(({group}) => group === null);
  const [final] = sortBy(brackets, 'stage', ({round}) => -round, 'position');
  const seated = (waves: Match[][]): Seat[] =>
    seatsOf(all, waves, courts, waveBefore);

  function searchFrom(order: Match[]): Found {
    // The final closes the day: beside the last of the others, or after them.
    const [closing, others] = partition(order, match => match === final);
    const waves = intoWaves(all, courts, others);
    const last = waves.pop() ?? [];
    waves.push(...intoWaves(all, courts, [...last, ...closing]));
    return search(seated(waves), final);
  }

  const drawn = searchFrom(sortBy(toPlay, 'number'));
  const spread = searchFrom(spreadOut(all, toPlay));
  // An order that needed less search has more even waits.
  const [better = drawn] = sortBy([drawn, spread], 'cost', 'tried');
  const {waves} = better.waves.length > drawn.waves.length ? drawn : better;
  return restoreOrder(
    seated(waves),
    brackets.filter(match => match !== final),
  );
}
