-- The last score in play. It holds only while its "version" is the match's.
alter table matches add live jsonb;

alter table match_changes add author_id uuid references users on delete set null;
create index match_changes_author on match_changes (author_id);

alter table tournaments add scorekeeper_token text unique;

create table scorekeepers (
  tournament_id uuid not null references tournaments on delete cascade,
  user_id uuid not null references users on delete cascade,
  created_at timestamptz(3) not null,
  primary key (tournament_id, user_id)
);
create index scorekeepers_user on scorekeepers (user_id);

-- Until now only organisers entered results and times. A withdrawal may have been an owner's.
update match_changes change
set match = change.match::jsonb || '{"live": null}',
  author_id = case when change.kind = 'moved' or change.match ->> 'enteredAt' is not null
    then e.host_id end
from matches m join events e using (tournament_id) where m.id = change.match_id;
