// A bracket in the Japanese line style. x counts rounds from the names, and y counts names.
import {
  feederOf,
  sides,
  type Match,
  type Side,
} from '@hitoase/contract/matches';
import meanBy from 'lodash/meanBy';
import type {Schedule} from './schedules';

interface Point {
  x: number;
  y: number;
}

/** Where an entrant's line starts: its side of its first match, or of its bye. */
export interface Leaf {
  match: Match;
  side: Side;
}

/** A match, where two lines meet. Each runs across from `from`, then up or down. */
export interface Joint extends Point {
  match: Match;
  arms: Array<{side: Side; from: Point}>;
}

export interface BracketLines {
  /** Top to bottom. */
  leaves: Leaf[];
  /** The final comes last. */
  joints: Joint[];
}

export function bracketLines({rounds}: Schedule): BracketLines {
  const matches = rounds.flatMap(round => round.matches);
  const lines: BracketLines = {leaves: [], joints: []};

  function startOf(match: Match, side: Side): Point {
    const feeder = feederOf(matches, match, side);
    return feeder
      ? endOf(feeder)
      : {x: 0, y: lines.leaves.push({match, side}) - 1};
  }

  function endOf(match: Match): Point {
    // A bye is only a longer line.
    if (match.outcome === 'bye') {
      return startOf(match, 'home');
    }
    const arms = sides.map(side => ({side, from: startOf(match, side)}));
    const point = {x: match.round, y: meanBy(arms, ({from}) => from.y)};
    lines.joints.push({...point, match, arms});
    return point;
  }

  matches.slice(-1).forEach(endOf);
  return lines;
}
