import type {Pairing} from '@hitoase/contract/matches';

const range = (length: number): number[] => [...Array(length).keys()];

/** Seeds from 0, top to bottom, so that the best two meet only in the final. */
const seedOrder = (size: number): number[] =>
  size === 1
    ? [0]
    : seedOrder(size / 2).flatMap(seed => [seed, size - 1 - seed]);

/** The whole bracket. A first-round pairing with no away team is a bye. */
export function knockoutPairings(seeded: string[]): Pairing[] {
  const rounds = Math.ceil(Math.log2(seeded.length));
  const firstSlots = seedOrder(2 ** rounds).map(seed => seeded[seed]);
  return range(rounds).flatMap(index => {
    const slots = index === 0 ? firstSlots : [];
    return range(2 ** (rounds - index - 1)).map(position => ({
      round: index + 1,
      position,
      homeTeamId: slots[position * 2] ?? null,
      awayTeamId: slots[position * 2 + 1] ?? null,
    }));
  });
}

/**
 * The circle method: an odd number of teams stand in a ring and pair off across
 * it. The one left over meets the team in the middle, or rests if there is none.
 */
export function leaguePairings(seeded: string[]): Pairing[] {
  const ring = [...seeded];
  const middle = ring.length % 2 === 0 ? ring.pop() : undefined;
  const at = (place: number): string | undefined =>
    ring.at(place % ring.length);

  return range(ring.length).flatMap(turn =>
    range((ring.length + 1) / 2)
      .map(step => {
        const pair = [at(turn + step), step === 0 ? middle : at(turn - step)];
        // Swapping every other pair makes each team alternate home and away.
        return (step || turn) % 2 === 0 ? pair : pair.reverse();
      })
      .filter(pair => pair.every(Boolean))
      .map(([homeTeamId = null, awayTeamId = null], position) => ({
        round: turn + 1,
        position,
        homeTeamId,
        awayTeamId,
      })),
  );
}
