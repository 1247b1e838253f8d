// What follows when a moderator hides or suspends, and when they undo it.
import type {Changed, Content, Enforcer} from '../features/console/enforcer';
import {mountConsole} from '../features/console/router';
import {suspensionMailJob} from '../features/console/suspensionMail';
import {fillPlaces, notifyHostsOfLeaver} from '../features/events/entries';
import {freeFuturePlaces} from '../features/events/future';
import {lockEvent} from '../features/events/queries';
import {deleteFavouriteAlerts} from '../features/favourites/queries';
import {
  rememberEarlierHidden,
  rememberRejected,
} from '../features/images/nearCopies';
import {deleteFingerprints} from '../features/images/nearCopies.queries';
import {notify, notifyAll} from '../features/notifications/service';
import {
  refreshEveryone,
  refreshHolders,
  refreshViewers,
} from '../features/visibility/changes';
import {selectReaders} from '../features/visibility/changes.queries';
import type {Context} from '../platform/context';
import type {Transaction} from '../platform/database/database';
import type {Platform} from '../platform/platform';
import {accessChanged} from '../platform/realtime/rooms';
import * as queries from './moderation.queries';
import {resetName} from './nameReset';

/** The message doesn't say whether the event or its host was the cause. */
const notifyEntrants = (
  tx: Transaction,
  kind: 'event-hidden' | 'event-restored',
  events: queries.PublishedEvent[],
): Promise<void> =>
  notifyAll(
    tx,
    events.map(({id, tournamentId, title, startsAt, entrantIds}) => ({
      kind,
      subject: {eventId: id, tournamentId: tournamentId ?? undefined},
      words: {title, startsAt},
      userIds: entrantIds,
    })),
  );

const notifyAuthor = (
  tx: Transaction,
  kind: 'content-hidden' | 'content-restored',
  {type, id}: Content,
  {authorId, title, tournamentId}: queries.ChangedContent,
): Promise<void> =>
  notify(tx, authorId ? [authorId] : [], {
    kind,
    subject:
      type === 'event'
        ? {eventId: id, tournamentId: tournamentId ?? undefined}
        : {},
    words: {context: type, title},
  });

/** This closes a tournament's spectator pages too. */
const closeRooms = (
  tx: Transaction,
  events: queries.PublishedEvent[],
): Promise<unknown> =>
  accessChanged.publishAll(
    tx,
    events.flatMap(({id, tournamentId}) => [
      {type: 'event', id},
      ...(tournamentId
        ? [{type: 'tournament', id: tournamentId} as const]
        : []),
    ]),
  );

async function hide(
  context: Context,
  tx: Transaction,
  content: Content,
): Promise<Changed | undefined> {
  const {type, id} = content;
  const events = await queries.lockPublishedEvents(tx, id);
  const changed = await queries.updateHidden(tx, content, true);
  if (!changed) {
    return undefined;
  }
  for (const imageId of await queries.selectImagesIn(tx, content)) {
    await rememberRejected(context, tx, imageId);
  }
  if (!changed.replaced) {
    await notifyAuthor(tx, 'content-hidden', content, changed);
  }
  await closeRooms(tx, events);
  await notifyEntrants(tx, 'event-hidden', events);
  await (type === 'message'
    ? refreshViewers(tx, await selectReaders(tx, id))
    : refreshHolders(tx, id, events.length > 0 ? 'overviews' : 'nothing'));
  if (type === 'event') {
    await deleteFavouriteAlerts(tx, id);
  }
  return changed;
}

/** Takes the id of the content or the user that has come back. */
async function refreshAfterRestore(tx: Transaction, id: string): Promise<void> {
  const events = await queries.lockPublishedEvents(tx, id);
  await notifyEntrants(
    tx,
    'event-restored',
    events.filter(({goingAhead}) => goingAhead),
  );
  await refreshViewers(tx, await selectReaders(tx, id));
}

const restore: Enforcer['restore'] = async (tx, content) => {
  const {type, id} = content;
  const changed = await queries.updateHidden(tx, content, false);
  if (!changed) {
    return undefined;
  }
  await deleteFingerprints(tx, await queries.selectImagesIn(tx, content));
  await notifyAuthor(tx, 'content-restored', content, changed);
  await refreshAfterRestore(tx, id);
  // The waitlist stood still while the event was hidden.
  if (type === 'event' && !changed.tournamentId) {
    await fillPlaces(tx, [await lockEvent(tx, id)]);
  }
  if (type !== 'message') {
    await refreshEveryone(tx, id);
  }
  return {shown: await queries.isShown(tx, content)};
};

const suspend: Enforcer['suspend'] = async (tx, id, rule) => {
  const events = await queries.lockPublishedEvents(tx, id);
  if (!(await queries.updateSuspension(tx, id, rule))) {
    return false;
  }
  await closeRooms(tx, events);
  await notifyEntrants(
    tx,
    'event-hidden',
    events.filter(({goingAhead}) => goingAhead),
  );
  await refreshHolders(tx, id, events.length > 0 ? 'overviews' : 'nothing');
  await accessChanged.publish(tx, {type: 'user', id});
  await notifyHostsOfLeaver(tx, await freeFuturePlaces(tx, id));
  await suspensionMailJob.enqueue(tx, {userId: id, rule});
  return true;
};

const lift: Enforcer['lift'] = async (tx, id) => {
  if (!(await queries.updateSuspension(tx, id, null))) {
    return false;
  }
  await notify(tx, [id], {kind: 'account-restored'});
  await suspensionMailJob.enqueue(tx, {userId: id, rule: null});
  await refreshAfterRestore(tx, id);
  await refreshEveryone(tx, id);
  return true;
};

export function mountModeration(platform: Platform): void {
  mountConsole(platform, {
    hide: (tx, content) => hide(platform.context, tx, content),
    restore,
    resetName,
    suspend,
    lift,
  });
  platform.jobs.everyMinute(() => rememberEarlierHidden(platform.context));
}
