import type {Transaction} from '../../platform/database/database';
import {grantBadges} from '../badges/service';
import type {LockedEvent} from './queries';

/** The event's counts and status are those from before these users got a place. */
export async function grantPlaceBadges(
  tx: Transaction,
  {hostId, status, joinedCount, capacity}: LockedEvent,
  placedIds: string[],
): Promise<void> {
  await grantBadges(
    tx,
    placedIds,
    'events-joined',
    'sports-joined',
    'regions-joined',
  );
  if (status === 'open' && joinedCount + placedIds.length >= capacity) {
    await grantBadges(tx, [hostId], 'event-filled');
  }
}
