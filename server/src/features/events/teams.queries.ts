import type {EventSummary} from '@hitoase/contract/events';
import type {TimeCursor} from '@hitoase/contract/fields';
import type {Person} from '@hitoase/contract/people';
import sql from 'sql-template-tag';
import {equalsAny} from '../../platform/database/ids';
import type {Queryable, Transaction} from '../../platform/database/database';
import {timePage} from '../../platform/database/pages';
import type {Viewer} from '../../platform/viewer';
import {hasMember} from '../teams/queries';
import {ACTIVE_ENTRY} from '../visibility/entrants.queries';
import {personColumns, seesEvent, seesUser} from '../visibility/queries';
import {seesPublicTeam} from '../visibility/teams.queries';
import {lockEvents, summaryColumns, type LockedEvent} from './queries';

/** Soonest first. Ends in a 404 unless the viewer sees the team. */
export async function selectTeamEvents(
  db: Queryable,
  viewer: Viewer,
  {id, cursor}: {id: string; cursor?: TimeCursor},
  now: Date,
): Promise<EventSummary[]> {
  const {ownerId} = await db.one<{ownerId: string}>(sql`
    select t.owner_id from teams t where t.id = ${id}
      and (${hasMember(viewer.id)} or ${seesPublicTeam(viewer.id)})`);
  return db.all(sql`
    select ${summaryColumns(viewer, now)} from events e
    where e.host_team_id = ${id} and e.host_id = ${ownerId}
      and e.state = 'open' and e.ends_at > ${now} and ${seesEvent(viewer.id)}
    ${timePage(cursor, sql`e.starts_at`, sql`e.id`, 'asc')}`);
}

export const selectMissingMembers = (
  db: Queryable,
  owner: Viewer,
  eventId: string,
  teamId: string | null,
): Promise<Person[]> =>
  db.all(sql`
    select ${personColumns(owner)}
    from memberships m join users person on person.id = m.user_id
    where m.team_id = ${teamId} and person.id <> ${owner.id}
      and not exists (select from entries
        where event_id = ${eventId} and user_id = person.id and ${ACTIVE_ENTRY})
    order by m.joined_at, person.id`);

export const hasOutsiders = (
  tx: Transaction,
  {id, hostTeamId}: LockedEvent,
): Promise<boolean> =>
  tx.exists(sql`
    select from entries entry where event_id = ${id} and ${ACTIVE_ENTRY}
      and not exists (select from memberships
        where team_id = ${hostTeamId} and user_id = entry.user_id)
    limit 1`);

/** Those that are neither over nor cancelled. Lock the teams first. */
export const lockMembersOnlyEvents = async (
  tx: Transaction,
  teamIds: string[],
): Promise<LockedEvent[]> =>
  lockEvents(
    tx,
    await tx.column(sql`
      select id from events
      where host_team_id ${equalsAny(teamIds)} and members_only and state = 'open'
      order by id for no key update`),
  );

export const updateHostsToOwners = (
  tx: Transaction,
  eventIds: string[],
): Promise<number> =>
  tx.run(sql`
    update events e set host_id = t.owner_id
    from teams t where t.id = e.host_team_id and e.id ${equalsAny(eventIds)}`);

export const selectEntrantsBlockedWithHost = (
  tx: Transaction,
  eventId: string,
): Promise<string[]> =>
  tx.column(sql`
    select entry.user_id from entries entry join events e on e.id = entry.event_id
    where e.id = ${eventId} and ${ACTIVE_ENTRY}
      and not ${seesUser(sql`e.host_id`, sql`entry.user_id`)}`);
