import type {Context} from '../../platform/context';
import type {Transaction} from '../../platform/database/database';
import {defineTopic} from '../../platform/realtime/topics';
import * as queries from './queries';

/** Tells all of a user's devices to refetch the notifications. `id` is the user's. */
export const notificationsRead = defineTopic('notifications-read');

export const markRead = (
  {db}: Context,
  userId: string,
  which: {until: string} | {id: string},
): Promise<void> =>
  db.transaction(async tx => {
    const marked =
      'id' in which
        ? await queries.updateOneRead(tx, userId, which.id)
        : await queries.updateRead(tx, userId, which.until);
    if (marked) {
      await notificationsRead.publish(tx, {id: userId});
    }
  });

/** Marks an ended invite's notification as read, and records how the invite ended. */
export async function closeInviteNotifications(
  tx: Transaction,
  teamIds: string[],
  inviteeIds: string[],
  outcome: queries.InviteOutcome,
): Promise<void> {
  const userIds = await queries.updateInviteOutcome(
    tx,
    teamIds,
    inviteeIds,
    outcome,
  );
  await notificationsRead.publishAll(
    tx,
    userIds.map(id => ({id})),
  );
}
