import {randomUUID} from 'node:crypto';
import type {TimeCursor} from '@hitoase/contract/fields';
import type {Language} from '@hitoase/contract/languages';
import type {Notification} from '@hitoase/contract/notifications';
import type {Page} from '@hitoase/contract/route';
import {subDays} from 'date-fns/subDays';
import type {Context} from '../../platform/context';
import type {Transaction} from '../../platform/database/database';
import {pageByTime} from '../../platform/database/pages';
import {defineJob} from '../../platform/jobs';
import {perform} from '../../platform/queries';
import type {Sockets} from '../../platform/realtime/sockets';
import {defineTopic} from '../../platform/realtime/topics';
import {changesPlans} from './changesPlans';
import {inWords} from './inWords';
import {pushToUsers} from './push';
import * as queries from './queries';

const KEPT_DAYS = 90;

export const batchStored = defineTopic('notifications-stored');
export const pushBatchJob = defineJob<{id: string}>('push-notifications');

/** The one way to tell users: stores it, then emits and pushes after commit. */
export async function notifyAll(
  tx: Transaction,
  notifications: queries.AddressedNotification[],
): Promise<void> {
  const id = randomUUID();
  const batch = notifications
    .filter(({userIds}) => userIds.length > 0)
    .map(item => ({...item, awaitsMail: changesPlans(item)}));
  if (batch.length > 0 && (await queries.insertBatch(tx, id, batch))) {
    await perform(
      tx,
      batchStored.publishing({id}),
      pushBatchJob.enqueuing({id}),
    );
  }
}

export const notify = (
  tx: Transaction,
  userIds: string[],
  notification: queries.NewNotification,
): Promise<void> => notifyAll(tx, [{...notification, userIds}]);

export const readNotification = async (
  {db, vault}: Context,
  userId: string,
  id: string,
  language: Language,
): Promise<Notification> =>
  inWords(vault, await queries.selectNotification(db, userId, id), language);

export async function listNotifications(
  {db, vault}: Context,
  userId: string,
  cursor: TimeCursor,
  language: Language,
): Promise<Page<Notification>> {
  const rows = await queries.selectPage(db, userId, cursor);
  return pageByTime(
    rows.map(row => inWords(vault, row, language)),
    ({createdAt}) => createdAt,
  );
}

export async function emitBatch(
  {db, vault}: Context,
  sockets: Sockets,
  batchId: string,
): Promise<void> {
  for (const row of await queries.selectBatch(db, batchId)) {
    if (sockets.isConnected(row.userId)) {
      const notification = inWords(vault, row, row.language);
      sockets.emitToUsers([row.userId], 'notification:new', notification);
    }
  }
}

export async function pushBatch(
  context: Context,
  batchId: string,
): Promise<void> {
  const batch = await queries.selectBatch(context.db, batchId);
  const waiting = batch.filter(({pushed}) => !pushed);
  const {reached, missed} = await pushToUsers(
    context,
    waiting.map(
      row => [row.userId, inWords(context.vault, row, row.language)] as const,
    ),
  );
  await queries.updatePushed(
    context.db,
    waiting.filter(({userId}) => !missed.has(userId)).map(({id}) => id),
    [...reached],
  );
  if (missed.size > 0) {
    throw new Error(`${missed.size} pushes wait for the next try.`);
  }
}

export const pruneNotifications = ({db, clock}: Context): Promise<number> =>
  queries.deleteOlderThan(db, subDays(clock.now(), KEPT_DAYS));
