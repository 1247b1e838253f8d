import type {Notice, PushDevice} from '@hitoase/contract/notifications';
import type {Context} from '../../platform/context';
import type {Caller} from '../../platform/viewer';
import {replaceDevice, selectDevices} from './queries';

const tokenOwner = (sessionId: string): string => `devices.token:${sessionId}`;

export const registerDevice = (
  {db, vault}: Context,
  {sessionId}: Caller,
  {token, platform}: PushDevice,
): Promise<void> =>
  db.transaction(tx =>
    replaceDevice(tx, vault.digest('device', token), {
      sessionId,
      platform,
      sealedToken: vault.seal(token, tokenOwner(sessionId)),
    }),
  );

/** Pushes each user's notice to their devices, and gives back who was missed. */
export async function pushToUsers(
  {db, vault, pushSender, log}: Context,
  noticeByUser: Map<string, Notice>,
): Promise<Set<string>> {
  const missed = new Set<string>();
  if (!pushSender) {
    return missed;
  }
  const devices = await selectDevices(db, [...noticeByUser.keys()]);
  await Promise.all(
    devices.map(async ({userId, sessionId, sealedToken, platform}) => {
      try {
        await pushSender.send({
          userId,
          platform,
          token: vault.open(sealedToken, tokenOwner(sessionId)).toString(),
          notice: noticeByUser.get(userId) as Notice,
        });
      } catch (err) {
        log.warn({err}, 'push failed');
        missed.add(userId);
      }
    }),
  );
  return missed;
}
