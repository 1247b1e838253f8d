-- What a user has spent of a daily quota. Each subject counts once.
create table quota_uses (
  user_id uuid references users on delete cascade,
  quota text,
  day date,
  subjects text[] not null,
  primary key (user_id, quota, day)
);
create index quota_uses_day on quota_uses (day);
