create table announcements (
  id uuid primary key,
  event_id uuid not null references events on delete cascade,
  author_id uuid not null references users on delete cascade,
  sealed_text bytea not null,
  created_at timestamptz(3) not null
);
create index announcements_list on announcements (event_id, created_at, id);
create index announcements_author on announcements (author_id);
