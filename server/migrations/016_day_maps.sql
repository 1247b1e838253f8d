-- One day's map counts that day's events, and reads them from this index alone.
drop index events_by_start;
create index events_by_start on events (nights, for_teams, starts_at, id, ends_at)
  include (host_id, lat, lng, region, sport, hidden) where state = 'open';
