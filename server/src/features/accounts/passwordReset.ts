import type {accountRoutes} from '@hitoase/contract/accounts';
import type {Input} from '@hitoase/contract/route';
import type {Context} from '../../platform/context';
import type {Limit} from '../../platform/limiter';
import {Refusal} from '../../platform/refusal';
import {endAllSessions} from '../sessions/service';
import {countAttempt} from './attempts';
import {checkCode, CODE_LIMIT, queueCode} from './codes';
import {deleteCode, revokeCodes} from './codes.queries';
import {markEmailConfirmed} from './email.queries';
import {assertHardToGuess, hashChangedPassword} from './passwords';
import {selectSecret, updatePassword} from './queries';
import {emailKey} from './sealedFields';
import {GUESS_LIMIT} from './signIn';

const IP_LIMIT: Limit = {...CODE_LIMIT, name: 'reset-ip', uses: 300};

export async function requestReset(
  context: Context,
  email: string,
  ip: string,
): Promise<void> {
  const {db, vault} = context;
  await countAttempt(context, {
    ip,
    ipLimit: IP_LIMIT,
    key: `reset:${emailKey(vault, email)}`,
    limits: [CODE_LIMIT],
  });
  await queueCode(db, vault, {purpose: 'reset', email});
}

export async function confirmReset(
  context: Context,
  {email, code, password}: Input<typeof accountRoutes.confirmReset>,
): Promise<void> {
  const {db, vault, limiter} = context;
  const wrongCode = new Refusal('reset-code-wrong', {field: 'code'});
  // Checked first, so that a weak password doesn't use up one of the code's tries.
  assertHardToGuess(password);
  const stored = await checkCode(context, {purpose: 'reset', email}, code);
  if (!stored) {
    throw wrongCode;
  }
  const {id, passwordHash} = await selectSecret(db, stored.userId);
  const newHash = await hashChangedPassword(context, passwordHash, password);
  await db.transaction(async tx => {
    // The user's row is always locked before their codes, so nothing deadlocks.
    await updatePassword(tx, id, newHash);
    if (!(await deleteCode(tx, stored))) {
      throw wrongCode;
    }
    await revokeCodes(tx, id);
    await markEmailConfirmed(tx, id);
    await endAllSessions(tx, id);
  });
  await limiter.forget(GUESS_LIMIT, emailKey(vault, email));
}
