import {feederOf, leadsTo, sides, type Match, type Source} from '../matches';

/** Who a match may need: its teams, or a stand-in name for each that isn't known yet. */
export const playersOf = (matches: Match[], match: Match): string[] =>
  sides.flatMap(side => {
    const source = match[`${side}Source`];
    const feeder = feederOf(matches, match, side);
    if (match[`${side}TeamId`] || !feeder) {
      return match[`${side}TeamId`] ?? (source ? JSON.stringify(source) : []);
    }
    return source?.kind === 'winner'
      ? playersOf(matches, feeder)
      : `loser of ${feeder.id}`;
  });

const seedOf = (source: Source | null): number | undefined =>
  source?.kind === 'seed' ? source.seed : undefined;

/** The first-leg matches of a return match's two entrants. Other matches get none. */
function firstLegBefore(matches: Match[], match: Match): Match[] {
  const seeds = [seedOf(match.homeSource), seedOf(match.awaySource)];
  const firstMeeting = matches.find(
    ({round, homeSource, awaySource}) =>
      round < match.round &&
      seedOf(awaySource) === seeds[0] &&
      seedOf(homeSource) === seeds[1],
  );
  if (!firstMeeting) {
    return [];
  }
  const roundsInLeg = match.round - firstMeeting.round;
  return matches.filter(
    ({round, homeSource, awaySource}) =>
      round <= roundsInLeg &&
      (seeds.includes(seedOf(homeSource)) ||
        seeds.includes(seedOf(awaySource))),
  );
}

/** The matches that must be played before this one. */
export const prerequisitesOf = (matches: Match[], match: Match): Match[] =>
  match.homeSource?.kind === 'seed'
    ? firstLegBefore(matches, match)
    : matches.filter(earlier => leadsTo(matches, earlier, match));

/** Takes `toPlay` in its order, with as many side by side as there are courts. */
export function intoWaves(
  matches: Match[],
  courts: number,
  toPlay: Match[],
): Match[][] {
  const waiting = new Map(
    toPlay.map(match => [
      match,
      {
        players: playersOf(matches, match),
        after: prerequisitesOf(matches, match),
      },
    ]),
  );
  const waves: Match[][] = [];
  while (waiting.size > 0) {
    const wave: Match[] = [];
    const busy = new Set<string>();
    for (const [match, {players, after}] of waiting) {
      if (
        !players.some(one => busy.has(one)) &&
        !after.some(earlier => waiting.has(earlier))
      ) {
        wave.push(match);
        players.forEach(one => busy.add(one));
      }
      if (wave.length === courts) {
        break;
      }
    }
    wave.forEach(match => waiting.delete(match));
    waves.push(wave);
  }
  return waves;
}
