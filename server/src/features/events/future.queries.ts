import sql, {type Sql} from 'sql-template-tag';
import type {Transaction} from '../../platform/database/database';

/** For `events e`. */
export const isAhead = (now: Date): Sql =>
  sql`e.state = 'open' and e.starts_at > ${now}`;

/**
 * Locks the user's future events. With a host, it locks all of that host's future
 * events instead, so that it waits for a join under way.
 */
export const lockFutureEntered = (
  tx: Transaction,
  userId: string,
  hostId?: string,
): Promise<string[]> =>
  tx.column(sql`
    select e.id from events e
    where ${isAhead(tx.now)} and ${
      hostId
        ? sql`e.host_id = ${hostId}`
        : sql`e.id in (select event_id from entries where user_id = ${userId})`
    }
    order by e.id for no key update`);

/** A tournament's event follows its tournament, and is left out. */
export const lockFutureHosted = (
  tx: Transaction,
  hostId: string,
): Promise<string[]> =>
  tx.column(sql`
    select e.id from events e
    where e.host_id = ${hostId} and e.tournament_id is null and ${isAhead(tx.now)}
    order by e.id for no key update`);
