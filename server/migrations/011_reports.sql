alter table audit_log
  add sealed_note bytea,
  -- A hiding or suspension that has not been undone.
  add in_force boolean not null default false;
create index audit_log_in_force on audit_log (created_at, id) where in_force;

alter table images
  add hidden boolean not null default false,
  add reminded boolean not null default false;

create table reports (
  id uuid primary key,
  -- A report outlives both accounts, and its target.
  reporter_id uuid references users on delete set null,
  author_id uuid references users on delete set null,
  target_type text not null check (target_type in ('event', 'message', 'user', 'image')),
  target_id uuid not null,
  -- What Hide acts on: the target, or the photo that a reported user had.
  content_id uuid,
  reason text not null,
  -- These three are erased 30 days after the report is resolved.
  sealed_note bytea,
  sealed_evidence bytea,
  -- The evidence's images, which are kept even if nothing shows them any more.
  image_ids uuid[],
  status text not null default 'open' check (status in ('open', 'actioned', 'dismissed')),
  decision_id uuid references audit_log,
  -- The moderators have been mailed that it is due soon.
  reminded boolean not null default false,
  created_at timestamptz(3) not null,
  resolved_at timestamptz(3),
  unique (reporter_id, target_id)
);
create index reports_open on reports (target_id, created_at, id) where status = 'open';
create index reports_author on reports (author_id);
create index reports_decision on reports (decision_id);
create index reports_to_erase on reports (resolved_at) where sealed_evidence is not null;

create index notifications_alerts on notifications (once_key) where kind = 'favourite-match';
