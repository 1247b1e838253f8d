// Each statement claims a batch of events that no other process is working on.
import type {EventSummary} from '@hitoase/contract/events';
import sql, {type Sql} from 'sql-template-tag';
import type {Transaction} from '../../platform/database/database';

export type SweptEvent = Pick<
  EventSummary,
  'id' | 'hostId' | 'title' | 'startsAt' | 'venueName'
>;

const claim = (tx: Transaction, change: Sql, due: Sql): Promise<SweptEvent[]> =>
  tx.all(sql`
    update events set ${change}
    where id = any(array(
      select id from events where state = 'open' and ${due}
      limit 100 for no key update skip locked))
    returning id, host_id, title, starts_at, venue_name`);

export const claimEnded = (tx: Transaction): Promise<SweptEvent[]> =>
  claim(
    tx,
    sql`state = 'finished'`,
    sql`tournament_id is null and ends_at <= ${tx.now} order by ends_at`,
  );

export const claimDueReminders = (tx: Transaction): Promise<SweptEvent[]> =>
  claim(
    tx,
    sql`reminded = true`,
    sql`not reminded and not hidden and starts_at > ${tx.now}
      and starts_at <= ${tx.now}::timestamptz + interval '24 hours'
      order by starts_at`,
  );
