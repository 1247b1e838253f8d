import sql from 'sql-template-tag';
import type {Transaction} from '../../platform/database/database';

export const markEmailConfirmed = (
  tx: Transaction,
  id: string,
): Promise<number> =>
  tx.run(sql`
    update users set email_confirmed_at = ${tx.now}
    where id = ${id} and email_confirmed_at is null`);

/** Violates the unique index if another account has the address. */
export const saveConfirmedEmail = (
  tx: Transaction,
  id: string,
  sealedEmail: Buffer,
  emailIndex: Buffer,
): Promise<number> =>
  tx.run(sql`
    update users
    set sealed_email = ${sealedEmail}, email_index = ${emailIndex},
      email_confirmed_at = ${tx.now}
    where id = ${id}`);
