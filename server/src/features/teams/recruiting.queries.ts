import type {
  Applicant,
  PublicTeam,
  recruitingRoutes,
} from '@hitoase/contract/recruiting';
import type {Input} from '@hitoase/contract/route';
import type {Team} from '@hitoase/contract/teams';
import sql, {empty} from 'sql-template-tag';
import type {Queryable, Transaction} from '../../platform/database/database';
import {timePage} from '../../platform/database/pages';
import type {Viewer} from '../../platform/viewer';
import {personColumns, seesUser} from '../visibility/queries';
import {hasApplicant, seesPublicTeam} from '../visibility/teams.queries';
import {previewColumns} from './invites.queries';
import {hasMember, teamColumns} from './queries';

export type RecruitingSettings = Pick<Team, 'recruiting' | 'region' | 'about'>;

/** What is left out stays as it is. */
export const updateRecruiting = (
  tx: Transaction,
  id: string,
  {recruiting, region, about}: Partial<RecruitingSettings>,
): Promise<RecruitingSettings> =>
  tx.one(sql`
    update teams set
      recruiting_since = case when coalesce(${recruiting}, recruiting_since is not null)
        then coalesce(recruiting_since, ${tx.now}) end,
      region = ${region === undefined ? sql`region` : region},
      about = ${about === undefined ? sql`about` : about}
    where id = ${id}
    returning recruiting_since is not null as recruiting, region, about`);

/** Touches no row if the team had no introduction. */
export const eraseRecruiting = (tx: Transaction, id: string): Promise<number> =>
  tx.run(sql`
    update teams set recruiting_since = null, about = null
    where id = ${id} and about is not null`);

export const selectRecruiting = (
  db: Queryable,
  viewer: Viewer,
  {region, sport, cursor}: Input<typeof recruitingRoutes.list>,
): Promise<Array<Team & {recruitingSince: string}>> =>
  db.all(sql`
    select ${teamColumns(viewer)}, t.recruiting_since from teams t
    where t.recruiting_since is not null and ${seesUser(viewer.id, sql`t.owner_id`)}
      ${region ? sql`and t.region = ${region}` : empty}
      ${sport ? sql`and t.sport = ${sport}` : empty}
    ${timePage(cursor, sql`t.recruiting_since`, sql`t.id`, 'desc')}`);

export const selectPublicTeam = (
  db: Queryable,
  viewer: Viewer,
  id: string,
): Promise<PublicTeam> =>
  db.one(sql`
    select ${previewColumns(viewer)}, ${hasApplicant(viewer.id)} as requested
    from teams t where t.id = ${id}
      and (${seesPublicTeam(viewer.id)} or ${hasMember(viewer.id)})
      and ${seesUser(viewer.id, sql`t.owner_id`)}`);

/** Those who have waited longest come first. */
export const selectApplicants = (
  db: Queryable,
  owner: Viewer,
  {id, cursor}: Input<typeof recruitingRoutes.applicants>,
): Promise<Applicant[]> =>
  db.all(sql`
    select ${personColumns(owner)}, request.created_at as requested_at
    from join_requests request join users person on person.id = request.user_id
    where request.team_id = ${id} and ${seesUser(owner.id, sql`person.id`)}
    ${timePage(cursor, sql`request.created_at`, sql`person.id`, 'asc')}`);

export const insertRequest = (
  tx: Transaction,
  teamId: string,
  userId: string,
): Promise<number> =>
  tx.run(sql`
    insert into join_requests (team_id, user_id, created_at)
    values (${teamId}, ${userId}, ${tx.now}) on conflict do nothing`);

export const deleteRequest = (
  tx: Transaction,
  teamId: string,
  userId: string,
): Promise<number> =>
  tx.run(sql`
    delete from join_requests where team_id = ${teamId} and user_id = ${userId}`);
