import {atJapanTime, japanDay, shiftDay} from '@hitoase/contract/japanTime';
import {STALE_MS, type Point} from '@hitoase/contract/liveScores';
import type {MatchChange} from '@hitoase/contract/matches';
import type {Input} from '@hitoase/contract/route';
import type {tournamentRoutes} from '@hitoase/contract/tournaments';
import type {
  ListedTournament,
  TeamTournament,
  TournamentDetails,
} from '@hitoase/contract/tournamentState';
import sql, {empty, type Sql} from 'sql-template-tag';
import {equalsAny} from '../../platform/database/ids';
import type {Queryable, Transaction} from '../../platform/database/database';
import {timePage} from '../../platform/database/pages';
import type {Admission} from '../../platform/queries';
import type {Viewer} from '../../platform/viewer';
import {personFor, seesEvent} from '../visibility/queries';
import {canScore, hasLive, summaryColumns, withEvent} from './state.queries';
import type {EnteringTeam, NamedTeam} from './transitions/entries';

export interface Locked {
  id: string;
  organiserId: string | null;
}

export type Lock = (
  tx: Transaction,
  userId: string,
  id: string,
) => Promise<Locked>;

export const visibleTournament: Admission = (userId, id) => sql`
  select t.id, e.host_id as organiser_id from ${withEvent}
  where t.id = ${id} and ${seesEvent(userId)}`;

const ofMatch = (matchId: string): Sql =>
  sql`(select tournament_id from matches where id = ${matchId})`;

export const lockTournament: Lock = (tx, userId, id) =>
  tx.one(sql`${visibleTournament(userId, id)} for no key update of t`);

export const lockTournamentOfMatch: Lock = (tx, userId, matchId) =>
  tx.one(
    sql`${visibleTournament(userId, ofMatch(matchId))} for no key update of t`,
  );

export const mayScore = (
  db: Queryable,
  userId: string,
  id: string,
): Promise<boolean> =>
  db.exists(
    sql`select from ${withEvent} where t.id = ${id} and ${canScore(userId)}`,
  );

export const lockTournamentsOfTeams = (
  tx: Transaction,
  teamIds: string[],
  {evenIfOver = false} = {},
): Promise<string[]> =>
  tx.column(sql`
    select id from tournaments
    where (${evenIfOver} or status in ('entry', 'running')) and id in (
      select tournament_id from team_entries where team_id ${equalsAny(teamIds)})
    order by id for no key update`);

/** Lock the team before the tournament. Renaming and deleting use the same order. */
export const lockOwnTeam = (
  tx: Transaction,
  ownerId: string,
  teamId: string,
): Promise<EnteringTeam | undefined> =>
  tx.first(sql`
    select id, name, sport from teams
    where id = ${teamId} and owner_id = ${ownerId} for share`);

/** Some of the teams in one tournament. */
export interface Lineup {
  id: string;
  teamIds: string[];
}

/** Looks up each lineup's team members, leaving out those who can't see the tournament. */
export async function selectPlayers(
  db: Queryable,
  lineups: Lineup[],
): Promise<(lineup: Lineup) => string[]> {
  const pairs = lineups.flatMap(({id, teamIds}) =>
    teamIds.map(team => ({tournament: id, team})),
  );
  const membersOf = await db.lookup(sql`
    select distinct concat(tournament, team), unnest(array(
      select m.user_id from memberships m, events e
      where m.team_id = team and e.tournament_id = tournament
        and ${seesEvent(sql`m.user_id`)}))
    from json_to_recordset(${JSON.stringify(pairs)})
      as pair (tournament uuid, team uuid)`);
  return ({id, teamIds}) => teamIds.flatMap(teamId => membersOf(id + teamId));
}

export const selectOrganiserIds = (
  db: Queryable,
  ids: string[],
): Promise<Array<string | null>> =>
  db.column(
    sql`select host_id from events where tournament_id ${equalsAny(ids)}`,
  );

export const selectEnteredTeams = (
  db: Queryable,
  tournamentId: string,
): Promise<NamedTeam[]> =>
  db.all(sql`
    select team.id, team.name
    from team_entries entry join teams team on team.id = entry.team_id
    where entry.tournament_id = ${tournamentId} order by entry.turn`);

export const insertTournament = (
  tx: Transaction,
  id: string,
  {
    format,
    rules,
    entriesCloseAt,
  }: Pick<TournamentDetails, 'format' | 'rules' | 'entriesCloseAt'>,
): Promise<number> =>
  tx.run(sql`
    insert into tournaments (id, format, rules, entries_close_at)
    values (${id}, ${format}, ${JSON.stringify(rules)}, ${entriesCloseAt})`);

const listedColumns = sql`
  ${summaryColumns}, e.id as event_id, e.host_id as organiser_id`;

interface LiveRow extends ListedTournament {
  revision: number;
  points: Array<Pick<Point, 'matchId' | 'live'>>;
}

export type LiveFilters = Input<typeof tournamentRoutes.live>;

/**
 * Those whose day has come or that have a score. The user's own come first,
 * from any region; then those with a match in play; then the most recently active.
 */
export function selectLive(
  db: Queryable,
  userId: string,
  {region, sport}: LiveFilters,
  now: Date,
): Promise<LiveRow[]> {
  const lately = new Date(now.getTime() - STALE_MS.total).toISOString();
  const inPlay = sql`t.id = any(array(table in_play))`;
  const tomorrow = atJapanTime(shiftDay(japanDay(now), 1));
  // Not `exists`, which PostgreSQL may answer by reading every match.
  const hasResult = sql`(select true from matches
    where tournament_id = t.id and entered_at is not null limit 1)`;
  const latest = (wanted: Sql): Sql => sql`(
    select t.id from ${withEvent}
    where t.status = 'running' and ${seesEvent(userId)} and ${wanted}
      and (e.starts_at < ${tomorrow} or ${inPlay} or ${hasResult})
      ${sport ? sql`and e.sport = ${sport}` : empty}
    order by t.changed_at desc limit 10)`;
  const mine = sql`t.id = any(array(table mine))`;
  const nearby = region ? sql`e.region = ${region}` : sql`true`;
  return db.all(sql`
    with mine as (
      select tournament_id from events where host_id = ${userId} and is_tournament
      union all
      select tournament_id from team_entries join memberships using (team_id)
      where user_id = ${userId} and seed is not null
      union all
      select tournament_id from scorekeepers where user_id = ${userId}
    ), in_play as (
      select distinct tournament_id from matches
      where ${hasLive} and live ->> 'scoredAt' > ${lately})
    select ${listedColumns}, t.revision, array(
        select json_build_object('matchId', id, 'live', live) from matches
        where tournament_id = t.id and ${hasLive}) as points
    from ${withEvent}
    where t.id = any(array(${latest(mine)}
      union all ${latest(sql`${nearby} and ${inPlay}`)}
      union all ${latest(nearby)}))
    order by ${mine} desc, ${inPlay} desc, t.changed_at desc
    limit 10`);
}

export const selectOfTeam = (
  db: Queryable,
  userId: string,
  {id, cursor}: Input<typeof tournamentRoutes.ofTeam>,
): Promise<TeamTournament[]> =>
  db.all(sql`
    select ${listedColumns}, n.status as entry_status,
      t.champion_team_id is not distinct from n.team_id as is_champion
    from ${withEvent} join team_entries n on n.tournament_id = t.id
    where n.team_id = ${id} and n.status <> 'rejected' and ${seesEvent(userId)}
    ${timePage(cursor, sql`e.starts_at`, sql`t.id`, 'desc')}`);

export async function selectHistory(
  db: Queryable,
  viewer: Viewer,
  matchId: string,
): Promise<MatchChange[]> {
  const {organiserId} = await db.one<Locked>(
    visibleTournament(viewer.id, ofMatch(matchId)),
  );
  return db.all(sql`
    select revision, kind, match, created_at,
      case when ${organiserId === viewer.id}
        then ${personFor(viewer, sql`author_id`)} end as author
    from match_changes
    where match_id = ${matchId} order by revision desc limit 100`);
}
