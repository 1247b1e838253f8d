import type {accountRoutes} from '@hitoase/contract/accounts';
import type {Input} from '@hitoase/contract/route';
import type {Context} from '../../platform/context';
import {Refusal} from '../../platform/refusal';
import type {Caller} from '../../platform/viewer';
import {endAllSessions} from '../sessions/service';
import {revokeCodes} from './codes.queries';
import {hashChangedPassword, matchesPassword} from './passwords';
import * as queries from './queries';
import {GUESS_LIMIT} from './signIn';

/** Checks the password before a sensitive change, in case someone else holds the phone. */
export async function confirmPassword(
  {db, limiter}: Context,
  userId: string,
  password: string,
  field: string,
): Promise<queries.Secret> {
  await limiter.spend(GUESS_LIMIT, userId);
  const secret = await queries.selectSecret(db, userId);
  if (!(await matchesPassword(secret.passwordHash, password))) {
    throw new Refusal('wrong-password', {field});
  }
  await limiter.forget(GUESS_LIMIT, userId);
  return secret;
}

/** Signs every other device out. */
export async function changePassword(
  context: Context,
  {id, sessionId}: Caller,
  {currentPassword, password}: Input<typeof accountRoutes.changePassword>,
): Promise<void> {
  const field = 'currentPassword';
  const secret = await confirmPassword(context, id, currentPassword, field);
  const passwordHash = await hashChangedPassword(
    context,
    secret.passwordHash,
    password,
  );
  await context.db.transaction(async tx => {
    if (!(await queries.lockPassword(tx, secret))) {
      throw new Refusal('wrong-password', {field});
    }
    await queries.updatePassword(tx, id, passwordHash);
    await revokeCodes(tx, id);
    await endAllSessions(tx, id, sessionId);
  });
}
