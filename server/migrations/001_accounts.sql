-- Columns named sealed_* hold AES-256-GCM ciphertext; *_index and *_hash, an HMAC.
create table users (
  id uuid primary key,
  sealed_email bytea not null,
  email_index bytea not null unique,
  password_hash text not null,
  nickname text not null,
  region text not null,
  sealed_gender bytea,
  language text not null,
  invite_code text not null unique,
  invited_by uuid references users on delete set null,
  status text not null default 'active' check (status in ('active', 'suspended')),
  created_at timestamptz(3) not null
);
create index users_invited_by on users (invited_by) where invited_by is not null;
create index users_suspended on users (id) where status = 'suspended';

create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  family_hash bytea not null unique,
  access_hash bytea not null unique,
  refresh_hash bytea not null,
  refreshed_at timestamptz(3) not null
);
create index sessions_user on sessions (user_id);
create index sessions_refreshed on sessions (refreshed_at);

create table password_resets (
  user_id uuid primary key references users on delete cascade,
  code_hash bytea not null,
  tries integer not null default 0,
  expires_at timestamptz(3) not null
);

create table blocks (
  blocker_id uuid not null references users on delete cascade,
  blocked_id uuid not null references users on delete cascade,
  created_at timestamptz(3) not null,
  primary key (blocker_id, blocked_id),
  check (blocker_id <> blocked_id)
);
create index blocks_blocked on blocks (blocked_id, blocker_id);

-- The shape that rate-limiter-flexible reads and writes.
create table rate_limits (
  key varchar(255) primary key,
  points integer not null default 0,
  expire bigint
);
