import {accountRoutes} from '@hitoase/contract/accounts';
import {subDays} from 'date-fns';
import type {DevServer} from '../server/startDevServer';
import type {People} from './people';

const STREAK_DAYS = 6;

/** Gives Aki a login streak, and marks everyone's seeded badges as already seen. */
export async function seedBadges(
  server: DevServer,
  {aki}: People,
): Promise<void> {
  for (let daysAgo = STREAK_DAYS - 1; daysAgo >= 0; daysAgo--) {
    server.clock.set(subDays(Date.now(), daysAgo));
    await aki.call(accountRoutes.visit, undefined);
  }
  // Finishes last week's events, which earns their hosts' badges.
  await server.sweep();
  await server.pool.query('update user_badges set seen = true');
}
