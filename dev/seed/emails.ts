import {accountRoutes} from '@hitoase/contract/accounts';
import {mailedCode} from '../mailedCode';
import type {DevServer} from '../server/startDevServer';
import type {People} from './people';

/** Everyone confirms their address but Yui, whose Profile shows the reminder. */
export async function confirmEmails(
  server: DevServer,
  people: People,
): Promise<void> {
  for (const {email, call} of Object.values(people)) {
    const code = await mailedCode(server, 'confirm', email);
    if (email !== people.yui.email) {
      await call(accountRoutes.confirmEmail, {email, code});
    }
  }
  // Visitors find the mailbox empty.
  server.mails.length = 0;
}
