import {japanDay} from '@hitoase/contract/japanTime';
import {idsOf} from '../../platform/database/ids';
import type {Database, Transaction} from '../../platform/database/database';
import {grantBadges} from '../badges/service';
import {notifyAll} from '../notifications/service';
import {countsChanged} from './entries';
import {selectEntrantIds} from './entries.queries';
import {claimDueReminders, claimEnded, type SweptEvent} from './sweeps.queries';

/** Acts on every event that is due, a batch to a transaction. */
async function sweep(
  db: Database,
  claim: (tx: Transaction) => Promise<SweptEvent[]>,
  act: (tx: Transaction, events: SweptEvent[]) => Promise<unknown>,
): Promise<void> {
  let claimed: number;
  do {
    claimed = await db.transaction(async tx => {
      const events = await claim(tx);
      if (events.length > 0) {
        await act(tx, events);
      }
      return events.length;
    });
  } while (claimed > 0);
}

export const finishEndedEvents = (db: Database): Promise<void> =>
  sweep(db, claimEnded, async (tx, events) => {
    await grantBadges(
      tx,
      events.map(({hostId}) => hostId),
      'events-hosted',
    );
    await countsChanged.publishAll(
      tx,
      events.map(({id}) => ({id})),
    );
  });

export const sendReminders = (db: Database): Promise<void> =>
  sweep(db, claimDueReminders, async (tx, events) => {
    const placedIn = await selectEntrantIds(tx, idsOf(events), ['joined']);
    await notifyAll(
      tx,
      events.map(({id, hostId, ...words}) => ({
        kind: 'event-reminder',
        subject: {eventId: id},
        words,
        fromUserId: hostId,
        // Keyed by day, so that moving the start within its day sends no second reminder.
        onceKey: `${id}:${japanDay(words.startsAt)}`,
        userIds: placedIn(id),
      })),
    );
  });
