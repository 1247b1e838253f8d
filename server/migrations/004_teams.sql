create table teams (
  id uuid primary key default gen_random_uuid(),
  -- A deleted team has no owner; its name stays for finished tournaments.
  owner_id uuid references users,
  name text not null,
  sport text not null,
  photo_id uuid references images on delete set null,
  created_at timestamptz(3) not null
);
create index teams_owner on teams (owner_id);
create index teams_photo on teams (photo_id) where photo_id is not null;

create table memberships (
  team_id uuid not null references teams on delete cascade,
  user_id uuid not null references users on delete cascade,
  joined_at timestamptz(3) not null,
  primary key (team_id, user_id)
);
create index memberships_user on memberships (user_id);

create table team_invites (
  team_id uuid not null references teams on delete cascade,
  user_id uuid not null references users on delete cascade,
  created_at timestamptz(3) not null,
  primary key (team_id, user_id)
);
create index team_invites_user on team_invites (user_id, created_at);

create table team_links (
  token_hash bytea primary key,
  team_id uuid not null references teams on delete cascade,
  expires_at timestamptz(3) not null
);
create index team_links_team on team_links (team_id);
create index team_links_expiry on team_links (expires_at);

-- Those whom the owner removed: a link no longer lets them in.
create table team_removals (
  team_id uuid not null references teams on delete cascade,
  user_id uuid not null references users on delete cascade,
  primary key (user_id, team_id)
);
create index team_removals_team on team_removals (team_id);

-- Searches ignore case, width, spaces and the choice of kana.
create function fold_nickname(nickname text) returns text
language sql immutable
return translate(lower(normalize(nickname, nfkc)),
  'ァアィイゥウェエォオカガキギクグケゲコゴサザシジスズセゼソゾタダチヂッツヅテデトドナニヌネノハバパヒビピフブプヘベペホボポマミムメモャヤュユョヨラリルレロヮワヰヱヲンヴヵヶ ',
  'ぁあぃいぅうぇえぉおかがきぎくぐけげこごさざしじすずせぜそぞただちぢっつづてでとどなにぬねのはばぱひびぴふぶぷへべぺほぼぽまみむめもゃやゅゆょよらりるれろゎわゐゑをんゔゕゖ');

-- Every run of up to three characters. pg_trgm finds nothing shorter than
-- three, which many Japanese names are.
create function nickname_pieces(folded text) returns text[]
language sql immutable
return array(select substr(folded, start, size)
  from generate_series(1, length(folded)) start, generate_series(1, 3) size);

alter table users add folded_nickname text collate "C"
  generated always as (fold_nickname(nickname)) stored;
create index users_nickname on users (folded_nickname, region, created_at);
create index users_nickname_pieces on users
  using gin (nickname_pieces(folded_nickname)) with (fastupdate = off);
