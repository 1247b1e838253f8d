import type {Transaction} from '../../platform/database/database';
import {grantBadges} from '../badges/service';
import {selectEntrantIds} from './entries.queries';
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

/** A new sport or prefecture counts for those who already hold a place. */
export async function grantVarietyBadges(
  tx: Transaction,
  before: LockedEvent,
  {id, sport, region}: LockedEvent,
): Promise<void> {
  if (sport !== before.sport || region !== before.region) {
    const placedIds = await selectEntrantIds(tx, id, ['joined']);
    await grantBadges(tx, placedIds, 'sports-joined', 'regions-joined');
  }
}
