import {randomInt} from 'node:crypto';
import type {accountRoutes} from '@hitoase/contract/accounts';
import type {Input} from '@hitoase/contract/route';
import {addMinutes} from 'date-fns/addMinutes';
import {translator} from '../../../../translations/translator';
import type {Context} from '../../platform/context';
import {defineJob} from '../../platform/jobs';
import type {Limit} from '../../platform/limiter';
import {Refusal} from '../../platform/refusal';
import {endAllSessions} from '../sessions/service';
import {assertHardToGuess, hashNewPassword} from './passwords';
import * as queries from './queries';
import {indexEmail, openEmail} from './sealedFields';
import {GUESS_LIMIT} from './signIn';

const CODE_MINUTES = 10;
const CODE_TRIES = 5;
const MAIL_LIMIT: Limit = {name: 'reset', uses: 5, minutes: 60, shared: true};
const ADDRESS_LIMIT: Limit = {...MAIL_LIMIT, name: 'reset-ip', uses: 300};

export const resetMailJob = defineJob<{emailIndex: string}>('reset-mail');

/** The job looks the address up, so known and unknown ones take equally long. */
export async function requestReset(
  {db, vault, limiter}: Context,
  email: string,
  ip: string,
): Promise<void> {
  const emailIndex = indexEmail(vault, email).toString('hex');
  await limiter.spend(ADDRESS_LIMIT, vault.digest('ip', ip).toString('hex'));
  await limiter.spend(MAIL_LIMIT, emailIndex);
  await resetMailJob.enqueue(db, {emailIndex});
}

export async function mailResetCode(
  {db, vault, clock, mailer}: Context,
  emailIndex: string,
): Promise<void> {
  const account = await queries.findAccount(db, Buffer.from(emailIndex, 'hex'));
  if (!account) {
    return;
  }
  const code = String(randomInt(1e8)).padStart(8, '0');
  await queries.replaceReset(
    db,
    account.id,
    vault.digest('reset-code', code),
    addMinutes(clock.now(), CODE_MINUTES),
  );
  const t = translator.getFixedT(account.language, null, 'resetMail');
  await mailer.send({
    to: openEmail(vault, account.id, account.sealedEmail),
    subject: t('subject'),
    text: t('text', {code, minutes: CODE_MINUTES}),
  });
}

export async function confirmReset(
  {db, vault, clock, limiter}: Context,
  {email, code, password}: Input<typeof accountRoutes.confirmReset>,
): Promise<void> {
  const wrongCode = new Refusal('reset-code-wrong', {field: 'code'});
  const emailIndex = indexEmail(vault, email);
  const codeHash = vault.digest('reset-code', code);
  // First, so that a weak password costs none of the code's tries.
  assertHardToGuess(password);
  const reset = await queries.countResetTry(db, emailIndex, clock.now());
  if (!reset?.codeHash.equals(codeHash) || reset.tries > CODE_TRIES) {
    throw wrongCode;
  }
  const passwordHash = await hashNewPassword(password);
  await db.transaction(async tx => {
    if (!(await queries.deleteReset(tx, reset.userId, codeHash))) {
      throw wrongCode;
    }
    await queries.updatePassword(tx, reset.userId, passwordHash);
    await endAllSessions(tx, reset.userId);
  });
  await limiter.forget(GUESS_LIMIT, emailIndex.toString('hex'));
}
