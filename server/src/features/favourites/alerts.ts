import type {Context} from '../../platform/context';
import type {Transaction} from '../../platform/database/database';
import {defineJob} from '../../platform/jobs';
import {notify} from '../notifications/service';
import {findOpenEvent, selectMatchingUsers} from './queries';

interface Batch {
  eventId: string;
  afterUserId?: string;
}

const BATCH_SIZE = 1000;

export const alertJob = defineJob<Batch>('alert-favourites');

/** After the commit, tells everyone whose favourite matches a new event. */
export const alertFavourites = (
  tx: Transaction,
  eventId: string,
): Promise<unknown> => alertJob.enqueue(tx, {eventId});

/** Each batch queues the next, so that other jobs get their turn in between. */
export const alertBatch = (
  {db}: Context,
  {eventId, afterUserId}: Batch,
): Promise<void> =>
  db.transaction(async tx => {
    const event = await findOpenEvent(tx, eventId);
    if (!event) {
      return;
    }
    const {hostId, tournamentId, title, startsAt} = event;
    const users = await selectMatchingUsers(tx, event, afterUserId, BATCH_SIZE);
    await notify(tx, users, {
      kind: 'favourite-match',
      subject: {eventId, tournamentId: tournamentId ?? undefined},
      words: {title, startsAt},
      fromUserId: hostId,
      onceKey: eventId,
    });
    if (users.length === BATCH_SIZE) {
      await alertJob.enqueue(tx, {eventId, afterUserId: users.at(-1)});
    }
  });
