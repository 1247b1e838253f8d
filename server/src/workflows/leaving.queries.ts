import {consequenceKinds, type Consequence} from '@hitoase/contract/leaving';
import sql from 'sql-template-tag';
import {isAhead} from '../features/events/future.queries';
import {lockedColumns, type LockedTeam} from '../features/teams/queries';
import {ACTIVE_ENTRY} from '../features/visibility/entrants.queries';
import {seesEvent, seesUser} from '../features/visibility/queries';
import type {Queryable, Transaction} from '../platform/database/database';

/** For `teams t`: its longest-standing member, the suspended coming last. */
const HEIR = sql`(
  select u.id, u.nickname from memberships m join users u on u.id = m.user_id
  where m.team_id = t.id and u.id <> t.owner_id
  order by u.status <> 'active', m.joined_at, u.id limit 1)`;

export const selectConsequences = (
  db: Queryable,
  userId: string,
  now: Date,
): Promise<Consequence[]> =>
  db.all(sql`
    select kind, count(*), to_json((array_agg(
      to_jsonb(item) - 'kind' order by "startsAt", name))[1:20]) as affected
    from (
      select case when e.is_tournament then 'tournament' else 'event' end as kind,
        e.id, e.title as name, e.starts_at as "startsAt", null as "heirNickname"
      from events e where e.host_id = ${userId}
        and (${isAhead(now)} or e.state = 'open' and e.is_tournament)
      union all
      select 'place', e.id, e.title, e.starts_at, null
      from entries entry join events e on e.id = entry.event_id
      where entry.user_id = ${userId} and e.host_id <> ${userId}
        and ${ACTIVE_ENTRY} and ${isAhead(now)} and ${seesEvent(userId)}
      union all
      select case when heir.id is null then 'closure' else 'handover' end,
        t.id, t.name, null,
        case when ${seesUser(userId, sql`heir.id`)} then heir.nickname end
      from teams t left join lateral ${HEIR} heir on true
      where t.owner_id = ${userId}
    ) item
    group by kind order by array_position(${consequenceKinds}::text[], kind)`);

/** Locks the user, so that nothing new can refer to them until the commit. */
export const lockLeaver = (tx: Transaction, userId: string): Promise<unknown> =>
  tx.one(sql`select from users where id = ${userId} for update`);

export async function lockTeamsOf(
  tx: Transaction,
  userId: string,
): Promise<Array<LockedTeam & {heirId: string | null}>> {
  // Locked before the members are read, so that a change under way is counted.
  const ids = await tx.column(sql`
    select t.id from teams t join memberships m on m.team_id = t.id
    where m.user_id = ${userId} order by t.id for no key update`);
  return tx.all(sql`
    select ${lockedColumns}, heir.id as heir_id
    from teams t left join lateral ${HEIR} heir on true where t.id = any(${ids})`);
}

/** Foreign keys delete or detach everything else that is the user's. */
export async function eraseUser(
  tx: Transaction,
  userId: string,
): Promise<void> {
  await tx.run(sql`
    update messages set sealed_text = null, image_id = null
    where sender_id = ${userId}`);
  // Hosts often write their names and phone numbers in these fields.
  await tx.run(sql`
    update events
    set description = '', level_note = null, age_note = null, cancel_reason = null
    where host_id = ${userId}`);
  await tx.run(sql`delete from users where id = ${userId}`);
}
