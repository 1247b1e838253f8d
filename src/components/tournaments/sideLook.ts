import {
  hasLost,
  hasWon,
  type Match,
  type Side,
} from '@hitoase/contract/matches';

/** A winner stands out. A loser fades, as does a side with no team yet. */
export const sideLook = (
  match: Match,
  side: Side,
): {variant: 'label' | 'body'; tone: 'soft' | 'ink'} => ({
  variant: hasWon(match, side) ? 'label' : 'body',
  tone: hasLost(match, side) || !match[`${side}TeamId`] ? 'soft' : 'ink',
});
