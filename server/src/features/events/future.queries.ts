import sql, {empty, type Sql} from 'sql-template-tag';
import type {Transaction} from '../../platform/database/database';

/** For `events e`. */
export const isAhead = (now: Date): Sql =>
  sql`e.state = 'open' and e.starts_at > ${now}`;

/** Where the user holds or awaits a place, with one host or with any. */
export async function lockFuturePlaces(
  tx: Transaction,
  userId: string,
  hostId?: string,
): Promise<string[]> {
  const entered = (condition: Sql): Sql => sql`
    select event_id from entries where user_id = ${userId} ${condition}`;
  // Locked before the entries are read, so that a join under way is counted.
  const locked = await tx.column<string>(sql`
    select e.id from events e
    where ${isAhead(tx.now)}
      and ${hostId ? sql`e.host_id = ${hostId}` : sql`e.id in (${entered(empty)})`}
    order by e.id for no key update`);
  return tx.column(
    entered(sql`
      and event_id = any(${locked}) and status in ('joined', 'waitlisted')`),
  );
}

/** A tournament's event follows its tournament, and is left out. */
export const lockFutureHosted = (
  tx: Transaction,
  hostId: string,
): Promise<string[]> =>
  tx.column(sql`
    select e.id from events e
    where e.host_id = ${hostId} and e.tournament_id is null and ${isAhead(tx.now)}
    order by e.id for no key update`);
