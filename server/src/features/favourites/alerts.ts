import type {Context} from '../../platform/context';
import type {Transaction} from '../../platform/database/database';
import {defineJob} from '../../platform/jobs';
import type {Quota} from '../../platform/quotas';
import {Refusal} from '../../platform/refusal';
import {notify} from '../notifications/service';
import {findOpenEvent, selectMatchingUsers} from './queries';

interface Batch {
  eventId: string;
  afterUserId?: string;
}

const BATCH_SIZE = 1000;
const ALERT_QUOTA: Quota = {name: 'alerts', unconfirmed: 10, confirmed: 30};

export const alertJob = defineJob<Batch>('alert-favourites');

/** After the commit, tells everyone whose favourite matches a new event. */
export const alertFavourites = (
  tx: Transaction,
  eventId: string,
): Promise<unknown> => alertJob.enqueue(tx, {eventId});

/** Past its host's quota, an event is published without an alert. */
function ignoreSpentQuota(error: unknown): void {
  if (!(error instanceof Refusal && error.code === 'daily-quota')) {
    throw error;
  }
}

/** Each batch queues the next, so that other jobs get their turn in between. */
export const alertBatch = (
  {db, limiter}: Context,
  {eventId, afterUserId}: Batch,
): Promise<void> =>
  db
    .transaction(async tx => {
      const event = await findOpenEvent(tx, eventId);
      if (!event) {
        return;
      }
      const {hostId, tournamentId, title, startsAt} = event;
      const users = await selectMatchingUsers(
        tx,
        event,
        afterUserId,
        BATCH_SIZE,
      );
      if (hostId && users.length > 0 && !afterUserId) {
        await limiter.spendQuota(tx, ALERT_QUOTA, hostId, eventId);
      }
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
    })
    .catch(ignoreSpentQuota);
