-- A new avatar or team photo waits here, and replaces the old one only once it is approved.
alter table users add next_avatar_id uuid references images on delete set null;
create index users_next_avatar on users (next_avatar_id) where next_avatar_id is not null;
create trigger release_next_image after delete or update of next_avatar_id on users
  for each row when (old.next_avatar_id is not null) execute function release_image('next_avatar_id');

alter table teams add next_photo_id uuid references images on delete set null;
create index teams_next_photo on teams (next_photo_id) where next_photo_id is not null;
create trigger release_next_image after delete or update of next_photo_id on teams
  for each row when (old.next_photo_id is not null) execute function release_image('next_photo_id');
