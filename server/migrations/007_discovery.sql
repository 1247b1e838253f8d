-- An event that ends on the day it starts is found by its start alone. The few
-- that run overnight have their own part of each index, as tournaments do, so
-- that no filter has to read past events that it leaves out.
alter table events
  add for_teams boolean not null generated always as (tournament_id is not null) stored,
  add overnight boolean not null generated always as (
    ends_at at time zone interval '9 hours'
      > (starts_at at time zone interval '9 hours')::date + 1) stored;

create index events_by_start
  on events (overnight, for_teams, starts_at, id, ends_at) where state = 'open';
create index events_by_region
  on events (overnight, for_teams, region, starts_at, id, ends_at) where state = 'open';
create index events_by_sport
  on events (overnight, for_teams, sport, starts_at, id, ends_at) where state = 'open';
create index events_by_region_and_sport
  on events (overnight, for_teams, region, sport, starts_at, id, ends_at) where state = 'open';
create index events_by_place on events (lat, lng) where state = 'open';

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
