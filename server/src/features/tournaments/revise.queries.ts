// The writes here need the tournament's row locked first.
import type {Match} from '@hitoase/contract/matches';
import type {
  TournamentChange,
  TournamentState,
} from '@hitoase/contract/tournaments';
import sql, {empty} from 'sql-template-tag';
import type {Transaction} from '../../platform/database/database';
import type {HistoryLine} from './rules/changes';
import {acceptedOf} from './rules/entries';

const eventStates = {
  entry: 'open',
  running: 'open',
  finished: 'finished',
  cancelled: 'cancelled',
};

export const updateTournament = (
  tx: Transaction,
  state: TournamentState,
  {revision, entries, standings}: TournamentChange,
): Promise<number> =>
  tx.run(sql`
    update tournaments set format = ${state.format}, status = ${state.status},
      match_minutes = ${state.matchMinutes},
      draw_revision = ${state.drawRevision},
      champion_team_id = ${state.championTeamId},
      ${entries ? sql`details_revision = ${revision},` : empty}
      ${standings ? sql`standings = ${JSON.stringify(standings)}, standings_revision = ${revision},` : empty}
      revision = ${revision}, changed_at = ${tx.now}
    where id = ${state.id}`);

export const updateLinkedEvent = (
  tx: Transaction,
  state: TournamentState,
): Promise<number> =>
  tx.run(sql`
    update events set title = ${state.name}, sport = ${state.sport},
      starts_at = ${state.startsAt}, ends_at = ${state.endsAt},
      venue_name = ${state.venue}, lat = ${state.lat}, lng = ${state.lng},
      region = ${state.region}, capacity = ${state.maxTeams},
      joined_count = ${acceptedOf(state).length},
      state = ${eventStates[state.status]}
    where id = ${state.eventId}`);

export const replaceEntries = (
  tx: Transaction,
  {id, entries}: TournamentState,
): Promise<number> =>
  tx.run(sql`
    with gone as (
      delete from team_entries
      where tournament_id = ${id}
        and id <> all(${entries.map(entry => entry.id)}))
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

export const deleteMatches = (tx: Transaction, id: string): Promise<number> =>
  tx.run(sql`delete from matches where tournament_id = ${id}`);

export const upsertMatches = (
  tx: Transaction,
  revision: number,
  matches: Match[],
  history: HistoryLine[],
): Promise<number> =>
  tx.run(sql`
    with logged as (
      insert into match_changes (match_id, revision, kind, match, created_at)
      select (match ->> 'id')::uuid, ${revision}, kind, match, ${tx.now}
      from json_to_recordset(${JSON.stringify(history)})
        as line (kind text, match json))
    insert into matches (revision, id, tournament_id, round, position, number,
      home_team_id, away_team_id, outcome, home_score, away_score, shootout,
      winner_team_id, entered_at, starts_at, court, version)
    select ${revision}, * from json_to_recordset(${JSON.stringify(matches)})
      as match (id uuid, "tournamentId" uuid, round integer, position integer,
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
