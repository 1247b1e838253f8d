import type {Entry} from '@hitoase/contract/events';
import AsyncLock from 'async-lock';
import type {Context} from '../../platform/context';
import type {Transaction} from '../../platform/database/database';
import {defineTopic} from '../../platform/realtime/topics';
import {Refusal} from '../../platform/refusal';
import type {Viewer} from '../../platform/viewer';
import {readUser} from '../accounts/profile';
import {notify} from '../notifications/service';
import * as queries from './entries.queries';
import {isEventVisible, lockEvent, type LockedEvent} from './queries';
import {assertEntriesOpen, assertGenderAdmitted, isActive} from './rules';

export const countsChanged = defineTopic('event-counts');

// A rush for one event waits here; waiting on its row would drain the pool.
const turns = new AsyncLock({maxPending: Infinity});

/** Fills free places from the waitlist and tells everyone the new counts. */
async function settlePlaces(
  tx: Transaction,
  {id, title}: LockedEvent,
): Promise<void> {
  await notify(tx, await queries.promoteWaiting(tx, id), {
    kind: 'waitlist-promoted',
    subject: {eventId: id},
    words: {title},
  });
  await queries.recountEntries(tx, id);
  await countsChanged.announce(tx, {id});
}

type EntryChange = (
  tx: Transaction,
  event: LockedEvent,
  entry: Entry | undefined,
) => Promise<void>;

/** Runs a change under the event's lock, and gives the entry after it. */
const changeEntry = (
  {db}: Context,
  userId: string,
  eventId: string,
  change: EntryChange,
): Promise<Entry> =>
  turns.acquire(eventId, () =>
    db.transaction(async tx => {
      const event = await lockEvent(tx, eventId);
      if (!(await isEventVisible(tx, userId, eventId))) {
        throw new Refusal('not-found');
      }
      await change(tx, event, await queries.findEntry(tx, eventId, userId));
      const entry = await queries.findEntry(tx, eventId, userId);
      if (!entry) {
        throw new Refusal('not-found');
      }
      return entry;
    }),
  );

export async function joinEvent(
  context: Context,
  viewer: Viewer,
  eventId: string,
): Promise<Entry> {
  const {gender} = await readUser(context, viewer);
  return changeEntry(context, viewer.id, eventId, async (tx, event, entry) => {
    if (entry && isActive(entry)) {
      return;
    }
    assertEntriesOpen(event, tx.now);
    assertGenderAdmitted(event.genderCondition, gender);
    await queries.upsertEntry(tx, eventId, viewer.id);
    await settlePlaces(tx, event);
  });
}

export const cancelEntry = (
  context: Context,
  viewer: Viewer,
  eventId: string,
): Promise<Entry> =>
  changeEntry(context, viewer.id, eventId, async (tx, event, entry) => {
    assertEntriesOpen(event, tx.now);
    if (entry && isActive(entry)) {
      await queries.updateEntryStatus(tx, entry.id, 'cancelled');
      await settlePlaces(tx, event);
    }
  });
