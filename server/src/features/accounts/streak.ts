import {japanDay} from '@hitoase/contract/japanTime';
import type {Transaction} from '../../platform/database/database';
import {grantBadges} from '../badges/service';
import {updateStreak} from './queries';

/** Signing up, signing in and opening the app each count as the day's login. */
export async function countLogin(
  tx: Transaction,
  userId: string,
): Promise<void> {
  if (await updateStreak(tx, userId, japanDay(tx.now))) {
    await grantBadges(tx, [userId], 'login-streak');
  }
}
