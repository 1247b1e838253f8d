create table events (
  id uuid primary key default gen_random_uuid(),
  host_id uuid references users on delete set null,
  host_team_id uuid references teams on delete set null,
  tournament_id uuid unique references tournaments,
  title text not null,
  sport text not null,
  starts_at timestamptz(3) not null,
  ends_at timestamptz(3) not null check (ends_at > starts_at),
  venue_name text not null,
  lat double precision not null,
  lng double precision not null,
  region text not null,
  fee_yen integer not null,
  capacity integer not null,
  gender_condition text not null,
  level_note text,
  age_note text,
  description text not null,
  -- The status that users see adds the clock, the counts and `hidden` to this.
  state text not null default 'open' check (state in ('open', 'cancelled', 'finished')),
  cancel_reason text,
  hidden boolean not null default false,
  reminded boolean not null default false,
  joined_count integer not null default 0 check (joined_count <= capacity),
  waitlist_count integer not null default 0,
  created_at timestamptz(3) not null
);
create index events_host on events (host_id, starts_at);
create index events_host_team on events (host_team_id) where host_team_id is not null;
create index events_to_finish on events (ends_at) where state = 'open' and tournament_id is null;
create index events_to_remind on events (starts_at) where state = 'open' and not reminded;

create table event_photos (
  event_id uuid not null references events on delete cascade,
  image_id uuid not null references images on delete cascade,
  position integer not null,
  primary key (event_id, image_id)
);
create index event_photos_image on event_photos (image_id);

create table entries (
  id uuid primary key default gen_random_uuid(),
  event_id uuid not null references events on delete cascade,
  user_id uuid not null references users on delete cascade,
  status text not null check (status in ('joined', 'waitlisted', 'cancelled', 'removed')),
  -- Orders the waitlist: times tie, and the clocks of two servers differ.
  turn bigint generated always as identity,
  created_at timestamptz(3) not null,
  unique (user_id, event_id)
);
create index entries_queue on entries (event_id, status, turn);
