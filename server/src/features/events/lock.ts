import AsyncLock from 'async-lock';
import type {Context} from '../../platform/context';
import type {Transaction} from '../../platform/database/database';
import {Refusal} from '../../platform/refusal';
import type {Viewer} from '../../platform/viewer';
import {visibleEvent} from '../visibility/queries';
import {lockEvent, type LockedEvent} from './queries';

// Requests for one event queue here, since waiting on its row lock would drain the pool.
const locks = new AsyncLock({maxPending: Infinity});

/** Runs a change under the lock of an event that the viewer can see. */
export const changeEvent = <Result>(
  {db}: Context,
  viewer: Viewer,
  eventId: string,
  change: (tx: Transaction, event: LockedEvent) => Promise<Result>,
): Promise<Result> =>
  locks.acquire(eventId, () =>
    db.transaction(async tx => {
      const event = await lockEvent(tx, eventId);
      if (!(await tx.exists(visibleEvent(viewer.id, eventId)))) {
        throw new Refusal('not-found');
      }
      return change(tx, event);
    }),
  );
