import type {Transaction} from '../../platform/database/database';
import {releaseEntry} from './entries';
import {lockFutureHosted, lockFuturePlaces} from './future.queries';
import {lockEvent} from './queries';
import {callOffEvent} from './service';

/**
 * Cancels a user's entries to events that have not started, those of one host
 * or all, and gives each place to the waitlist. The user is told nothing.
 */
export async function freeFuturePlaces(
  tx: Transaction,
  userId: string,
  hostId?: string,
): Promise<void> {
  for (const id of await lockFuturePlaces(tx, userId, hostId)) {
    await releaseEntry(tx, await lockEvent(tx, id), userId, 'cancelled');
  }
}

/** The entrants are told, and given no reason. */
export async function callOffFutureEvents(
  tx: Transaction,
  hostId: string,
): Promise<void> {
  for (const id of await lockFutureHosted(tx, hostId)) {
    await callOffEvent(tx, await lockEvent(tx, id));
  }
}
