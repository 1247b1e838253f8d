-- Name, organiser, time, venue and size are stored once, on the linked event.
create table tournaments (
  id uuid primary key default gen_random_uuid(),
  format text not null check (format in ('knockout', 'league')),
  status text not null default 'entry'
    check (status in ('entry', 'running', 'finished', 'cancelled')),
  match_minutes integer,
  spectator_token text unique,
  -- Both are worked out afresh from the matches by every change.
  standings json not null default '[]',
  champion_team_id uuid references teams,
  -- Every change raises the first. The others say which one last touched a part.
  revision integer not null default 0,
  details_revision integer not null default 0,
  standings_revision integer not null default 0,
  draw_revision integer,
  changed_at timestamptz(3)
);
create index tournaments_running on tournaments (changed_at) where status = 'running';

create table team_entries (
  id uuid primary key,
  tournament_id uuid not null references tournaments on delete cascade,
  team_id uuid not null references teams,
  status text not null check (status in ('pending', 'accepted', 'rejected')),
  turn bigint generated always as identity,
  seed integer,
  withdrawn boolean not null,
  unique (tournament_id, team_id)
);
create index team_entries_team on team_entries (team_id);

create table matches (
  id uuid primary key,
  tournament_id uuid not null references tournaments on delete cascade,
  round integer not null,
  position integer not null,
  number integer,
  home_team_id uuid references teams,
  away_team_id uuid references teams,
  outcome text check (outcome in ('played', 'walkover', 'withdrawal', 'void', 'bye')),
  home_score integer,
  away_score integer,
  shootout json,
  winner_team_id uuid references teams,
  entered_at timestamptz(3),
  starts_at timestamptz(3),
  court integer,
  version integer not null,
  revision integer not null,
  unique (tournament_id, round, position)
);

create table match_changes (
  match_id uuid not null references matches on delete cascade,
  revision integer not null,
  kind text not null check (kind in ('result', 'corrected', 'cleared', 'moved')),
  match json not null,
  created_at timestamptz(3) not null,
  primary key (match_id, revision)
);
