import type {Transaction} from '../../platform/database/database';
import {releaseEntries} from './entries';
import {lockFutureEntered, lockFutureHosted} from './future.queries';
import {lockEvents} from './queries';
import {callOffEvents} from './service';

/**
 * Cancels a user's entries to events that have not started, those of one host
 * or all, and gives each place to the waitlist. The user is told nothing.
 */
export async function freeFuturePlaces(
  tx: Transaction,
  userId: string,
  hostId?: string,
): Promise<void> {
  const ids = await lockFutureEntered(tx, userId, hostId);
  await releaseEntries(tx, ids, userId, 'cancelled');
}

/** The entrants are told, and given no reason. */
export async function callOffFutureEvents(
  tx: Transaction,
  hostId: string,
): Promise<void> {
  const ids = await lockFutureHosted(tx, hostId);
  await callOffEvents(tx, await lockEvents(tx, ids));
}
