import {isInPlay, pointsOf} from '@hitoase/contract/liveScores';
import type {Match, Score} from '@hitoase/contract/matches';
import {useClock} from '../../store/clock';

/** The points to show as live. They go once the score has been left alone for a while. */
export function usePointsInPlay(match: Match): Score | undefined {
  const inPlay = useClock(now => isInPlay(match, now));
  return inPlay && match.live ? pointsOf(match.live) : undefined;
}
