import {japanDay} from '@hitoase/contract/japanTime';
import type {Database, Transaction} from '../../platform/database/database';
import {grantBadges} from '../badges/service';
import {notify} from '../notifications/service';
import {countsChanged} from './entries';
import {selectEntrantIds} from './entries.queries';
import {claimDueReminders, claimEnded, type SweptEvent} from './sweeps.queries';

/** Acts on every event that is due, a batch to a transaction. */
async function sweep(
  db: Database,
  claim: (tx: Transaction) => Promise<SweptEvent[]>,
  act: (tx: Transaction, event: SweptEvent) => Promise<unknown>,
): Promise<void> {
  let claimed: number;
  do {
    claimed = await db.transaction(async tx => {
      const events = await claim(tx);
      for (const event of events) {
        await act(tx, event);
      }
      return events.length;
    });
  } while (claimed > 0);
}

export const finishEndedEvents = (db: Database): Promise<void> =>
  sweep(db, claimEnded, async (tx, {id, hostId}) => {
    await grantBadges(tx, [hostId], 'events-hosted');
    await countsChanged.announce(tx, {id});
  });

export const sendReminders = (db: Database): Promise<void> =>
  sweep(db, claimDueReminders, async (tx, {id, hostId, ...words}) =>
    notify(tx, await selectEntrantIds(tx, id, ['joined']), {
      kind: 'event-reminder',
      subject: {eventId: id},
      words,
      fromUserId: hostId,
      // A start that moves within its day reminds nobody twice.
      onceKey: `${id}:${japanDay(words.startsAt)}`,
    }),
  );
