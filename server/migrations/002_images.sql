create table images (
  id uuid primary key default gen_random_uuid(),
  uploader_id uuid references users on delete set null,
  status text not null default 'pending' check (status in ('pending', 'approved', 'rejected')),
  created_at timestamptz(3) not null
);

alter table users add avatar_id uuid references images on delete set null;
create index users_avatar on users (avatar_id) where avatar_id is not null;
