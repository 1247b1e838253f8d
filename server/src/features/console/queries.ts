import sql from 'sql-template-tag';
import type {Queryable, Transaction} from '../../platform/database/database';
import type {Account} from '../accounts/queries';

export interface Moderator {
  id: string;
  nickname: string;
  /** The moderator's own id, if another moderator exists to decide reports about them. */
  recusedId: string | null;
}

export const ACTIVE_MODERATORS = sql`
  moderators join users u on u.id = user_id and u.status = 'active'`;

export const insertModerator = (tx: Transaction, id: string): Promise<number> =>
  tx.run(sql`insert into moderators values (${id}) on conflict do nothing`);

export const deleteModerator = (tx: Transaction, id: string): Promise<number> =>
  tx.run(sql`delete from moderators where user_id = ${id}`);

/** Inserts nothing unless the account is a moderator's. */
export const insertSession = (
  db: Queryable,
  {id, passwordHash}: Account,
  tokenHash: Buffer,
  expiresAt: Date,
): Promise<number> =>
  db.run(sql`
    insert into console_sessions (token_hash, user_id, password_digest, expires_at)
    select ${tokenHash}, user_id, sha256(${passwordHash}), ${expiresAt}
    from moderators where user_id = ${id}`);

export const findModerator = (
  db: Queryable,
  tokenHash: Buffer,
  now: Date,
): Promise<Moderator | undefined> =>
  db.first(sql`
    select u.id, u.nickname,
      (select s.user_id from ${ACTIVE_MODERATORS}
        where u.id <> s.user_id limit 1) as recused_id
    from console_sessions s join users u on u.id = s.user_id
    where s.token_hash = ${tokenHash} and s.expires_at > ${now}
      and s.password_digest = sha256(u.password_hash::bytea)
      and u.status = 'active'`);

export const deleteSession = (
  db: Queryable,
  tokenHash: Buffer,
): Promise<number> =>
  db.run(sql`delete from console_sessions where token_hash = ${tokenHash}`);

export const deleteExpiredSessions = (
  db: Queryable,
  now: Date,
): Promise<number> =>
  db.run(sql`delete from console_sessions where expires_at <= ${now}`);
