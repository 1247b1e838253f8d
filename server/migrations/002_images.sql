create table images (
  id uuid primary key,
  -- Without an uploader an image is shown to nobody, and the next sweep deletes it.
  uploader_id uuid references users on delete set null,
  sealed_file_name bytea not null,
  status text not null default 'pending' check (status in ('pending', 'approved', 'rejected')),
  -- Why a moderator has to decide.
  flag text check (flag in ('unsure', 'near-copy', 'scan-failed', 'no-scanner')),
  -- The scanner's verdict, model and scores.
  scan jsonb,
  -- After this moment, it is deleted as soon as nothing shows it.
  kept_until timestamptz(3) not null,
  -- The sweep looks at an image once, and again whenever something lets go of it.
  maybe_unused boolean not null default true,
  created_at timestamptz(3) not null
);
create index images_to_sweep on images (kept_until) where maybe_unused;
create index images_uploader on images (uploader_id);
create index images_flagged on images (created_at, id) where status = 'pending' and flag is not null;
create index images_approved on images (created_at, id) where status = 'approved';

-- Perceptual hashes of what moderators removed. They name no image and no user.
create table rejected_fingerprints (fingerprint bit(64) primary key);

alter table users add avatar_id uuid references images on delete set null;
create index users_avatar on users (avatar_id) where avatar_id is not null;
