import type {EventSummary} from '@hitoase/contract/events';
import type {Language} from '@hitoase/contract/languages';
import sql from 'sql-template-tag';
import {equalsAny} from '../../platform/database/ids';
import type {Transaction} from '../../platform/database/database';

interface Card extends Pick<EventSummary, 'title' | 'startsAt' | 'venueName'> {
  eventId: string;
  conversationId: string;
  senderId: string;
  language: Language;
}

/** For those of the events that lie ahead and that a team's owner hosts in its name. */
export const selectCards = (
  tx: Transaction,
  eventIds: string[],
): Promise<Card[]> =>
  tx.all(sql`
    select e.id as event_id, e.title, e.starts_at, e.venue_name,
      c.id as conversation_id, host.id as sender_id, host.language
    from events e
      join teams t on t.id = e.host_team_id and t.owner_id = e.host_id
      join conversations c on c.team_id = t.id
      join users host on host.id = e.host_id
    where e.id ${equalsAny(eventIds)} and e.state = 'open' and e.starts_at > ${tx.now}
    order by c.id, e.starts_at`);

export const takePendingCards = (
  tx: Transaction,
  startingBy: Date,
): Promise<string[]> =>
  tx.column(sql`
    update events set card_pending = false
    where id = any(array(
      select id from events where card_pending and starts_at <= ${startingBy}
      order by starts_at limit 200 for no key update skip locked))
    returning id`);
