import type {
  PushNotification,
  PushDevice,
} from '@hitoase/contract/notifications';
import type {Context} from '../../platform/context';
import {sealedColumn} from '../../platform/vault';
import type {Caller} from '../../platform/viewer';
import {replaceDevice, selectDevices} from './queries';

const tokenColumn = sealedColumn('devices.token');

export const registerDevice = (
  {db, vault}: Context,
  {sessionId}: Caller,
  {token, platform}: PushDevice,
): Promise<void> =>
  db.transaction(tx =>
    replaceDevice(tx, vault.digest('device', token), {
      sessionId,
      platform,
      sealedToken: tokenColumn.seal(vault, sessionId, token),
    }),
  );

/** Pushes each unmuted notification to its user's devices, and says how it went. */
export async function pushToUsers(
  {db, vault, pushSender, log}: Context,
  notifications: Iterable<
    readonly [userId: string, notification: PushNotification]
  >,
): Promise<{reached: Set<string>; missed: Set<string>}> {
  const reached = new Set<string>();
  const missed = new Set<string>();
  if (!pushSender) {
    return {reached, missed};
  }
  const notificationsOf = new Map<string, PushNotification[]>();
  for (const [userId, notification] of notifications) {
    notificationsOf.set(userId, [
      ...(notificationsOf.get(userId) ?? []),
      notification,
    ]);
  }
  const devices = await selectDevices(db, [...notificationsOf.keys()]);
  await Promise.all(
    devices.map(
      async ({userId, sessionId, sealedToken, platform, mutedKinds}) => {
        const token = tokenColumn.tryOpen(vault, sessionId, sealedToken);
        if (!token) {
          return;
        }
        try {
          for (const notification of notificationsOf.get(userId) ?? []) {
            if (!mutedKinds.includes(notification.kind)) {
              await pushSender.send({
                userId,
                platform,
                token,
                notice: notification,
              });
              reached.add(userId);
            }
          }
        } catch (error) {
          log.warn(`push failed: ${String(error).replaceAll(token, '…')}`);
          missed.add(userId);
        }
      },
    ),
  );
  return {reached, missed};
}
