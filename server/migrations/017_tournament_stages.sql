-- A tournament's fee is null until its organiser gives one.
alter table events alter fee_yen drop not null;
update events set fee_yen = null where tournament_id is not null;

alter table tournaments
  add rules json not null default '{"groups": 1, "legs": 1, "matchesEach": null,
    "playoffs": [], "thirdPlace": false, "consolation": false,
    "scoring": {"kind": "total"}, "points": {"win": 3, "draw": 1, "loss": 0},
    "tiebreaks": ["difference", "scored"], "walkoverScore": 3}',
  add entries_close_at timestamptz(3),
  add playoffs_started boolean not null default false,
  add finished_early boolean not null default false,
  add tie_orders json not null default '[]',
  -- Worked out afresh by every change, like the standings.
  add placings json not null default '[]',
  -- A guest's id is no team's.
  drop constraint tournaments_champion_team_id_fkey;

alter table team_entries
  add name text,
  add name_rank integer,
  add guest boolean not null default false,
  add missed_draw boolean not null default false,
  add withdrawn_in_playoffs boolean not null default false,
  add annulled boolean not null default false,
  drop constraint team_entries_team_id_fkey;

update team_entries entry
set name = named.name || case when copy > 1 then ' (' || copy || ')' else '' end
from (
  select e.id, team.name,
    row_number() over (partition by e.tournament_id, team.name order by e.turn) as copy
  from team_entries e join teams team on team.id = e.team_id
) named
where named.id = entry.id;
alter table team_entries alter name set not null;

alter table matches
  add stage integer not null default 0,
  add group_index integer,
  add home_source json,
  add away_source json,
  add sets json,
  add decider json,
  add annulled boolean not null default false,
  drop constraint matches_home_team_id_fkey,
  drop constraint matches_away_team_id_fkey,
  drop constraint matches_winner_team_id_fkey,
  drop constraint matches_tournament_id_round_position_key,
  add unique (tournament_id, stage, round, position);

-- Until now a side's source was implied: a seed, or a winner of the round before.
create function pg_temp.source(m matches, format text, team uuid, side integer)
returns json language sql
return case when format = 'league' or m.round = 1
  then (select json_build_object('kind', 'seed', 'seed', seed) from team_entries
    where tournament_id = m.tournament_id and team_id = team)
  else (select json_build_object('kind', 'winner', 'matchId', id) from matches
    where tournament_id = m.tournament_id and round = m.round - 1
      and position = m.position * 2 + side)
end;
update matches m
set group_index = case when t.format = 'league' then 0 end,
  home_source = pg_temp.source(m, t.format, m.home_team_id, 0),
  away_source = pg_temp.source(m, t.format, m.away_team_id, 1)
from tournaments t where t.id = m.tournament_id;
drop function pg_temp.source;

update match_changes change
set match = change.match::jsonb || jsonb_build_object(
  'stage', 0, 'group', m.group_index, 'homeSource', m.home_source,
  'awaySource', m.away_source, 'sets', null, 'decider', null, 'annulled', false)
from matches m where m.id = change.match_id;

with line as (
  select t.id, t.format, t.status, place, standing, entry.withdrawn,
    (standing -> 'points')::integer as points,
    (standing -> 'goalsFor')::integer as scored,
    (standing -> 'goalsFor')::integer - (standing -> 'goalsAgainst')::integer as difference
  from tournaments t,
    jsonb_array_elements(t.standings::jsonb) with ordinality as s (standing, place),
    team_entries entry
  where entry.tournament_id = t.id and entry.team_id = (standing ->> 'teamId')::uuid
), explained as (
  select *,
    case
      when format = 'knockout' or points is distinct from lead(points) over down then null
      when difference <> lead(difference) over down then 'difference'
      when scored <> lead(scored) over down then 'scored'
      else 'name'
    end as ahead_on,
    case when format = 'knockout' then (standing ->> 'rank')::integer
      else row_number() over (partition by id order by withdrawn, place)
    end as final_rank
  from line window down as (partition by id order by place)
)
update tournaments t set standings = next.standings, placings = coalesce(next.placings, '[]')
from (
  select id,
    json_agg(standing || jsonb_build_object(
      'stage', 0, 'group', case when format = 'league' then 0 end,
      'setsFor', 0, 'setsAgainst', 0, 'aheadOn', ahead_on) order by place) as standings,
    json_agg(json_build_object('teamId', standing -> 'teamId', 'rank', final_rank)
      order by final_rank, place) filter (where status = 'finished') as placings
  from explained group by id
) next
where next.id = t.id;

-- Who played for each champion, so that a corrected result can take the badge back.
create table titles (
  user_id uuid not null references users on delete cascade,
  -- Null for a badge whose holder left the winning team before titles were kept.
  tournament_id uuid references tournaments on delete cascade,
  unique (user_id, tournament_id)
);
create index titles_tournament on titles (tournament_id);
insert into titles
select badge.user_id, t.id from user_badges badge
  left join (memberships m join tournaments t on t.champion_team_id = m.team_id)
    on m.user_id = badge.user_id
where badge.badge_code = 'champion';
