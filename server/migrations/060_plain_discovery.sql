-- The map counts the events themselves, so it needs no tallies.
drop function tally_events, take_off_map, add_to_map, map_squares, sport_code cascade;
drop table map_tallies;
drop index events_hidden, events_overrunning, events_by_start, events_by_region,
  events_by_sport, events_by_region_and_sport;

-- Lists read these in order, and stop when the page is full.
create index events_by_start on events (starts_at, id, ends_at) where state = 'open';
create index events_by_region
  on events (region, starts_at, id, ends_at, sport, for_teams) where state = 'open';
create index events_by_sport
  on events (sport, starts_at, id, ends_at, region, for_teams) where state = 'open';
create index events_for_teams
  on events (starts_at, id, ends_at, region, sport) where state = 'open' and for_teams;
