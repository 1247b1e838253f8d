import type {accountRoutes, User} from '@hitoase/contract/accounts';
import type {Language} from '@hitoase/contract/languages';
import type {Input} from '@hitoase/contract/route';
import type {DatabaseError} from 'pg';
import {translator} from '../../../../translations/translator';
import type {Context} from '../../platform/context';
import {defineJob} from '../../platform/jobs';
import {Refusal} from '../../platform/refusal';
import type {Viewer} from '../../platform/viewer';
import {checkCode, CODE_LIMIT, queueCode} from './codes';
import {deleteCode, revokeCodes} from './codes.queries';
import {saveConfirmedEmail} from './email.queries';
import {confirmPassword} from './ownPassword';
import {readUser} from './profile';
import {findAccount} from './queries';
import {
  emailKey,
  indexEmail,
  openQueuedEmail,
  sealEmail,
  sealQueuedEmail,
} from './sealedFields';

interface OldAddress {
  sealedEmail: string;
  language: Language;
}

export const oldAddressMailJob = defineJob<OldAddress>('old-address-mail');

const emailInUse = (): Refusal => new Refusal('email-in-use', {field: 'email'});

export async function requestEmailCode(
  context: Context,
  viewer: Viewer,
): Promise<void> {
  const {db, vault, limiter} = context;
  const {email, emailConfirmed} = await readUser(context, viewer);
  if (emailConfirmed) {
    throw new Refusal('email-already-confirmed');
  }
  await limiter.spend(CODE_LIMIT, `confirm:${emailKey(vault, email)}`);
  await queueCode(db, vault, {purpose: 'confirm', email});
}

export async function requestEmailChange(
  context: Context,
  viewer: Viewer,
  {email: newEmail, password}: Input<typeof accountRoutes.requestEmailChange>,
): Promise<void> {
  const {db, vault, limiter} = context;
  await confirmPassword(context, viewer.id, password, 'password');
  const {email} = await readUser(context, viewer);
  if (newEmail === email) {
    throw new Refusal('email-unchanged', {field: 'email'});
  }
  // Counted before the look-up, so that nobody can quickly test who has an account.
  await limiter.spend(CODE_LIMIT, `change:${viewer.id}`);
  if (await findAccount(db, indexEmail(vault, newEmail))) {
    throw emailInUse();
  }
  await limiter.spend(CODE_LIMIT, `change:${emailKey(vault, newEmail)}`);
  await queueCode(db, vault, {purpose: 'change', email, newEmail});
}

/** Confirms the account's address, or a new one, which then replaces it. */
export async function confirmEmail(
  context: Context,
  viewer: Viewer,
  {email, code}: Input<typeof accountRoutes.confirmEmail>,
): Promise<User> {
  const {db, vault} = context;
  const user = await readUser(context, viewer);
  const isNew = email !== user.email;
  if (!isNew && user.emailConfirmed) {
    return user;
  }
  const wrongCode = new Refusal('email-code-wrong', {field: 'code'});
  const stored = await checkCode(
    context,
    isNew
      ? {purpose: 'change', email: user.email, newEmail: email}
      : {purpose: 'confirm', email},
    code,
  );
  if (!stored) {
    throw wrongCode;
  }
  await db.transaction(async tx => {
    await saveConfirmedEmail(
      tx,
      user.id,
      sealEmail(vault, user.id, email),
      indexEmail(vault, email),
    ).catch((error: DatabaseError) => {
      throw error.constraint === 'users_email_index_key' ? emailInUse() : error;
    });
    if (!(await deleteCode(tx, stored))) {
      throw wrongCode;
    }
    if (isNew) {
      await revokeCodes(tx, user.id);
    }
    // An unconfirmed address may be a stranger's, so it isn't told of the change.
    if (user.emailConfirmed) {
      await oldAddressMailJob.enqueue(tx, {
        sealedEmail: sealQueuedEmail(vault, user.email),
        language: user.language,
      });
    }
  });
  return {...user, email, emailConfirmed: true};
}

export async function mailOldAddress(
  {vault, mailer, site}: Context,
  {sealedEmail, language}: OldAddress,
): Promise<void> {
  const t = translator.getFixedT(language, null, 'oldAddressMail');
  await mailer.send({
    to: openQueuedEmail(vault, sealedEmail),
    subject: t('subject'),
    text: t('text', {contact: site.contactEmail}),
  });
}
