import type {Transaction} from '../../platform/database/database';
import {releaseEntries} from './entries';
import {lockFutureEntered, lockFutureHosted} from './future.queries';
import {lockEvents, type LockedEvent} from './queries';
import {cancelEvents} from './service';

/**
 * Cancels a user's entries to events that have not started, those of one host
 * or all, and gives each place to the waitlist. The user is told nothing.
 */
export async function freeFuturePlaces(
  tx: Transaction,
  userId: string,
  hostId?: string,
): Promise<LockedEvent[]> {
  const ids = await lockFutureEntered(tx, userId, hostId);
  return releaseEntries(tx, ids, userId, 'cancelled');
}

/** The entrants are told, and given no reason. */
export async function cancelFutureEvents(
  tx: Transaction,
  hostId: string,
): Promise<void> {
  const ids = await lockFutureHosted(tx, hostId);
  await cancelEvents(tx, await lockEvents(tx, ids));
}
