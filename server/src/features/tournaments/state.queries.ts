// Each read here is one statement, so all its parts are of the same revision.
import type {RoomGreeting} from '@hitoase/contract/socket';
import type {
  Tournament,
  TournamentChange,
  TournamentState,
} from '@hitoase/contract/tournamentState';
import sql, {type Sql} from 'sql-template-tag';
import {equalsAny} from '../../platform/database/ids';
import type {Queryable} from '../../platform/database/database';
import type {Viewer} from '../../platform/viewer';
import {photosOf} from '../events/queries';
import {imageFor, personFor, seesEvent, seesImage} from '../visibility/queries';

const iso = (time: Sql): Sql =>
  sql`to_char(${time} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

export const withEvent = sql`tournaments t join events e on e.tournament_id = t.id`;

export const canScore = (userId: string): Sql => sql`(
  e.host_id is not distinct from ${userId} or exists (
    select from scorekeepers where tournament_id = t.id and user_id = ${userId}))`;

export const summaryColumns = sql`
  t.id, e.title as name, e.sport, t.format, t.status, e.starts_at,
  e.venue_name as venue`;

const detailColumns = sql`
  ${summaryColumns}, e.id as event_id, e.capacity as max_teams, e.ends_at,
  e.lat, e.lng, e.region, e.fee_yen, e.description, e.gender_condition,
  e.level_note, t.entries_close_at, t.rules, t.match_minutes, t.draw_revision,
  t.playoffs_started, t.finished_early, t.tie_orders, t.champion_team_id,
  t.placings, t.timetable, e.match_days,
  (select coalesce(json_agg(entry), '[]') from (
    select id, tournament_id as "tournamentId", team_id as "teamId",
      name as "teamName", guest, status, missed_draw as "missedDraw", seed,
      name_rank as "nameRank", withdrawn, ${iso(sql`withdrawn_at`)} as "withdrawnAt",
      withdrawn_in_playoffs as "withdrawnInPlayoffs", annulled
    from team_entries where tournament_id = t.id order by turn
  ) entry) as entries`;

/** For `matches`: it has a live score, which lasts until the match's version changes. */
export const hasLive = sql`(live -> 'version')::integer = version`;

const matchesWhere = (wanted: Sql): Sql => sql`
  (select coalesce(json_agg(match), '[]') from (
    select id, tournament_id as "tournamentId", stage, group_index as "group",
      round, position, number,
      home_source as "homeSource", away_source as "awaySource",
      home_team_id as "homeTeamId", away_team_id as "awayTeamId",
      case when outcome is null then 'scheduled' else 'done' end as status,
      outcome, home_score as "homeScore", away_score as "awayScore", sets,
      shootout, decider, annulled,
      winner_team_id as "winnerTeamId", ${iso(sql`entered_at`)} as "enteredAt",
      ${iso(sql`starts_at`)} as "startsAt", court, version,
      referee_team_id as "refereeTeamId",
      case when ${hasLive} then live end as live
    from matches where tournament_id = t.id and (${wanted})
    order by stage, round, position
  ) match) as matches`;

// A point makes no revision, so the matches in play are always read.
const stateColumns = (since: number): Sql => sql`
  ${detailColumns}, t.revision, t.standings,
  ${matchesWhere(sql`revision > ${since} or ${hasLive}`)}`;

const statesOf = (ids: string[], since = 0): Sql =>
  sql`select ${stateColumns(since)} from ${withEvent} where t.id ${equalsAny(ids)}`;

export const selectState = (
  db: Queryable,
  id: string,
  since?: number,
): Promise<TournamentState> => db.one(statesOf([id], since));

export const selectStates = (
  db: Queryable,
  ids: string[],
): Promise<TournamentState[]> => db.all(statesOf(ids));

export const selectTournament = (
  db: Queryable,
  viewer: Viewer,
  id: string,
  spectatorBaseUrl: string,
  since: number,
): Promise<Tournament> =>
  db.one(sql`
    select ${stateColumns(since)}, e.host_id as organiser_id, e.hidden, e.share_key,
      ${personFor(viewer, sql`e.host_id`)} as organiser,
      ${canScore(viewer.id)} as can_score, ${photosOf(viewer)} as photos,
      (select coalesce(
          json_object_agg(team.id, ${imageFor(viewer, sql`team.photo_id`)}), '{}')
        from team_entries n join teams team on team.id = n.team_id
        where n.tournament_id = t.id and team.photo_id is not null
      ) as team_photos,
      (select json_object_agg(team.id, team.owner_id)
        from team_entries n join teams team on team.id = n.team_id
        where n.tournament_id = t.id and e.host_id = ${viewer.id}
      ) as team_owner_ids,
      ${spectatorBaseUrl} || t.spectator_token as spectator_url
    from ${withEvent} where t.id = ${id} and ${seesEvent(viewer.id)}`);

interface ChangeRow extends TournamentState {
  detailsRevision: number;
  standingsRevision: number;
}

export async function selectChange(
  db: Queryable,
  tournamentId: string,
  fromRevision: number,
): Promise<TournamentChange> {
  const {
    revision,
    detailsRevision,
    standingsRevision,
    matches,
    standings,
    ...details
  } = await db.one<ChangeRow>(sql`
    select ${detailColumns}, t.revision, t.standings, t.details_revision,
      t.standings_revision, ${matchesWhere(sql`revision > ${fromRevision}`)}
    from ${withEvent} where t.id = ${tournamentId}`);
  return {
    tournamentId,
    fromRevision,
    revision,
    matches,
    ...(detailsRevision > fromRevision && details),
    ...(standingsRevision > fromRevision && {standings}),
  };
}

interface GreetingRow extends Pick<RoomGreeting, 'revision' | 'points'> {
  scorerIds: Array<string | null>;
  spectatorUrl: string | null;
  photoIds: string[];
}

export const selectGreeting = (
  db: Queryable,
  id: string,
  spectatorBaseUrl: string,
): Promise<GreetingRow> =>
  db.one(sql`
    select t.revision,
      (select coalesce(json_agg(point), '[]') from (
        select t.id as "tournamentId", id as "matchId", live from matches
        where tournament_id = t.id and ${hasLive}) point) as points,
      array(select user_id from scorekeepers where tournament_id = t.id)
        || e.host_id as scorer_ids,
      ${spectatorBaseUrl} || t.spectator_token as spectator_url,
      array(select id from images image where ${seesImage(null)} and id = any(array(
        select image_id from event_photos where event_id = e.id
        union all
        select photo_id from team_entries n join teams team on team.id = n.team_id
        where n.tournament_id = t.id))) as photo_ids
    from ${withEvent} where t.id = ${id}`);
