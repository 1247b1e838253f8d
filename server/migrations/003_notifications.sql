create table notifications (
  id uuid primary key default gen_random_uuid(),
  -- Rows written together are emitted and pushed together.
  batch_id uuid not null,
  user_id uuid not null references users on delete cascade,
  -- Whose doing it is. It is hidden and deleted with them, as its words may name them.
  from_user_id uuid references users on delete cascade,
  kind text not null,
  subject jsonb not null,
  words jsonb not null,
  once_key text,
  read boolean not null default false,
  pushed boolean not null default false,
  created_at timestamptz(3) not null
);
create index notifications_batch on notifications (batch_id);
create index notifications_list on notifications (user_id, created_at, id);
create index notifications_from on notifications (from_user_id) where from_user_id is not null;
create index notifications_age on notifications (created_at);
create unique index notifications_once on notifications (user_id, kind, once_key)
  where once_key is not null;

-- A device belongs to a sign-in, so signing out ends its pushes.
create table devices (
  session_id uuid primary key references sessions on delete cascade,
  token_index bytea not null unique,
  sealed_token bytea not null,
  platform text not null
);
