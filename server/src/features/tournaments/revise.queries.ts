// Lock the tournaments' rows before calling these. Each update also lists its
// ids, because PostgreSQL plans as if any JSON input had 100 rows.
import {entrantsOf} from '@hitoase/contract/tournamentState';
import sql, {raw, type Sql} from 'sql-template-tag';
import {equalsAny, idsOf} from '../../platform/database/ids';
import type {Transaction} from '../../platform/database/database';
import {historyBetween, type Step} from './changes';

const eventStates = {
  entry: 'open',
  running: 'open',
  finished: 'finished',
  cancelled: 'cancelled',
};

/** A list of columns, each with the prefix that its statement needs. */
const columns =
  (names: string) =>
  (prefix = ''): Sql =>
    raw(names.replace(/\w+/g, `${prefix}$&`));

/** The parts of an entry and of a match that can change. */
const entryColumns = columns(`name, status, missed_draw, seed, name_rank,
  withdrawn, withdrawn_at, withdrawn_in_playoffs, annulled`);
const matchColumns =
  columns(`number, revision, home_source, away_source, home_team_id,
  away_team_id, outcome, home_score, away_score, sets, shootout, decider,
  annulled, winner_team_id, entered_at, starts_at, court, referee_team_id,
  version`);

const equalsAnyRevised = (steps: Step[]): Sql =>
  equalsAny(steps.map(({after}) => after.id));

export function updateTournaments(
  tx: Transaction,
  steps: Step[],
): Promise<number> {
  const rows = steps.map(({after, change}) => ({
    id: after.id,
    format: after.format,
    status: after.status,
    rules: after.rules,
    entries_close_at: after.entriesCloseAt,
    match_minutes: after.matchMinutes,
    playoffs_started: after.playoffsStarted,
    finished_early: after.finishedEarly,
    tie_orders: after.tieOrders,
    placings: after.placings,
    timetable: after.timetable,
    champion_team_id: after.championTeamId,
    standings: change.standings,
    revision: after.revision,
    draw_revision: after.drawRevision,
    details_revision: change.entries && after.revision,
    standings_revision: change.standings && after.revision,
  }));
  return tx.run(sql`
    update tournaments t set format = next.format, status = next.status,
      rules = next.rules, entries_close_at = next.entries_close_at,
      match_minutes = next.match_minutes,
      playoffs_started = next.playoffs_started,
      finished_early = next.finished_early, tie_orders = next.tie_orders,
      placings = next.placings, timetable = next.timetable,
      champion_team_id = next.champion_team_id,
      standings = coalesce(next.standings, t.standings),
      revision = next.revision, draw_revision = next.draw_revision,
      details_revision = coalesce(next.details_revision, t.details_revision),
      standings_revision = coalesce(next.standings_revision, t.standings_revision),
      changed_at = ${tx.now}
    from json_populate_recordset(null::tournaments, ${JSON.stringify(rows)}) next
    where t.id = next.id and t.id ${equalsAnyRevised(steps)}`);
}

export function updateLinkedEvents(
  tx: Transaction,
  steps: Step[],
): Promise<number> {
  const rows = steps.map(({after}) => ({
    id: after.eventId,
    title: after.name,
    sport: after.sport,
    starts_at: after.startsAt,
    ends_at: after.endsAt,
    match_days: after.matchDays,
    venue_name: after.venue,
    lat: after.lat,
    lng: after.lng,
    region: after.region,
    fee_yen: after.feeYen,
    description: after.description,
    gender_condition: after.genderCondition,
    level_note: after.levelNote,
    capacity: after.maxTeams,
    joined_count: entrantsOf(after).length,
    state: eventStates[after.status],
  }));
  return tx.run(sql`
    update events e set title = next.title, sport = next.sport,
      starts_at = next.starts_at, ends_at = next.ends_at,
      match_days = next.match_days,
      venue_name = next.venue_name, lat = next.lat, lng = next.lng,
      region = next.region, fee_yen = next.fee_yen,
      description = next.description, gender_condition = next.gender_condition,
      level_note = next.level_note, capacity = next.capacity,
      joined_count = next.joined_count, state = next.state
    from json_populate_recordset(null::events, ${JSON.stringify(rows)}) next
    where e.id = next.id and e.id ${equalsAny(idsOf(rows))}`);
}

export async function replaceEntries(
  tx: Transaction,
  steps: Step[],
): Promise<number> {
  const entries = steps.flatMap(({after}) => after.entries);
  await tx.run(sql`
    delete from team_entries
    where tournament_id ${equalsAnyRevised(steps)} and id <> all(${idsOf(entries)})`);
  return tx.run(sql`
    insert into team_entries as kept (id, tournament_id, team_id, guest,
      ${entryColumns()})
    select * from json_to_recordset(${JSON.stringify(entries)}) as entry (
      id uuid, "tournamentId" uuid, "teamId" uuid, guest boolean,
      "teamName" text, status text, "missedDraw" boolean, seed integer,
      "nameRank" integer, withdrawn boolean, "withdrawnAt" timestamptz,
      "withdrawnInPlayoffs" boolean, annulled boolean)
    on conflict (id) do update
    set (${entryColumns()}) = (${entryColumns('excluded.')})
    where (${entryColumns('kept.')})
      is distinct from (${entryColumns('excluded.')})`);
}

export const deleteMatches = (
  tx: Transaction,
  steps: Step[],
): Promise<number> =>
  tx.run(
    sql`delete from matches where tournament_id ${equalsAnyRevised(steps)}`,
  );

export function upsertMatches(
  tx: Transaction,
  steps: Step[],
  authorId: string | null = null,
): Promise<number> {
  const history = steps.flatMap(({before, after}) =>
    historyBetween(before, after).map(({kind, match}) => ({
      kind,
      match,
      revision: after.revision,
    })),
  );
  const changed = steps.flatMap(({change: {revision, matches = []}}) =>
    matches.map(match => ({...match, revision})),
  );
  return tx.run(sql`
    with logged as (
      insert into match_changes (match_id, revision, kind, match, created_at,
        author_id)
      select (match ->> 'id')::uuid, revision, kind, match, ${tx.now},
        ${authorId}
      from json_to_recordset(${JSON.stringify(history)})
        as line (revision integer, kind text, match json))
    insert into matches (id, tournament_id, stage, group_index, round, position,
      ${matchColumns()})
    select * from json_to_recordset(${JSON.stringify(changed)}) as match (
      id uuid, "tournamentId" uuid, stage integer, "group" integer,
      round integer, position integer, number integer, revision integer,
      "homeSource" json, "awaySource" json, "homeTeamId" uuid,
      "awayTeamId" uuid, outcome text, "homeScore" integer, "awayScore" integer,
      sets json, shootout json, decider json, annulled boolean,
      "winnerTeamId" uuid, "enteredAt" timestamptz, "startsAt" timestamptz,
      court integer, "refereeTeamId" uuid, version integer)
    on conflict (id) do update
    set (${matchColumns()}) = (${matchColumns('excluded.')})`);
}
