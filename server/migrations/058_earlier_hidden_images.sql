-- Photos that were hidden before hiding kept a fingerprint. A sweep reads their files and empties this.
create table unfingerprinted_images (id uuid primary key references images on delete cascade);
insert into unfingerprinted_images
select id from images where status = 'approved' and (hidden or id in (
  select image_id from event_photos join events e on e.id = event_id where e.hidden
  union all select image_id from messages m where m.hidden));
