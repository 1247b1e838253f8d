-- Keyed digests of the files that moderators approved. They name no image and no user.
create table approved_files (digest bytea primary key, fingerprint bit(64) not null);

-- Set while restoring this hidden image would clear the picture again.
alter table rejected_fingerprints add hidden_image_id uuid references images on delete set null;
create index rejected_fingerprints_image on rejected_fingerprints (hidden_image_id)
  where hidden_image_id is not null;
