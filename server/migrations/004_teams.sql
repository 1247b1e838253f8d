create table teams (
  id uuid primary key default gen_random_uuid(),
  -- A deleted team has no owner; its name stays for finished tournaments.
  owner_id uuid references users,
  name text not null,
  sport text not null,
  photo_id uuid references images on delete set null,
  created_at timestamptz(3) not null
);
create index teams_owner on teams (owner_id);
create index teams_photo on teams (photo_id) where photo_id is not null;

create table memberships (
  team_id uuid not null references teams on delete cascade,
  user_id uuid not null references users on delete cascade,
  joined_at timestamptz(3) not null,
  primary key (team_id, user_id)
);
create index memberships_user on memberships (user_id);
