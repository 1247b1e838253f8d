import {randomUUID} from 'node:crypto';
import {
  entrantStatuses,
  type EventDetail,
  type EventFields,
  type eventRoutes,
} from '@hitoase/contract/events';
import type {Input} from '@hitoase/contract/route';
import type {Context} from '../../platform/context';
import {createOrEdit} from '../../platform/createOrEdit';
import {idsOf} from '../../platform/database/ids';
import type {Transaction} from '../../platform/database/database';
import {defineTopic} from '../../platform/realtime/topics';
import {Refusal} from '../../platform/refusal';
import type {Viewer} from '../../platform/viewer';
import {alertFavourites} from '../favourites/alerts';
import {attachImages} from '../images/service';
import type {NewNotification} from '../notifications/queries';
import {ownsTeam} from '../teams/queries';
import {grantVarietyBadges} from './badges';
import {postCards} from './chatCards';
import {countsChanged, fillPlaces} from './entries';
import {selectEntrantIds} from './entries.queries';
import {assertWithinLimits} from './limits';
import {changeEvent} from './lock';
import {closeToOutsiders} from './membersOnly';
import {notifyOncePerSeries} from './notifications';
import * as queries from './queries';
import * as rules from './rules';
import {changesForWeek, LATER_WEEKS_QUOTA, laterWeeksOf} from './series';
import {lockLaterWeeks} from './series.queries';

type EditedEvent = queries.LockedEvent & {changed: string[]};

export const detailsChanged = defineTopic('event-details');

export const readEvent = (
  {db, clock}: Context,
  viewer: Viewer,
  id: string,
): Promise<EventDetail> => queries.selectEvent(db, viewer, id, clock.now());

async function assertOwnsTeam(
  tx: Transaction,
  hostId: string,
  {hostTeamId}: Pick<EventFields, 'hostTeamId'>,
): Promise<void> {
  if (hostTeamId && !(await ownsTeam(tx, hostId, hostTeamId))) {
    throw new Refusal('host-team-not-owned', {field: 'hostTeamId'});
  }
}

export async function setPhotos(
  tx: Transaction,
  hostId: string,
  eventId: string,
  {photoIds}: Pick<EventFields, 'photoIds'>,
): Promise<void> {
  if (photoIds) {
    // The event's current photos may have been uploaded by an earlier host.
    const present = await queries.selectPhotoIds(tx, eventId);
    const added = photoIds.filter(id => !present.includes(id));
    await attachImages(tx, hostId, added);
    await queries.replacePhotos(tx, eventId, photoIds);
  }
}

/** Notifies everyone joined or waiting, except the host, who made the change. */
async function notifyEntrants<Event extends queries.LockedEvent>(
  tx: Transaction,
  events: Event[],
  notificationOf: (event: Event) => NewNotification,
): Promise<void> {
  const entrantsOf = await selectEntrantIds(tx, idsOf(events), entrantStatuses);
  await notifyOncePerSeries(tx, events, event => ({
    ...notificationOf(event),
    userIds: entrantsOf(event.id).filter(userId => userId !== event.hostId),
  }));
}

/** Puts an event on the lists, on its own or for a tournament. */
export async function publishEvent(
  tx: Transaction,
  hostId: string,
  event: queries.NewEvent,
): Promise<string> {
  rules.assertFutureStart(event.startsAt, tx.now);
  assertWithinLimits(
    event.tournamentId ? 'tournament' : 'event',
    event,
    tx.now,
  );
  await assertOwnsTeam(tx, hostId, event);
  const {id} = await queries.insertEvent(tx, hostId, event);
  await setPhotos(tx, hostId, id, event);
  if (!event.firstEventId) {
    await alertFavourites(tx, id);
  }
  return id;
}

/** Gives a new event as many weeks as its form asks for. A retry may ask for fewer. */
async function setLaterWeeks(
  {limiter}: Context,
  tx: Transaction,
  hostId: string,
  id: string,
  {repeatWeeks, ...first}: Input<typeof eventRoutes.create>,
  present: queries.LockedEvent[] = [],
): Promise<void> {
  const weeksInAll = repeatWeeks ?? 1;
  for (const event of laterWeeksOf(id, first, weeksInAll)) {
    if (!present.some(({week}) => week === event.week)) {
      await limiter.spendQuota(tx, LATER_WEEKS_QUOTA, hostId, randomUUID());
      await publishEvent(tx, hostId, event);
    }
  }
  const surplus = present.filter(({week}) => week >= weeksInAll);
  if (surplus.length > 0) {
    await cancelEvents(tx, surplus);
  }
}

/** When a retry becomes an edit, these clear the optional fields that it left out. */
const BLANKS = {
  beginnersWelcome: false,
  levelNote: null,
  ageNote: null,
  hostTeamId: null,
  membersOnly: false,
  photoIds: [],
};

export async function createEvent(
  context: Context,
  viewer: Viewer,
  event: Input<typeof eventRoutes.create>,
): Promise<EventDetail> {
  const eventId = await createOrEdit(context, {
    kind: 'event',
    userId: viewer.id,
    form: event,
    async create(tx, id) {
      await publishEvent(tx, viewer.id, {...event, id});
      await setLaterWeeks(context, tx, viewer.id, id, event);
      if (event.hostTeamId) {
        await postCards(context, tx, [id]);
      }
    },
    async edit(guarded, id) {
      await editEvent(guarded, viewer, {
        ...BLANKS,
        ...event,
        id,
        andLater: true,
      });
      await guarded.db.transaction(async tx => {
        await queries.lockEvent(tx, id);
        const present = await lockLaterWeeks(tx, id);
        await setLaterWeeks(context, tx, viewer.id, id, event, present);
        // A retry may have changed the sport or place, and so match other favourites.
        await alertFavourites(tx, id);
      });
    },
  });
  return readEvent(context, viewer, eventId);
}

async function applyChanges(
  tx: Transaction,
  viewer: Viewer,
  before: queries.LockedEvent,
  changes: Partial<EventFields>,
): Promise<EditedEvent> {
  const {id} = before;
  const after = {...before, ...changes};
  rules.assertHost(before, viewer.id);
  rules.assertChangeable(before);
  rules.assertEditAllowed(before, after, tx.now);
  assertWithinLimits('event', after, tx.now, before);
  await assertOwnsTeam(tx, viewer.id, changes.membersOnly ? after : changes);
  await closeToOutsiders(tx, before, after);
  await queries.updateEvent(tx, after);
  await setPhotos(tx, viewer.id, id, changes);
  await fillPlaces(tx, [after]);
  await grantVarietyBadges(tx, before, after);
  await detailsChanged.publish(tx, {id});
  return {...after, changed: rules.noteworthyChanges(before, after)};
}

function changeNotification(event: EditedEvent): NewNotification {
  const {changed, title, startsAt, endsAt, venueName, feeYen} = event;
  // The weeks of a series share a title, so the date says which one is meant.
  const needsDate = event.seriesId && !changed.includes('time');
  return {
    kind: 'event-changed',
    fromUserId: event.hostId,
    words: {
      context: [...(needsDate ? ['week'] : []), ...changed].join('-'),
      title,
      span: {startsAt, endsAt},
      venueName,
      feeYen,
      sport: event.sport,
      genderCondition: event.genderCondition,
    },
  };
}

export const editEvent = (
  context: Context,
  viewer: Viewer,
  {id, andLater, ...changes}: Input<typeof eventRoutes.edit>,
): Promise<EventDetail> =>
  changeEvent(context, viewer, id, async (tx, before) => {
    const edited = await applyChanges(tx, viewer, before, changes);
    const weeks = [edited];
    for (const later of andLater ? await lockLaterWeeks(tx, id) : []) {
      const itsChanges = changesForWeek(later, edited, changes);
      weeks.push(await applyChanges(tx, viewer, later, itsChanges));
    }
    await notifyEntrants(
      tx,
      weeks.filter(({changed}) => changed.length > 0),
      changeNotification,
    );
    if (edited.hostTeamId !== before.hostTeamId) {
      await postCards(context, tx, [id]);
    }
    return queries.selectEvent(tx, viewer, id, tx.now);
  });

/** Cancels events and tells their entrants, whose entries stay as they were. */
export async function cancelEvents(
  tx: Transaction,
  events: queries.LockedEvent[],
  reason: string | null = null,
): Promise<void> {
  await queries.updateCancelled(tx, idsOf(events), reason);
  await notifyEntrants(tx, events, ({hostId, title, startsAt}) => ({
    kind: 'event-cancelled',
    // Without a reason it has no sender, so it survives the deletion of the
    // host's account.
    fromUserId: reason ? hostId : null,
    words: {title, startsAt, ...(reason && {context: 'reason', reason})},
  }));
  const payloads = events.map(({id}) => ({id}));
  await countsChanged.publishAll(tx, payloads);
  await detailsChanged.publishAll(tx, payloads);
}

export const cancelEvent = (
  context: Context,
  viewer: Viewer,
  {id, reason, andLater}: Input<typeof eventRoutes.cancel>,
): Promise<EventDetail> =>
  changeEvent(context, viewer, id, async (tx, event) => {
    rules.assertHost(event, viewer.id);
    rules.assertChangeable(event);
    const later = andLater ? await lockLaterWeeks(tx, id) : [];
    await cancelEvents(tx, [event, ...later], reason);
    return queries.selectEvent(tx, viewer, id, tx.now);
  });
