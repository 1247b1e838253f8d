// The writes here need the tournaments' rows locked first. Each update names
// its ids outright too, as PostgreSQL plans for 100 rows from any JSON.
import sql, {type Sql} from 'sql-template-tag';
import {among, idsOf} from '../../platform/database/among';
import type {Transaction} from '../../platform/database/database';
import {historyBetween, type Step} from './rules/changes';
import {acceptedOf} from './rules/entries';

const eventStates = {
  entry: 'open',
  running: 'open',
  finished: 'finished',
  cancelled: 'cancelled',
};

const amongRevised = (steps: Step[]): Sql =>
  among(steps.map(({after}) => after.id));

export function updateTournaments(
  tx: Transaction,
  steps: Step[],
): Promise<number> {
  const rows = steps.map(({after, change}) => ({
    id: after.id,
    format: after.format,
    status: after.status,
    match_minutes: after.matchMinutes,
    champion_team_id: after.championTeamId,
    standings: change.standings,
    revision: after.revision,
    draw_revision: after.drawRevision,
    details_revision: change.entries && after.revision,
    standings_revision: change.standings && after.revision,
  }));
  return tx.run(sql`
    update tournaments t set format = next.format, status = next.status,
      match_minutes = next.match_minutes,
      champion_team_id = next.champion_team_id,
      standings = coalesce(next.standings, t.standings),
      revision = next.revision, draw_revision = next.draw_revision,
      details_revision = coalesce(next.details_revision, t.details_revision),
      standings_revision = coalesce(next.standings_revision, t.standings_revision),
      changed_at = ${tx.now}
    from json_populate_recordset(null::tournaments, ${JSON.stringify(rows)}) next
    where t.id = next.id and t.id ${amongRevised(steps)}`);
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
    venue_name: after.venue,
    lat: after.lat,
    lng: after.lng,
    region: after.region,
    capacity: after.maxTeams,
    joined_count: acceptedOf(after).length,
    state: eventStates[after.status],
  }));
  return tx.run(sql`
    update events e set title = next.title, sport = next.sport,
      starts_at = next.starts_at, ends_at = next.ends_at,
      venue_name = next.venue_name, lat = next.lat, lng = next.lng,
      region = next.region, capacity = next.capacity,
      joined_count = next.joined_count, state = next.state
    from json_populate_recordset(null::events, ${JSON.stringify(rows)}) next
    where e.id = next.id and e.id ${among(idsOf(rows))}`);
}

export function replaceEntries(
  tx: Transaction,
  steps: Step[],
): Promise<number> {
  const entries = steps.flatMap(({after}) => after.entries);
  return tx.run(sql`
    with gone as (
      delete from team_entries
      where tournament_id ${amongRevised(steps)} and id <> all(${idsOf(entries)}))
    insert into team_entries as kept
      (id, tournament_id, team_id, status, seed, withdrawn)
    select * from json_to_recordset(${JSON.stringify(entries)}) as entry (
      id uuid, "tournamentId" uuid, "teamId" uuid, status text, seed integer,
      withdrawn boolean)
    on conflict (id) do update
    set status = excluded.status, seed = excluded.seed,
      withdrawn = excluded.withdrawn
    where (kept.status, kept.seed, kept.withdrawn)
      is distinct from (excluded.status, excluded.seed, excluded.withdrawn)`);
}

export const deleteMatches = (
  tx: Transaction,
  steps: Step[],
): Promise<number> =>
  tx.run(sql`delete from matches where tournament_id ${amongRevised(steps)}`);

export function upsertMatches(tx: Transaction, steps: Step[]): Promise<number> {
  const history = steps.flatMap(({before, after}) =>
    historyBetween(before, after).map(line => ({
      ...line,
      revision: after.revision,
    })),
  );
  const changed = steps.flatMap(({change: {revision, matches = []}}) =>
    matches.map(match => ({...match, revision})),
  );
  return tx.run(sql`
    with logged as (
      insert into match_changes (match_id, revision, kind, match, created_at)
      select (match ->> 'id')::uuid, revision, kind, match, ${tx.now}
      from json_to_recordset(${JSON.stringify(history)})
        as line (revision integer, kind text, match json))
    insert into matches (revision, id, tournament_id, round, position, number,
      home_team_id, away_team_id, outcome, home_score, away_score, shootout,
      winner_team_id, entered_at, starts_at, court, version)
    select * from json_to_recordset(${JSON.stringify(changed)})
      as match (revision integer,
        id uuid, "tournamentId" uuid, round integer, position integer,
        number integer, "homeTeamId" uuid, "awayTeamId" uuid, outcome text,
        "homeScore" integer, "awayScore" integer, shootout json,
        "winnerTeamId" uuid, "enteredAt" timestamptz, "startsAt" timestamptz,
        court integer, version integer)
    on conflict (id) do update
    set revision = excluded.revision, home_team_id = excluded.home_team_id,
      away_team_id = excluded.away_team_id, outcome = excluded.outcome,
      home_score = excluded.home_score, away_score = excluded.away_score,
      shootout = excluded.shootout, winner_team_id = excluded.winner_team_id,
      entered_at = excluded.entered_at, starts_at = excluded.starts_at,
      court = excluded.court, version = excluded.version`);
}
