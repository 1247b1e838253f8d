import type {EventDetail, EventFields} from '@hitoase/contract/events';
import type {Context} from '../../platform/context';
import type {Transaction} from '../../platform/database/database';
import type {Viewer} from '../../platform/viewer';
import {insertEvent, selectEvent} from './queries';
import {assertFutureStart} from './rules';

export const readEvent = (
  {db, clock}: Context,
  viewer: Viewer,
  id: string,
): Promise<EventDetail> => selectEvent(db, viewer, id, clock.now());

/** Puts an event on the lists, on its own or for a tournament. */
export async function publishEvent(
  tx: Transaction,
  hostId: string,
  event: EventFields & {tournamentId?: string},
): Promise<string> {
  assertFutureStart(event.startsAt, tx.now);
  const {id} = await insertEvent(tx, hostId, event);
  return id;
}

export async function createEvent(
  context: Context,
  viewer: Viewer,
  event: EventFields,
): Promise<EventDetail> {
  const id = await context.db.transaction(tx =>
    publishEvent(tx, viewer.id, event),
  );
  return readEvent(context, viewer, id);
}
