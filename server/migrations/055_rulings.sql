-- The community rule that a suspended user broke.
alter table users add suspended_for text;
update users u set suspended_for = (
  select case r.reason when 'harassment' then 'respect' when 'privacy' then 'privacy' else 'sport' end
  from reports r join audit_log a on a.id = r.decision_id
  where a.user_id = u.id and a.action = 'user.suspend'
  order by a.created_at desc, r.created_at limit 1)
where status = 'suspended';

alter table reports
  drop constraint reports_target_type_check,
  add check (target_type in ('event', 'message', 'user', 'image', 'team')),
  drop constraint reports_reporter_id_target_id_key;
-- Once a report is decided, the same person can report its target again.
create unique index reports_once_while_open on reports (reporter_id, target_id) where status = 'open';
create index reports_reporter on reports (reporter_id);
create index reports_images on reports using gin (image_ids) with (fastupdate = off);
