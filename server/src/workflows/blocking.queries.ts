import type {BlockedUser} from '@hitoase/contract/blocks';
import type {TimeCursor} from '@hitoase/contract/fields';
import sql from 'sql-template-tag';
import {ENTRANTS} from '../features/visibility/entrants.queries';
import type {Queryable, Transaction} from '../platform/database/database';
import {timePage} from '../platform/database/pages';

export interface HeldPlace {
  eventId: string;
  userId: string;
  title: string;
  startsAt: string;
}

/** Ends in a 404 if there is no such user. It works even if they blocked first. */
export const insertBlock = (
  tx: Transaction,
  blockerId: string,
  blockedId: string,
): Promise<{added: boolean}> =>
  tx.one(sql`
    with target as (select id from users where id = ${blockedId} for key share),
    added as (
      insert into blocks (blocker_id, blocked_id, created_at)
      select ${blockerId}, id, ${tx.now} from target
      on conflict do nothing returning blocked_id)
    select exists (table added) as added from target`);

export const deleteBlock = (
  tx: Transaction,
  blockerId: string,
  blockedId: string,
): Promise<number> =>
  tx.run(sql`
    delete from blocks
    where blocker_id = ${blockerId} and blocked_id = ${blockedId}`);

export const selectBlocked = (
  db: Queryable,
  blockerId: string,
  cursor: TimeCursor,
): Promise<BlockedUser[]> =>
  db.all(sql`
    select u.id, u.nickname, b.created_at as blocked_at
    from blocks b join users u on u.id = b.blocked_id
    where b.blocker_id = ${blockerId}
    ${timePage(cursor, sql`b.created_at`, sql`u.id`, 'desc')}`);

/** The places that this person and their teams' members hold in a host's events. */
export const selectPlaces = (
  tx: Transaction,
  hostId: string,
  entrantId: string,
): Promise<HeldPlace[]> =>
  tx.all(sql`
    select distinct entrant.event_id, entrant.user_id, e.title, e.starts_at
    from ${ENTRANTS} join events e on e.id = entrant.event_id
    where e.host_id = ${hostId} and e.state = 'open' and entrant.user_id <> ${hostId}
      and entrant.user_id = any(${entrantId}::uuid || array(
        select m.user_id from teams t join memberships m on m.team_id = t.id
        where t.owner_id = ${entrantId}))`);
