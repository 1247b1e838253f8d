// What follows when a moderator hides or suspends, and when they undo it.
import type {Measure} from '../features/console/audit.queries';
import {mountConsole} from '../features/console/router';
import {settlePlaces} from '../features/events/entries';
import {freeFuturePlaces} from '../features/events/future';
import {lockEvent} from '../features/events/queries';
import {notify, notifyAll} from '../features/notifications/service';
import {
  refreshEveryone,
  refreshHolders,
  refreshViewers,
} from '../features/visibility/changes';
import {selectReaders} from '../features/visibility/changes.queries';
import type {Transaction} from '../platform/database/database';
import type {Platform} from '../platform/platform';
import {accessChanged} from '../platform/realtime/rooms';
import * as queries from './moderation.queries';

/** In words that don't say whether the event or its host was the cause. */
const tellEntrants = (
  tx: Transaction,
  kind: 'event-hidden' | 'event-restored',
  events: queries.PublicEvent[],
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

/** A suspended user learns it from the refusal instead. */
const tellAuthor = (
  tx: Transaction,
  kind: 'content-hidden' | 'content-restored',
  {type, id}: Measure,
  {authorId, title, tournamentId}: queries.Changed,
): Promise<void> =>
  notify(tx, authorId && type !== 'user' ? [authorId] : [], {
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
  events: queries.PublicEvent[],
): Promise<unknown> =>
  accessChanged.announceAll(
    tx,
    events.flatMap(({id, tournamentId}) => [
      {type: 'event', id},
      ...(tournamentId
        ? [{type: 'tournament', id: tournamentId} as const]
        : []),
    ]),
  );

async function impose(tx: Transaction, measure: Measure): Promise<boolean> {
  const {type, id} = measure;
  const events = await queries.lockPublicEvents(tx, id);
  const changed = await queries.updateHidden(tx, measure, true);
  if (!changed) {
    return false;
  }
  await closeRooms(tx, events);
  await tellAuthor(tx, 'content-hidden', measure, changed);
  await tellEntrants(
    tx,
    'event-hidden',
    events.filter(({goingAhead}) => goingAhead || type === 'event'),
  );
  await (type === 'message'
    ? refreshViewers(tx, await selectReaders(tx, id))
    : refreshHolders(tx, id, events.length > 0 ? 'overviews' : 'nothing'));
  if (type === 'event') {
    await queries.deleteFavouriteAlerts(tx, id);
  } else if (type === 'user') {
    await accessChanged.announce(tx, {type, id});
    await freeFuturePlaces(tx, id);
  }
  return true;
}

async function undo(tx: Transaction, measure: Measure): Promise<boolean> {
  const {type, id} = measure;
  const changed = await queries.updateHidden(tx, measure, false);
  if (!changed) {
    return false;
  }
  const events = await queries.lockPublicEvents(tx, id);
  const ahead = events.filter(({goingAhead}) => goingAhead);
  await tellAuthor(tx, 'content-restored', measure, changed);
  await tellEntrants(tx, 'event-restored', ahead);
  // The waitlist stood still while the event was hidden.
  if (type === 'event' && !changed.tournamentId) {
    await settlePlaces(tx, [await lockEvent(tx, id)]);
  }
  // A chat's catch-up brings no earlier message back, so its readers reload.
  await refreshViewers(tx, await selectReaders(tx, id));
  if (type !== 'message') {
    await refreshEveryone(tx, id);
  }
  return true;
}

export const mountModeration = (platform: Platform): void =>
  mountConsole(platform, {impose, undo});
