import type {LiveFields, Point} from '@hitoase/contract/liveScores';
import type {Context} from '../../platform/context';
import {Refusal} from '../../platform/refusal';
import {pointScored} from './feed';
import {replaceLive, selectScoredMatch} from './points.queries';
import {nextLive} from './transitions/points';

/** Takes no lock on the tournament, so its courts never wait for each other. */
export async function scorePoint(
  context: Context,
  userId: string,
  sent: LiveFields,
): Promise<Point> {
  const {db, clock} = context;
  const match = await selectScoredMatch(db, userId, sent.id);
  if (!match.canScore) {
    throw new Refusal('organiser-only', {context: 'scoring'});
  }
  const {tournamentId, id: matchId} = match;
  const live = nextLive(match, sent, clock.now());
  const announcement = pointScored.publishing({
    id: tournamentId,
    matchId,
    live,
  });
  const isStored =
    live === match.last || (await replaceLive(db, match, live, announcement));
  return isStored
    ? {tournamentId, matchId, live}
    : scorePoint(context, userId, sent);
}
