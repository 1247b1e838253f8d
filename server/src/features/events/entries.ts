import type {User} from '@hitoase/contract/accounts';
import {
  isGoingAhead,
  type Entrant,
  type Entry,
  type eventRoutes,
} from '@hitoase/contract/events';
import type {hostNotificationKinds} from '@hitoase/contract/notifications';
import type {Input, Page} from '@hitoase/contract/route';
import type {Context} from '../../platform/context';
import {idsOf} from '../../platform/database/ids';
import type {Transaction} from '../../platform/database/database';
import {defineTopic} from '../../platform/realtime/topics';
import {Refusal} from '../../platform/refusal';
import type {Viewer} from '../../platform/viewer';
import {readUser} from '../accounts/profile';
import {notifyGrouped} from '../notifications/grouping';
import {notify, notifyAll} from '../notifications/service';
import {grantPlaceBadges} from './badges';
import * as queries from './entries.queries';
import {changeEvent} from './lock';
import {notifyOncePerSeries} from './notifications';
import {lockEvents, selectEvent, type LockedEvent} from './queries';
import * as rules from './rules';
import {lockSeriesNotification} from './series.queries';

const ENTRANTS_PER_PAGE = 100;

export const countsChanged = defineTopic('event-counts');

/**
 * Fills free places from the waitlist unless the event has started, then pushes
 * the new counts.
 */
export async function fillPlaces(
  tx: Transaction,
  events: LockedEvent[],
  joinerIds: string[] = [],
): Promise<void> {
  const ahead = events.filter(
    event => isGoingAhead(event) && !rules.hasStarted(event.startsAt, tx.now),
  );
  const promotedIn = await queries.promoteWaiting(tx, idsOf(ahead));
  await grantPlaceBadges(tx, ahead, id => [...joinerIds, ...promotedIn(id)]);
  await notifyAll(
    tx,
    ahead.map(({id, title, startsAt, seriesId, hostId}) => ({
      kind: 'waitlist-promoted',
      subject: {eventId: id},
      words: {title, ...(seriesId && {context: 'week', startsAt})},
      fromUserId: hostId,
      userIds: promotedIn(id),
    })),
  );
  await queries.recountEntries(tx, idsOf(events));
  await countsChanged.publishAll(
    tx,
    events.map(({id}) => ({id})),
  );
}

/** Ends a user's active entries, gives each place to the next, and returns those events. */
export async function releaseEntries(
  tx: Transaction,
  eventIds: string[],
  userId: string,
  status: 'cancelled' | 'removed',
): Promise<LockedEvent[]> {
  const freedIds = await queries.endEntries(tx, eventIds, userId, status);
  if (freedIds.length === 0) {
    return [];
  }
  const freed = await lockEvents(tx, freedIds);
  await fillPlaces(tx, freed);
  return freed;
}

/**
 * For entries that ended without being cancelled. Only a former member is named.
 * A block, a suspension and a deleted account read alike, so none is given away.
 */
export const notifyHostsOfLeaver = (
  tx: Transaction,
  freed: LockedEvent[],
  member?: Pick<User, 'id' | 'nickname'>,
): Promise<void> =>
  notifyOncePerSeries(tx, freed, ({hostId, title, startsAt}) => ({
    kind: 'entrant-cancelled',
    words: {
      context: member ? 'left' : 'gone',
      nickname: member?.nickname,
      title,
      startsAt,
    },
    fromUserId: member?.id,
    userIds: hostId ? [hostId] : [],
  }));

async function notifyHost(
  tx: Transaction,
  {id, seriesId, hostId, title, startsAt}: LockedEvent,
  kind: (typeof hostNotificationKinds)[number],
  entrant: User,
): Promise<void> {
  if (hostId && hostId !== entrant.id) {
    if (seriesId) {
      await lockSeriesNotification(tx, seriesId);
    }
    await notifyGrouped(tx, hostId, {
      kind,
      subject: {eventId: id},
      words: {title, startsAt, nickname: entrant.nickname},
      fromUserId: entrant.id,
      groupKey: seriesId ?? id,
      memberId: entrant.id,
      date: startsAt,
    });
  }
}

export async function joinEvent(
  context: Context,
  viewer: Viewer,
  eventId: string,
): Promise<Entry> {
  const user = await readUser(context, viewer);
  return changeEvent(context, viewer, eventId, async (tx, event) => {
    const entry = await queries.findEntry(tx, eventId, viewer.id);
    if (entry && rules.isActive(entry)) {
      return entry;
    }
    if (entry?.status === 'removed') {
      throw new Refusal('removed-from-event');
    }
    rules.assertEntriesOpen(event, tx.now);
    rules.assertGenderAdmitted(event.genderCondition, user.gender);
    await queries.upsertEntry(tx, eventId, viewer.id);
    await fillPlaces(tx, [event], event.status === 'full' ? [] : [viewer.id]);
    await notifyHost(tx, event, 'entrant-joined', user);
    return queries.selectEntry(tx, eventId, viewer.id);
  });
}

export async function cancelEntry(
  context: Context,
  viewer: Viewer,
  eventId: string,
): Promise<Entry> {
  const user = await readUser(context, viewer);
  return changeEvent(context, viewer, eventId, async (tx, event) => {
    rules.assertEntriesOpen(event, tx.now);
    const freed = await releaseEntries(tx, [eventId], viewer.id, 'cancelled');
    if (freed.length > 0) {
      await notifyHost(tx, event, 'entrant-cancelled', user);
    }
    return queries.selectEntry(tx, eventId, viewer.id);
  });
}

/** A `removed` entrant can't join again, while a `cancelled` one can. */
export const removeEntrant = (
  context: Context,
  viewer: Viewer,
  {id, userId}: Input<typeof eventRoutes.removeEntrant>,
  status: 'removed' | 'cancelled' = 'removed',
): Promise<Entry> =>
  changeEvent(context, viewer, id, async (tx, event) => {
    rules.assertHost(event, viewer.id);
    rules.assertChangeable(event);
    // A host who removed themselves could never join again, so they must cancel instead.
    if (userId === viewer.id) {
      throw new Refusal('forbidden');
    }
    const freed = await releaseEntries(tx, [id], userId, status);
    if (freed.length > 0) {
      await notify(tx, [userId], {
        kind: 'entrant-removed',
        subject: {eventId: id},
        words: {title: event.title, startsAt: event.startsAt, context: status},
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
