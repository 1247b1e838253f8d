-- The map reads this index alone, so it holds all that the visibility rule needs.
drop index events_by_place;
create index events_by_place on events (lat, lng)
  include (id, host_id, starts_at, ends_at, region, sport, for_teams, hidden,
    members_only, host_team_id)
  where state = 'open';
