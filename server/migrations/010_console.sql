create table moderators (user_id uuid primary key references users on delete cascade);

create table console_sessions (
  token_hash bytea primary key,
  user_id uuid not null references moderators on delete cascade,
  -- Of the password hash at sign-in, so that a new password ends the session.
  password_digest bytea not null,
  expires_at timestamptz(3) not null
);

create table audit_log (
  id uuid primary key default gen_random_uuid(),
  -- Null for the operator's commands, and once the account is deleted.
  moderator_id uuid references users on delete set null,
  -- What was done to what kind of thing, such as image.approve.
  action text not null,
  -- No foreign key: the entry outlives its target.
  target_id uuid not null,
  -- Whose content or account it was.
  user_id uuid references users on delete set null,
  created_at timestamptz(3) not null
);
create index audit_log_list on audit_log (created_at, id);
create index audit_log_moderator on audit_log (moderator_id);
create index audit_log_user on audit_log (user_id);
