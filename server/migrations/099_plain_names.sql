alter table events rename for_teams to is_tournament;
alter index events_for_teams rename to events_of_tournaments;
alter table badge_types rename measure to metric;
