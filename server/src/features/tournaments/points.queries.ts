import type {LiveScore} from '@hitoase/contract/matches';
import sql from 'sql-template-tag';
import type {Queryable} from '../../platform/database/database';
import type {Effect} from '../../platform/queries';
import {seesEvent} from '../visibility/queries';
import {canScore, withEvent} from './state.queries';
import type {ScoredMatch} from './transitions/points';

export const selectScoredMatch = (
  db: Queryable,
  userId: string,
  matchId: string,
): Promise<ScoredMatch & {canScore: boolean}> =>
  db.one(sql`
    select m.id, m.tournament_id, m.home_team_id, m.away_team_id, m.outcome,
      m.version, m.live as last, t.status, t.rules -> 'scoring' as scoring,
      ${canScore(userId)} as can_score
    from ${withEvent} join matches m on m.tournament_id = t.id
    where m.id = ${matchId} and ${seesEvent(userId)}`);

/** Stores nothing and returns false if the match has changed since it was read. */
export const replaceLive = (
  db: Queryable,
  {id, version, last}: ScoredMatch,
  live: LiveScore,
  effect: Effect,
): Promise<boolean> =>
  db.exists(sql`
    update matches set live = ${JSON.stringify(live)}
    where id = ${id} and version = ${version}
      and live is not distinct from ${last && JSON.stringify(last)}
    returning ${effect}`);
