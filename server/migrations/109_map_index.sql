-- The map reads this index alone, so it holds every column that the map's query
-- names. Only a search, which starts from the index of the text, reads the table.
drop index events_by_place;
create index events_by_place on events (lat, lng)
  include (id, host_id, starts_at, ends_at, region, sport, is_tournament, hidden,
    members_only, host_team_id, beginners_welcome, match_days)
  where state = 'open';
