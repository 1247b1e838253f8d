alter table teams
  -- Null while the team is private.
  add recruiting_since timestamptz(3),
  add region text,
  add about text;
create index teams_recruiting on teams (recruiting_since, id)
  where recruiting_since is not null;
create index teams_recruiting_by_region on teams (region, recruiting_since, id, sport)
  where recruiting_since is not null;
create index teams_recruiting_by_sport on teams (sport, recruiting_since, id)
  where recruiting_since is not null;

create table join_requests (
  team_id uuid not null references teams on delete cascade,
  user_id uuid not null references users on delete cascade,
  created_at timestamptz(3) not null,
  primary key (team_id, user_id)
);
create index join_requests_user on join_requests (user_id);
