// What a change to a team does to its members-only events.
import {idsOf} from '../../platform/database/ids';
import type {Transaction} from '../../platform/database/database';
import {notify} from '../notifications/service';
import {releaseEntries} from './entries';
import type {LockedEvent} from './queries';
import {hasStarted} from './rules';
import {cancelEvents, detailsChanged} from './service';
import * as queries from './teams.queries';

const notStarted = (events: LockedEvent[], now: Date): LockedEvent[] =>
  events.filter(({startsAt}) => !hasStarted(startsAt, now));

export async function freeMembersOnlyPlaces(
  tx: Transaction,
  teamId: string,
  userId: string,
): Promise<LockedEvent[]> {
  const events = await queries.lockMembersOnlyEvents(tx, [teamId]);
  return releaseEntries(
    tx,
    idsOf(notStarted(events, tx.now)),
    userId,
    'cancelled',
  );
}

export async function cancelMembersOnlyEvents(
  tx: Transaction,
  teamIds: string[],
): Promise<void> {
  const events = await queries.lockMembersOnlyEvents(tx, teamIds);
  await cancelEvents(tx, notStarted(events, tx.now));
}

/** The new owner hosts them, since the old one may leave and then can't see them. */
export async function handOverMembersOnlyEvents(
  tx: Transaction,
  teamId: string,
): Promise<void> {
  const events = await queries.lockMembersOnlyEvents(tx, [teamId]);
  await queries.updateHostsToOwners(tx, idsOf(events));
  await detailsChanged.publishAll(
    tx,
    events.map(({id}) => ({id})),
  );
  for (const {id, title, startsAt} of notStarted(events, tx.now)) {
    const userIds = await queries.selectEntrantsBlockedWithHost(tx, id);
    for (const userId of userIds) {
      await releaseEntries(tx, [id], userId, 'cancelled');
    }
    await notify(tx, userIds, {
      kind: 'entrant-removed',
      words: {context: 'ended', title, startsAt},
    });
  }
}
