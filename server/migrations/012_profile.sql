alter table users
  add login_streak integer not null default 0,
  -- A day in Japan.
  add last_login_date date,
  add muted_kinds text[] not null default '{}';

-- A badge is earned when its measure reaches its goal.
create table badge_types (
  code text primary key,
  measure text not null,
  goal integer not null
);
insert into badge_types values
  ('pioneer',     'signed-up-early',      1),
  ('inviter',     'invites',              1),
  ('connector',   'invites',              5),
  ('ambassador',  'invites',             10),
  ('debut',       'events-joined',        1),
  ('regular',     'events-joined',       10),
  ('veteran',     'events-joined',       50),
  ('all-rounder', 'sports-joined',        3),
  ('traveller',   'regions-joined',       2),
  ('streak-3',    'login-streak',         3),
  ('streak-7',    'login-streak',         7),
  ('streak-30',   'login-streak',        30),
  ('founder',     'team-created',         1),
  ('teammate',    'team-joined',          1),
  ('first-host',  'events-hosted',        1),
  ('star-host',   'events-hosted',       10),
  ('full-house',  'event-filled',         1),
  ('challenger',  'team-drawn',           1),
  ('champion',    'tournament-won',       1),
  ('organiser',   'tournament-finished',  1),
  ('scout',       'favourite-saved',      1);

create table user_badges (
  user_id uuid not null references users on delete cascade,
  -- No foreign key: every grant of one badge would share a lock on its type.
  badge_code text not null,
  earned_at timestamptz(3) not null,
  seen boolean not null default false,
  primary key (user_id, badge_code)
);

-- One row. Unlike a sequence, it rolls back with a sign-up that fails.
create table pioneer_places (remaining integer not null);
insert into pioneer_places values (1000);
