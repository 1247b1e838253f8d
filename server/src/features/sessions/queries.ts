import type {User} from '@hitoase/contract/accounts';
import type {CommunityRule} from '@hitoase/contract/reports';
import sql from 'sql-template-tag';
import type {Queryable, Transaction} from '../../platform/database/database';

export interface TokenHashes {
  familyHash: Buffer;
  accessHash: Buffer;
  refreshHash: Buffer;
}

export interface AccountStatus {
  status: User['status'];
  suspendedFor: CommunityRule | null;
}

export interface Session extends AccountStatus {
  id: string;
  userId: string;
}

export const insertSession = (
  tx: Transaction,
  userId: string,
  {familyHash, accessHash, refreshHash}: TokenHashes,
): Promise<number> =>
  tx.run(sql`
    insert into sessions
      (user_id, family_hash, access_hash, refresh_hash, refreshed_at)
    values (${userId}, ${familyHash}, ${accessHash}, ${refreshHash}, ${tx.now})`);

export const selectSessionsByAccess = (
  db: Queryable,
  accessHashes: readonly Buffer[],
  refreshedAfter: Date,
): Promise<Array<Session & {accessHash: Buffer}>> =>
  db.all(sql`
    select s.id, s.user_id, s.access_hash, u.status, u.suspended_for
    from sessions s join users u on u.id = s.user_id
    where s.access_hash = any(${accessHashes})
      and s.refreshed_at > ${refreshedAfter}`);

export const lockSessionByFamily = (
  tx: Transaction,
  familyHash: Buffer,
  refreshedAfter: Date,
): Promise<(Session & {refreshHash: Buffer}) | undefined> =>
  tx.first(sql`
    select s.id, s.user_id, s.refresh_hash, u.status, u.suspended_for
    from sessions s join users u on u.id = s.user_id
    where s.family_hash = ${familyHash} and s.refreshed_at > ${refreshedAfter}
    for update of s`);

export const updateSessionTokens = (
  tx: Transaction,
  {familyHash, accessHash, refreshHash}: TokenHashes,
): Promise<number> =>
  tx.run(sql`
    update sessions
    set access_hash = ${accessHash}, refresh_hash = ${refreshHash},
      refreshed_at = ${tx.now}
    where family_hash = ${familyHash}`);

export const selectValidSessionIds = (
  db: Queryable,
  ids: string[],
): Promise<string[]> =>
  db.column(sql`
    select s.id from sessions s join users u on u.id = s.user_id
    where s.id = any(${ids}) and u.status = 'active'`);

export type SessionKey = {sessionId: string} | {familyHash: Buffer};

export const deleteSession = (
  tx: Transaction,
  key: SessionKey,
): Promise<{userId: string} | undefined> =>
  tx.first(sql`
    delete from sessions
    where ${'sessionId' in key ? sql`id = ${key.sessionId}` : sql`family_hash = ${key.familyHash}`}
    returning user_id`);

export const deleteUserSessions = (
  tx: Transaction,
  userId: string,
  exceptId?: string,
): Promise<number> =>
  tx.run(sql`
    delete from sessions
    where user_id = ${userId} and id is distinct from ${exceptId}`);

export const deleteIdleSessions = (
  db: Queryable,
  refreshedBefore: Date,
): Promise<number> =>
  db.run(sql`delete from sessions where refreshed_at <= ${refreshedBefore}`);
