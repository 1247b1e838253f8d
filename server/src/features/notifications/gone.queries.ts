import sql from 'sql-template-tag';
import {conversationsOf} from '../visibility/chat.queries';
import {seesEvent, seesUser} from '../visibility/queries';

const READER = sql`n.user_id`;

const WHY_TEAM_IS_GONE = sql`
  select case
    when t.owner_id is null then 'team-deleted'
    when exists (select from memberships
      where team_id = t.id and user_id = n.user_id) then null
    when exists (select from team_invites
      where team_id = t.id and user_id = n.user_id
        and ${seesUser(READER, sql`t.owner_id`)}) then null
    when n.outcome = 'declined' then 'invite-declined'
    when n.outcome = 'withdrawn' then 'invite-withdrawn'
    when exists (select from team_removals
      where team_id = t.id and user_id = n.user_id) then 'team-removed'
    when n.kind = 'team-invited' and n.outcome is null then 'invite-closed'
    else 'team-left'
  end
  from teams t where t.id = (n.subject ->> 'teamId')::uuid`;

/** For `notifications n`: its `GoneReason`, or null while its subject opens. */
export const GONE_REASON = sql`case
  when n.subject ? 'conversationId' then case when not exists (
    select from ${conversationsOf(READER)}
    where c.id = (n.subject ->> 'conversationId')::uuid
  ) then 'chat-unavailable' end
  when n.subject ? 'tournamentId' then case when not exists (
    select from events e
    where e.tournament_id = (n.subject ->> 'tournamentId')::uuid and ${seesEvent(READER)}
  ) then 'tournament-unavailable' end
  when n.subject ? 'eventId' then case when not exists (
    select from events e
    where e.id = (n.subject ->> 'eventId')::uuid and ${seesEvent(READER)}
  ) then 'event-unavailable' end
  when n.subject ? 'teamId' then (${WHY_TEAM_IS_GONE})
end`;
