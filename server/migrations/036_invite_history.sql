-- An invite outlasts a change of owner, so it names who sent it.
alter table team_invites add inviter_id uuid references users on delete set null;
create index team_invites_inviter on team_invites (inviter_id);

update team_invites invite set inviter_id = (
  select n.from_user_id from notifications n
  where n.user_id = invite.user_id and n.kind = 'team-invited'
    and n.subject ->> 'teamId' = invite.team_id::text
  order by n.created_at desc limit 1);

-- How the invite that a notification told of has ended.
alter table notifications add outcome text
  check (outcome in ('accepted', 'declined', 'withdrawn'));

update notifications n set read = true
where n.kind = 'team-invited' and not n.read and not exists (
  select from team_invites invite
  where invite.user_id = n.user_id and invite.team_id::text = n.subject ->> 'teamId');
