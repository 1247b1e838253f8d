import type {Lookup, Transaction} from '../../platform/database/database';
import {grantBadges} from '../badges/service';
import {selectEntrantIds} from './entries.queries';
import type {LockedEvent} from './queries';

/** `events` must have their counts and statuses from before these users got a place. */
export async function grantPlaceBadges(
  tx: Transaction,
  events: LockedEvent[],
  placedIn: Lookup,
): Promise<void> {
  await grantBadges(
    tx,
    events.flatMap(({id}) => placedIn(id)),
    'events-joined',
    'sports-joined',
    'regions-joined',
  );
  const filled = events.filter(
    ({id, status, joinedCount, capacity}) =>
      status === 'open' && joinedCount + placedIn(id).length >= capacity,
  );
  await grantBadges(
    tx,
    filled.map(({hostId}) => hostId),
    'event-filled',
  );
}

/** A new sport or prefecture counts for those who already hold a place. */
export async function grantVarietyBadges(
  tx: Transaction,
  before: LockedEvent,
  {id, sport, region}: LockedEvent,
): Promise<void> {
  if (sport !== before.sport || region !== before.region) {
    const placedIn = await selectEntrantIds(tx, [id], ['joined']);
    await grantBadges(tx, placedIn(id), 'sports-joined', 'regions-joined');
  }
}
