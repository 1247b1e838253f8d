-- Its argument names the column that holds the image.
create function release_image() returns trigger language plpgsql as $$
begin
  update images set maybe_unused = true where id = (to_jsonb(old) ->> tg_argv[0])::uuid;
  return null;
end $$;

create trigger release_image after delete or update of image_id on event_photos
  for each row when (old.image_id is not null) execute function release_image('image_id');

create trigger release_image after delete or update of photo_id on teams
  for each row when (old.photo_id is not null) execute function release_image('photo_id');

create trigger release_image after delete or update of image_id on messages
  for each row when (old.image_id is not null) execute function release_image('image_id');

create trigger release_image after delete or update of avatar_id on users
  for each row when (old.avatar_id is not null) execute function release_image('avatar_id');
