import type {Person} from '@hitoase/contract/people';
import type {Context} from '../../platform/context';
import type {Transaction} from '../../platform/database/database';
import {accessChanged} from '../../platform/realtime/rooms';
import {Refusal} from '../../platform/refusal';
import type {Viewer} from '../../platform/viewer';
import {deleteFavouriteAlerts} from '../favourites/queries';
import {refreshHolders} from '../visibility/changes';
import {selectEvent, type LockedEvent} from './queries';
import {assertHost} from './rules';
import {hasOutsiders, selectMissingMembers} from './teams.queries';

/** For an edit that makes an event members-only. Refuses if a non-member has entered. */
export async function closeToOutsiders(
  tx: Transaction,
  before: LockedEvent,
  after: LockedEvent,
): Promise<void> {
  const wasClosed =
    before.membersOnly && before.hostTeamId === after.hostTeamId;
  if (!after.membersOnly || wasClosed) {
    return;
  }
  if (await hasOutsiders(tx, after)) {
    throw new Refusal('outsiders-entered', {
      field: 'hostTeamId',
      words: {startsAt: before.startsAt},
    });
  }
  await accessChanged.publish(tx, {type: 'event', id: after.id});
  await refreshHolders(tx, after.id, 'overviews');
  await deleteFavouriteAlerts(tx, after.id);
}

export async function listMissingMembers(
  {db, clock}: Context,
  viewer: Viewer,
  id: string,
): Promise<Person[]> {
  const event = await selectEvent(db, viewer, id, clock.now());
  assertHost(event, viewer.id);
  return selectMissingMembers(db, viewer, id, event.hostTeamId);
}
