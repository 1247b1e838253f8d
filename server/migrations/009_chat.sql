-- A team's chat, or the one chat of two people.
create table conversations (
  id uuid primary key default gen_random_uuid(),
  team_id uuid unique references teams on delete cascade,
  first_user_id uuid references users on delete cascade,
  second_user_id uuid references users on delete cascade,
  last_seq integer not null default 0,
  unique (first_user_id, second_user_id),
  check (first_user_id < second_user_id),
  check (num_nonnulls(team_id, first_user_id) = 1)
);
create index conversations_second_user on conversations (second_user_id);

create table conversation_members (
  conversation_id uuid not null references conversations on delete cascade,
  user_id uuid not null references users on delete cascade,
  muted boolean not null default false,
  -- Only later messages are emitted and pushed to this member.
  joined_seq integer not null default 0,
  read_seq integer not null default 0,
  -- Null keeps a direct chat out of the other's Inbox until it holds a message.
  opened_at timestamptz(3),
  primary key (conversation_id, user_id)
);
create index conversation_members_user on conversation_members (user_id);

create table messages (
  id uuid primary key,
  conversation_id uuid not null references conversations on delete cascade,
  -- Null while its image is being checked.
  seq integer,
  -- An erased message keeps its row, so that apps learn to drop their copy.
  sender_id uuid references users on delete set null,
  client_id uuid not null,
  sealed_text bytea,
  image_id uuid references images on delete set null,
  hidden boolean not null default false,
  created_at timestamptz(3) not null,
  unique (conversation_id, seq),
  unique (sender_id, client_id, conversation_id)
);
create index messages_image on messages (image_id) where image_id is not null;
