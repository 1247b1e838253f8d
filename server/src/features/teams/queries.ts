import type {Team, TeamDetail, TeamFields} from '@hitoase/contract/teams';
import sql, {type Sql} from 'sql-template-tag';
import {equalsAny, idsOf} from '../../platform/database/ids';
import type {Queryable, Transaction} from '../../platform/database/database';
import type {Viewer} from '../../platform/viewer';
import {imageFor, personColumns, seesParticipant} from '../visibility/queries';

export interface LockedTeam extends Pick<
  Team,
  'id' | 'ownerId' | 'name' | 'conversationId'
> {
  photoId: string | null;
}

export interface Handover extends LockedTeam {
  heirId: string;
}

const conversationId = sql`
  (select id from conversations where team_id = t.id) as conversation_id`;

/** The columns of a `LockedTeam`, for `teams t`. */
export const lockedColumns = sql`
  t.id, t.owner_id, t.name, t.photo_id, ${conversationId}`;

/** For `teams t`. */
export const hasMember = (userId: Sql | string): Sql => sql`
  exists (select from memberships where team_id = t.id and user_id = ${userId})`;

/** The columns of a `Team`, for `teams t`. */
export const teamColumns = (viewer: Viewer): Sql => sql`
  t.id, t.owner_id, t.name, t.sport, t.created_at, ${conversationId},
  t.recruiting_since is not null as recruiting, t.region, t.about,
  coalesce(${imageFor(viewer, sql`t.next_photo_id`)},
    ${imageFor(viewer, sql`t.photo_id`)}) as photo,
  (select count(*) from memberships where team_id = t.id) as member_count`;

export const insertTeam = (
  tx: Transaction,
  id: string,
  ownerId: string,
  {name, sport, photoId}: TeamFields,
): Promise<number> =>
  tx.run(sql`
    insert into teams (id, owner_id, name, sport, photo_id, created_at)
    values (${id}, ${ownerId}, ${name}, ${sport}, ${photoId}, ${tx.now})`);

export const updateName = (
  tx: Transaction,
  id: string,
  name: string,
): Promise<number> =>
  tx.run(sql`update teams set name = ${name} where id = ${id}`);

/** Touches no row if a tournament entry relies on another sport. */
export const updateSportUnlessEntered = (
  tx: Transaction,
  id: string,
  sport: Team['sport'],
): Promise<number> =>
  tx.run(sql`
    update teams set sport = ${sport}
    where id = ${id} and (sport = ${sport}
      or not exists (select from team_entries where team_id = ${id}))`);

export const updatePhoto = (
  tx: Transaction,
  id: string,
  photoId: string | null,
): Promise<number> =>
  tx.run(sql`
    update teams
    set next_photo_id = ${photoId}, photo_id = ${photoId && sql`photo_id`}
    where id = ${id}`);

export const updateOwners = (
  tx: Transaction,
  teams: Handover[],
): Promise<number> =>
  tx.run(sql`
    update teams set owner_id = heir_id
    from unnest(${idsOf(teams)}::uuid[], ${teams.map(({heirId}) => heirId)}::uuid[])
      handover (team_id, heir_id)
    where id = team_id`);

export const keepOnlyNames = (
  tx: Transaction,
  ids: string[],
): Promise<number> =>
  tx.run(sql`
    with removals as (delete from team_removals where team_id ${equalsAny(ids)}),
      requests as (delete from join_requests where team_id ${equalsAny(ids)})
    update teams set owner_id = null, photo_id = null, next_photo_id = null,
      recruiting_since = null, region = null, about = null
    where id ${equalsAny(ids)}`);

/** Every change to a team, its members or its invites holds this lock. */
export const lockTeam = (tx: Transaction, id: string): Promise<LockedTeam> =>
  tx.one(sql`
    select ${lockedColumns} from teams t
    where t.id = ${id} and t.owner_id is not null for no key update`);

export const selectTeam = (
  db: Queryable,
  viewer: Viewer,
  id: string,
): Promise<TeamDetail> =>
  db.one(sql`
    select ${teamColumns(viewer)}, (select json_agg(member) from (
      select ${personColumns(viewer)}, joined_at as "joinedAt",
        case person.id when t.owner_id then 'owner' else 'member' end as role
      from memberships join users person on person.id = user_id
      where team_id = t.id
        and ${seesParticipant(viewer.id, sql`person.id`, sql`t.owner_id`)}
      order by person.id <> t.owner_id, joined_at, person.id
    ) member) as members,
      ${imageFor(viewer, sql`t.photo_id`)} as current_photo
    from teams t where t.id = ${id} and ${hasMember(viewer.id)}`);

export const selectTeams = (db: Queryable, viewer: Viewer): Promise<Team[]> =>
  db.all(sql`
    select ${teamColumns(viewer)}
    from teams t join memberships mine on mine.team_id = t.id
    where mine.user_id = ${viewer.id} order by mine.joined_at, t.id`);

/** Ends in a 404 for anyone who is not a member. */
export const selectOwner = (
  db: Queryable,
  id: string,
  memberId: string,
): Promise<{ownerId: string}> =>
  db.one(sql`
    select t.owner_id from teams t where t.id = ${id} and ${hasMember(memberId)}`);

/** The team then keeps its owner and its members until the commit. */
export const ownsTeam = (
  tx: Transaction,
  userId: string,
  id: string,
): Promise<boolean> =>
  tx.exists(sql`
    select from teams where id = ${id} and owner_id = ${userId} for share`);
