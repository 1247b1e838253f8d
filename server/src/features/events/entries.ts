import {
  isGoingAhead,
  type Entrant,
  type Entry,
  type eventRoutes,
} from '@hitoase/contract/events';
import type {Input, Page} from '@hitoase/contract/route';
import type {Context} from '../../platform/context';
import type {Transaction} from '../../platform/database/database';
import {defineTopic} from '../../platform/realtime/topics';
import {Refusal} from '../../platform/refusal';
import type {Viewer} from '../../platform/viewer';
import {readUser} from '../accounts/profile';
import {notify} from '../notifications/service';
import {grantPlaceBadges} from './badges';
import * as queries from './entries.queries';
import {changeEvent} from './lock';
import {selectEvent, type LockedEvent} from './queries';
import * as rules from './rules';

const ENTRANTS_PER_PAGE = 100;

export const countsChanged = defineTopic('event-counts');

/** Fills free places from the waitlist, until the start, and tells the counts. */
export async function settlePlaces(
  tx: Transaction,
  event: LockedEvent,
  joinerIds: string[] = [],
): Promise<void> {
  const {id, title, startsAt} = event;
  if (isGoingAhead(event) && !rules.hasStarted(startsAt, tx.now)) {
    const promotedIds = await queries.promoteWaiting(tx, id);
    await grantPlaceBadges(tx, event, [...joinerIds, ...promotedIds]);
    await notify(tx, promotedIds, {
      kind: 'waitlist-promoted',
      subject: {eventId: id},
      words: {title},
      fromUserId: event.hostId,
    });
  }
  await queries.recountEntries(tx, id);
  await countsChanged.announce(tx, {id});
}

/** Ends a user's entry, if it is active, and gives its place to the next. */
export async function releaseEntry(
  tx: Transaction,
  event: LockedEvent,
  userId: string,
  status: 'cancelled' | 'removed',
): Promise<boolean> {
  const released = (await queries.endEntry(tx, event.id, userId, status)) > 0;
  if (released) {
    await settlePlaces(tx, event);
  }
  return released;
}

export async function joinEvent(
  context: Context,
  viewer: Viewer,
  eventId: string,
): Promise<Entry> {
  const {gender} = await readUser(context, viewer);
  return changeEvent(context, viewer, eventId, async (tx, event) => {
    const entry = await queries.findEntry(tx, eventId, viewer.id);
    if (entry && rules.isActive(entry)) {
      return entry;
    }
    if (entry?.status === 'removed') {
      throw new Refusal('removed-from-event');
    }
    rules.assertEntriesOpen(event, tx.now);
    rules.assertGenderAdmitted(event.genderCondition, gender);
    await queries.upsertEntry(tx, eventId, viewer.id);
    await settlePlaces(tx, event, event.status === 'full' ? [] : [viewer.id]);
    return queries.selectEntry(tx, eventId, viewer.id);
  });
}

export const cancelEntry = (
  context: Context,
  viewer: Viewer,
  eventId: string,
): Promise<Entry> =>
  changeEvent(context, viewer, eventId, async (tx, event) => {
    rules.assertEntriesOpen(event, tx.now);
    await releaseEntry(tx, event, viewer.id, 'cancelled');
    return queries.selectEntry(tx, eventId, viewer.id);
  });

export const removeEntrant = (
  context: Context,
  viewer: Viewer,
  {id, userId}: Input<typeof eventRoutes.removeEntrant>,
): Promise<Entry> =>
  changeEvent(context, viewer, id, async (tx, event) => {
    rules.assertHost(event, viewer.id);
    rules.assertChangeable(event);
    // Hosts cancel their own entry, or they could never join again.
    if (userId === viewer.id) {
      throw new Refusal('forbidden');
    }
    if (await releaseEntry(tx, event, userId, 'removed')) {
      await notify(tx, [userId], {
        kind: 'entrant-removed',
        subject: {eventId: id},
        words: {title: event.title},
        fromUserId: event.hostId,
      });
    }
    return queries.selectEntry(tx, id, userId);
  });

/** In order of entry. Only the host sees who is waiting. */
export async function listEntrants(
  {db, clock}: Context,
  viewer: Viewer,
  input: Input<typeof eventRoutes.entrants>,
): Promise<Page<Entrant>> {
  const event = await selectEvent(db, viewer, input.id, clock.now());
  if (input.status === 'waitlisted') {
    rules.assertHost(event, viewer.id);
  }
  const rows = await queries.selectEntrants(
    db,
    viewer,
    input,
    ENTRANTS_PER_PAGE + 1,
  );
  const [next] = rows.splice(ENTRANTS_PER_PAGE);
  return {
    items: rows.map(({entrant}) => entrant),
    nextCursor: next ? String(next.turn) : null,
  };
}
