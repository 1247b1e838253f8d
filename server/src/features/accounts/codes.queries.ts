import type {CodePurpose} from '@hitoase/contract/accounts';
import sql from 'sql-template-tag';
import type {Queryable, Transaction} from '../../platform/database/database';
import type {Account} from './queries';

export interface StoredCode {
  userId: string;
  codeHash: Buffer;
  tries: number;
}

/**
 * Stores a code for the account at this address, if there is one. The lock waits
 * for a change of address that is under way.
 */
export const replaceCode = (
  db: Queryable,
  emailIndex: Buffer,
  code: {purpose: CodePurpose; hash: Buffer; expiresAt: Date},
): Promise<Pick<Account, 'language'> | undefined> =>
  db.first(sql`
    with account as (
      select id, language from users where email_index = ${emailIndex}
      for key share
    ), replaced as (
      insert into mailed_codes (user_id, purpose, code_hash, expires_at)
      select id, ${code.purpose}, ${code.hash}, ${code.expiresAt} from account
      on conflict (user_id, purpose) do update
      set code_hash = excluded.code_hash, expires_at = excluded.expires_at,
        tries = 0
    )
    select language from account`);

export const countTry = (
  db: Queryable,
  emailIndex: Buffer,
  purpose: CodePurpose,
  now: Date,
): Promise<StoredCode | undefined> =>
  db.first(sql`
    update mailed_codes set tries = tries + 1
    where user_id = (select id from users where email_index = ${emailIndex})
      and purpose = ${purpose} and expires_at > ${now}
    returning user_id, code_hash, tries`);

export const deleteCode = (
  tx: Transaction,
  {userId, codeHash}: StoredCode,
): Promise<number> =>
  tx.run(sql`
    delete from mailed_codes
    where user_id = ${userId} and code_hash = ${codeHash}`);

/** Deletes the codes that could hand the account to someone else. */
export const revokeCodes = (tx: Transaction, userId: string): Promise<number> =>
  tx.run(sql`
    delete from mailed_codes
    where user_id = ${userId} and purpose in ('reset', 'change')`);

export const deleteExpiredCodes = (db: Queryable, now: Date): Promise<number> =>
  db.run(sql`delete from mailed_codes where expires_at <= ${now}`);
