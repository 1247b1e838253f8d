import type {Team} from '@hitoase/contract/teams';
import sql, {type Sql} from 'sql-template-tag';
import type {Queryable, Transaction} from '../../platform/database/database';
import type {Viewer} from '../../platform/viewer';
import {imageFor} from '../visibility/queries';

const teamsOf = (viewer: Viewer): Sql => sql`
  select t.id, t.owner_id, t.name, t.sport, t.created_at,
    ${imageFor(viewer, sql`t.photo_id`)} as photo,
    (select count(*) from memberships where team_id = t.id) as member_count
  from teams t join memberships mine on mine.team_id = t.id
  where mine.user_id = ${viewer.id}`;

export const insertTeam = (
  tx: Transaction,
  ownerId: string,
  {name, sport}: Pick<Team, 'name' | 'sport'>,
): Promise<{id: string}> =>
  tx.one(sql`
    insert into teams (owner_id, name, sport, created_at)
    values (${ownerId}, ${name}, ${sport}, ${tx.now})
    returning id`);

export const insertMembership = (
  tx: Transaction,
  teamId: string,
  userId: string,
): Promise<number> =>
  tx.run(sql`
    insert into memberships (team_id, user_id, joined_at)
    values (${teamId}, ${userId}, ${tx.now})`);

export const selectTeam = (
  db: Queryable,
  viewer: Viewer,
  id: string,
): Promise<Team> => db.one(sql`${teamsOf(viewer)} and t.id = ${id}`);

export const selectTeams = (db: Queryable, viewer: Viewer): Promise<Team[]> =>
  db.all(sql`${teamsOf(viewer)} order by mine.joined_at, t.id`);
