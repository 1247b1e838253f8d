// A mailed code proves that someone reads the mail at an address.
import {randomInt} from 'node:crypto';
import {codeMinutes, type CodePurpose} from '@hitoase/contract/accounts';
import {addMinutes} from 'date-fns/addMinutes';
import {translator} from '../../../../translations/translator';
import type {Context} from '../../platform/context';
import type {Queryable} from '../../platform/database/database';
import {defineJob} from '../../platform/jobs';
import type {Limit} from '../../platform/limiter';
import type {Vault} from '../../platform/vault';
import {countTry, replaceCode, type StoredCode} from './codes.queries';
import {indexEmail, openQueuedEmail, sealQueuedEmail} from './sealedFields';

const CODE_TRIES = 5;
/** The attempts span about half an hour. After that nobody is waiting for the mail. */
const MAIL_ATTEMPTS = 8;

export const CODE_LIMIT: Limit = {
  name: 'code',
  uses: 5,
  minutes: 60,
  shared: true,
};

interface CodeRequest {
  purpose: CodePurpose;
  /** The address that the account has now. */
  email: string;
  /** For a change of address: the code is mailed here, and confirms only this address. */
  newEmail?: string;
}

interface CodeMail {
  purpose: CodePurpose;
  sealedEmail: string;
  sealedNewEmail?: string;
}

export const codeMailJob = defineJob<CodeMail>('code-mail');

const hashCode = (
  vault: Vault,
  {purpose, newEmail = ''}: CodeRequest,
  code: string,
): Buffer => vault.digest(`${purpose}-code`, code + newEmail);

/** The job looks the account up, so known and unknown addresses take equally long. */
export const queueCode = (
  db: Queryable,
  vault: Vault,
  {purpose, email, newEmail}: CodeRequest,
): Promise<unknown> =>
  codeMailJob.enqueue(
    db,
    {
      purpose,
      sealedEmail: sealQueuedEmail(vault, email),
      sealedNewEmail: newEmail && sealQueuedEmail(vault, newEmail),
    },
    // Someone is waiting for a code, so it goes before other mail. A rush of
    // sign-ups must not hold up someone who is locked out.
    purpose === 'confirm' ? -1 : -2,
  );

export async function mailCode(
  {db, vault, clock, mailer}: Context,
  {purpose, sealedEmail, sealedNewEmail}: CodeMail,
  attempt: number,
): Promise<void> {
  if (attempt > MAIL_ATTEMPTS) {
    return;
  }
  const email = openQueuedEmail(vault, sealedEmail);
  const newEmail = sealedNewEmail && openQueuedEmail(vault, sealedNewEmail);
  const code = String(randomInt(1e8)).padStart(8, '0');
  const minutes = codeMinutes[purpose];
  const account = await replaceCode(db, indexEmail(vault, email), {
    purpose,
    hash: hashCode(vault, {purpose, email, newEmail}, code),
    expiresAt: addMinutes(clock.now(), minutes),
  });
  if (account) {
    const t = translator.getFixedT(account.language, null, 'codeMail');
    await mailer.send({
      to: newEmail ?? email,
      subject: t(`${purpose}.subject`),
      text: t(`${purpose}.text`, {code, minutes, hours: minutes / 60}),
    });
  }
}

/** Counts a try, and gives the stored code if the typed one is right. */
export async function checkCode(
  {db, vault, clock}: Context,
  request: CodeRequest,
  typed: string,
): Promise<StoredCode | undefined> {
  const emailIndex = indexEmail(vault, request.email);
  const stored = await countTry(db, emailIndex, request.purpose, clock.now());
  const isRight =
    stored?.codeHash.equals(hashCode(vault, request, typed)) &&
    stored.tries <= CODE_TRIES;
  return isRight ? stored : undefined;
}
