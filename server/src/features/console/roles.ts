import type {Context} from '../../platform/context';
import {markEmailConfirmed} from '../accounts/email.queries';
import {findAccount} from '../accounts/queries';
import {indexEmail} from '../accounts/sealedFields';
import {insertAuditEntry} from './audit.queries';
import {deleteModerator, insertModerator} from './queries';

export const roleChanges = ['grant', 'revoke'] as const;

export const changeRole = (
  {db, vault}: Pick<Context, 'db' | 'vault'>,
  email: string,
  change: (typeof roleChanges)[number],
): Promise<void> =>
  db.transaction(async tx => {
    const account = await findAccount(tx, indexEmail(vault, email));
    if (!account) {
      throw new Error(`${email} has no account. Sign up in the app first.`);
    }
    // Reminders are mailed to this address, and the operator vouches for it.
    if (change === 'grant') {
      await markEmailConfirmed(tx, account.id);
    }
    const write = change === 'grant' ? insertModerator : deleteModerator;
    if (await write(tx, account.id)) {
      await insertAuditEntry(tx, {
        moderatorId: null,
        action: `role.${change}`,
        targetId: account.id,
        userId: account.id,
      });
    }
  });
