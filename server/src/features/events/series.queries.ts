import {isGoingAhead} from '@hitoase/contract/events';
import sql from 'sql-template-tag';
import type {Transaction} from '../../platform/database/database';
import {LATER_WEEKS, lockEvents, type LockedEvent} from './queries';

export async function lockLaterWeeks(
  tx: Transaction,
  id: string,
): Promise<LockedEvent[]> {
  const ids = await tx.column<string>(sql`
    select later.id from events e, lateral (${LATER_WEEKS}) later where e.id = ${id}`);
  return (await lockEvents(tx, ids)).filter(isGoingAhead);
}

/** The weeks of a series share one notification to the host, so it needs a lock of its own. */
export const lockSeriesNotification = (
  tx: Transaction,
  seriesId: string,
): Promise<number> =>
  tx.run(sql`select pg_advisory_xact_lock(hashtextextended(${seriesId}, 0))`);
