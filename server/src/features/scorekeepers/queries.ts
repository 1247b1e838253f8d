import type {Person} from '@hitoase/contract/people';
import type {LinkedTournament} from '@hitoase/contract/scorekeepers';
import sql, {type Sql} from 'sql-template-tag';
import type {Queryable, Transaction} from '../../platform/database/database';
import type {Viewer} from '../../platform/viewer';
import {
  canScore,
  summaryColumns,
  withEvent,
} from '../tournaments/state.queries';
import {personColumns, personFor, seesEvent} from '../visibility/queries';

export const selectLink = (
  db: Queryable,
  userId: string,
  id: string,
): Promise<{token: string | null; organiserId: string | null}> =>
  db.one(sql`
    select t.scorekeeper_token as token, e.host_id as organiser_id
    from ${withEvent} where t.id = ${id} and ${seesEvent(userId)}`);

/** A link that is already on keeps its token. */
export const ensureToken = (
  tx: Transaction,
  id: string,
  token: string,
): Promise<{token: string}> =>
  tx.one(sql`
    update tournaments set scorekeeper_token = coalesce(scorekeeper_token, ${token})
    where id = ${id} returning scorekeeper_token as token`);

export const clearToken = (tx: Transaction, id: string): Promise<number> =>
  tx.run(sql`update tournaments set scorekeeper_token = null where id = ${id}`);

const openedBy = (userId: string, token: string): Sql => sql`
  t.scorekeeper_token = ${token} and t.status <> 'cancelled' and ${seesEvent(userId)}`;

export const findLinkedTournament = (
  db: Queryable,
  viewer: Viewer,
  token: string,
): Promise<LinkedTournament | undefined> =>
  db.first(sql`
    select ${summaryColumns}, ${canScore(viewer.id)} as can_score,
      ${personFor(viewer, sql`e.host_id`)} as organiser
    from ${withEvent} where ${openedBy(viewer.id, token)}`);

export const lockByToken = (
  tx: Transaction,
  userId: string,
  token: string,
): Promise<{id: string; name: string; organiserId: string} | undefined> =>
  tx.first(sql`
    select t.id, e.title as name, e.host_id as organiser_id from ${withEvent}
    where ${openedBy(userId, token)} for no key update of t`);

export const selectScorekeepers = (
  db: Queryable,
  viewer: Viewer,
  id: string,
): Promise<Person[]> =>
  db.all(sql`
    select ${personColumns(viewer)}
    from scorekeepers keeper join users person on person.id = keeper.user_id
    where keeper.tournament_id = ${id} order by keeper.created_at, person.id`);

/** Gives nothing for one who has the role already. */
export const insertScorekeeper = (
  tx: Transaction,
  id: string,
  userId: string,
): Promise<{others: number} | undefined> =>
  tx.first(sql`
    insert into scorekeepers values (${id}, ${userId}, ${tx.now})
    on conflict do nothing
    returning (select count(*) from scorekeepers where tournament_id = ${id}) as others`);

export const deleteScorekeeper = (
  tx: Transaction,
  id: string,
  userId: string,
): Promise<number> =>
  tx.run(sql`
    delete from scorekeepers where tournament_id = ${id} and user_id = ${userId}`);

/** Ends the user's role in every tournament of this organiser. */
export const deleteScorekeeperOf = (
  tx: Transaction,
  userId: string,
  organiserId: string,
): Promise<number> =>
  tx.run(sql`
    delete from scorekeepers keeper using events e
    where keeper.user_id = ${userId} and e.tournament_id = keeper.tournament_id
      and e.host_id = ${organiserId}`);
