import {blockRoutes} from '@hitoase/contract/blocks';
import {notifyHostsOfLeaver} from '../features/events/entries';
import {freeFuturePlaces} from '../features/events/future';
import {notifyAll} from '../features/notifications/service';
import {deleteScorekeeperOf} from '../features/scorekeepers/queries';
import {dropUndrawnEntries} from '../features/tournaments/departures';
import {refreshViewers} from '../features/visibility/changes';
import type {Transaction} from '../platform/database/database';
import {pageByTime} from '../platform/database/pages';
import type {Limit} from '../platform/limiter';
import type {Platform} from '../platform/platform';
import {Refusal} from '../platform/refusal';
import * as queries from './blocking.queries';

// Limited per pair of users, because each unblock makes the other's app reload
// everything.
const UNBLOCK_LIMIT: Limit = {name: 'unblocks', uses: 20, minutes: 60};

const placeKey = ({eventId, userId}: queries.HeldPlace): string =>
  eventId + userId;

/** Notifies those who lost a place, without naming the host or the cause. */
function notifyOfLostPlaces(
  tx: Transaction,
  before: queries.HeldPlace[],
  after: queries.HeldPlace[],
): Promise<void> {
  const kept = new Set(after.map(placeKey));
  return notifyAll(
    tx,
    before
      .filter(place => !kept.has(placeKey(place)))
      .map(({userId, title, startsAt}) => ({
        kind: 'entrant-removed',
        words: {context: 'ended', title, startsAt},
        userIds: [userId],
      })),
  );
}

async function block(
  tx: Transaction,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  if (blockerId === blockedId) {
    throw new Refusal('block-self');
  }
  const {added} = await queries.insertBlock(tx, blockerId, blockedId);
  if (added) {
    const before = await queries.selectPlaces(tx, blockerId, blockedId);
    for (const [entrantId, hostId] of [
      [blockerId, blockedId],
      [blockedId, blockerId],
    ] as const) {
      await dropUndrawnEntries(tx, entrantId, hostId, {
        notifyOrganiser: hostId === blockedId,
      });
      await deleteScorekeeperOf(tx, entrantId, hostId);
      const freed = await freeFuturePlaces(tx, entrantId, hostId);
      if (hostId === blockedId) {
        await notifyHostsOfLeaver(tx, freed);
      }
    }
    const after = await queries.selectPlaces(tx, blockerId, blockedId);
    await notifyOfLostPlaces(tx, before, after);
    await refreshViewers(tx, [blockerId, blockedId]);
  }
}

export function mountBlocking(platform: Platform): void {
  const {api} = platform;
  const {db, limiter} = platform.context;

  api.serve(blockRoutes.list, async ({viewer, input}) =>
    pageByTime(
      await queries.selectBlocked(db, viewer.id, input.cursor),
      ({blockedAt}) => blockedAt,
    ),
  );
  api.serve(blockRoutes.block, ({viewer, input}) =>
    db.transaction(tx => block(tx, viewer.id, input.userId)),
  );
  api.serve(blockRoutes.unblock, async ({viewer, input: {userId}}) => {
    await limiter.spend(UNBLOCK_LIMIT, `${viewer.id}:${userId}`);
    await db.transaction(async tx => {
      if (await queries.deleteBlock(tx, viewer.id, userId)) {
        await refreshViewers(tx, [viewer.id, userId]);
      }
    });
  });
}
