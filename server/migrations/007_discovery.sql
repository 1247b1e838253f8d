-- `nights` counts the midnights in Japan that an event runs past, up to two.
-- With fewer than two, its start alone says which days it touches. Each count
-- has its own part of each index, as tournaments do, so that a search hardly
-- reads an event that it leaves out.
alter table events
  add for_teams boolean not null generated always as (tournament_id is not null) stored,
  add nights smallint not null generated always as (least(2,
    (ends_at at time zone interval '9 hours' - interval '1 millisecond')::date
      - (starts_at at time zone interval '9 hours')::date)) stored;

create index events_by_start
  on events (nights, for_teams, starts_at, id, ends_at) where state = 'open';
create index events_by_region
  on events (nights, for_teams, region, starts_at, id, ends_at) where state = 'open';
create index events_by_sport
  on events (nights, for_teams, sport, starts_at, id, ends_at) where state = 'open';
create index events_by_region_and_sport
  on events (nights, for_teams, region, sport, starts_at, id, ends_at) where state = 'open';
-- The map counts every event in view, and reads them from this index alone.
create index events_by_place on events (lat, lng)
  include (id, host_id, starts_at, ends_at, region, sport, for_teams, hidden)
  where state = 'open';

create table favourites (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  region text not null,
  sport text not null,
  gender text not null,
  notify boolean not null,
  turn bigint generated always as identity,
  unique (region, sport, user_id, gender)
);
create index favourites_user on favourites (user_id);
