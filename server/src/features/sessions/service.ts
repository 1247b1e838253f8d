import {familyOf, type Tokens} from '@hitoase/contract/accounts';
import {subDays} from 'date-fns/subDays';
import {subMinutes} from 'date-fns/subMinutes';
import type {Context} from '../../platform/context';
import {batched} from '../../platform/database/batched';
import type {Transaction} from '../../platform/database/database';
import {accessChanged} from '../../platform/realtime/rooms';
import {Refusal} from '../../platform/refusal';
import type {Vault} from '../../platform/vault';
import {viewerOf, type Authenticator} from '../../platform/viewer';
import * as queries from './queries';
import {firstTokens, hashToken, hashTokens, nextTokens} from './tokens';

const ACCESS_MINUTES = 15;
const IDLE_DAYS = 30;

export function assertActive({
  status,
  suspendedFor,
}: queries.AccountStatus): void {
  if (status === 'suspended') {
    throw new Refusal('account-suspended', {
      words: {rule: suspendedFor ?? 'unnamed'},
    });
  }
}

export function createAuthenticator(context: Context): Authenticator {
  const {db, vault, clock} = context;
  const findSession = batched(async (hashes: Buffer[]) => {
    const since = subMinutes(clock.now(), ACCESS_MINUTES);
    const found = await queries.selectSessionsByAccess(db, hashes, since);
    return hashes.map(hash =>
      found.find(({accessHash}) => accessHash.equals(hash)),
    );
  });

  return {
    async identify(accessToken) {
      const session = await findSession(hashToken(vault, accessToken));
      if (!session) {
        throw new Refusal('unauthenticated');
      }
      assertActive(session);
      return {...viewerOf(context, session.userId), sessionId: session.id};
    },
    stillValid: sessionIds => queries.selectValidSessionIds(db, sessionIds),
  };
}

export async function startSession(
  tx: Transaction,
  vault: Vault,
  userId: string,
): Promise<Tokens> {
  const tokens = firstTokens(vault);
  await queries.insertSession(tx, userId, hashTokens(vault, tokens));
  return tokens;
}

async function endSession(
  tx: Transaction,
  key: queries.SessionKey,
): Promise<void> {
  const ended = await queries.deleteSession(tx, key);
  if (ended) {
    await accessChanged.publish(tx, {type: 'user', id: ended.userId});
  }
}

export async function endAllSessions(
  tx: Transaction,
  userId: string,
  exceptId?: string,
): Promise<void> {
  await queries.deleteUserSessions(tx, userId, exceptId);
  await accessChanged.publish(tx, {type: 'user', id: userId});
}

export const signOut = (
  {db}: Context,
  key: queries.SessionKey,
): Promise<void> => db.transaction(tx => endSession(tx, key));

export const revoke = (context: Context, refreshToken: string): Promise<void> =>
  signOut(context, {
    familyHash: hashToken(context.vault, familyOf(refreshToken)),
  });

export async function refreshSession(
  {db, vault}: Context,
  refreshToken: string,
): Promise<Tokens> {
  const tokens = nextTokens(vault, refreshToken);
  const hashes = hashTokens(vault, tokens);
  const refreshed = await db.transaction(async tx => {
    const session = await queries.lockSessionByFamily(
      tx,
      hashes.familyHash,
      subDays(tx.now, IDLE_DAYS),
    );
    if (!session) {
      return false;
    }
    assertActive(session);
    const isCurrent = session.refreshHash.equals(
      hashToken(vault, refreshToken),
    );
    const isRepeat = session.refreshHash.equals(hashes.refreshHash);
    if (isCurrent || isRepeat) {
      await queries.updateSessionTokens(tx, hashes);
      return true;
    }
    // Throwing here would roll the sign-out back.
    await endSession(tx, hashes);
    return false;
  });
  if (!refreshed) {
    throw new Refusal('unauthenticated');
  }
  return tokens;
}

export const pruneSessions = ({db, clock}: Context): Promise<number> =>
  queries.deleteIdleSessions(db, subDays(clock.now(), IDLE_DAYS));
