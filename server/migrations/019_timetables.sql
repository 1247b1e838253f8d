alter table tournaments add timetable json;
update tournaments t set timetable = json_build_object(
  'matchMinutes', match_minutes,
  'courts', (select coalesce(max(court), 1) from matches where tournament_id = t.id),
  'breakMinutes', 60, 'referees', false, 'weekly', false)
where match_minutes is not null and draw_revision is not null;

alter table matches add referee_team_id uuid;
update match_changes set match = match::jsonb || '{"refereeTeamId": null}';

-- For a tournament of one round a week, when each day's first match starts,
-- in ISO 8601. It is listed on those days alone.
alter table events add match_days text[];
create index events_weekly on events (ends_at) where state = 'open' and match_days is not null;
