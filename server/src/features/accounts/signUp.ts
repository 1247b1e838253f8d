import {randomUUID} from 'node:crypto';
import type {accountRoutes, SignedIn} from '@hitoase/contract/accounts';
import type {Input} from '@hitoase/contract/route';
import type {Context} from '../../platform/context';
import type {Origin} from '../../platform/http/api';
import type {Limit} from '../../platform/limiter';
import {Refusal} from '../../platform/refusal';
import {viewerOf} from '../../platform/viewer';
import {grantBadges, grantPioneer} from '../badges/service';
import {startSession} from '../sessions/service';
import {countAttempt} from './attempts';
import {queueCode} from './codes';
import {inviterOf, issueInviteCode} from './inviteCodes';
import {assertHardToGuess} from './passwords';
import {readUser} from './profile';
import {insertUser} from './queries';
import {emailKey, indexEmail, sealEmail, sealGender} from './sealedFields';
import {countLogin} from './streak';

const EMAIL_LIMIT: Limit = {name: 'sign-up', uses: 20, minutes: 60};
const IP_LIMIT: Limit = {name: 'sign-up-ip', uses: 1000, minutes: 60};

export async function signUp(
  context: Context,
  form: Input<typeof accountRoutes.signUp>,
  {language, ip}: Origin,
): Promise<SignedIn> {
  const {db, vault} = context;
  // Checked first, so that a weak password doesn't count against the rate limit.
  assertHardToGuess(form.password);
  await countAttempt(context, {
    ip,
    ipLimit: IP_LIMIT,
    key: emailKey(vault, form.email),
    limits: [EMAIL_LIMIT],
  });
  const id = randomUUID();
  const passwordHash = await context.hashPassword(form.password);
  const tokens = await db.transaction(async tx => {
    const invitedBy = form.inviteCode
      ? await inviterOf(tx, form.inviteCode)
      : null;
    const inserted = await insertUser(tx, {
      id,
      passwordHash,
      language,
      nickname: form.nickname,
      region: form.region,
      emailIndex: indexEmail(vault, form.email),
      sealedEmail: sealEmail(vault, id, form.email),
      sealedGender: sealGender(vault, id, form.gender ?? null),
      inviteCode: await issueInviteCode(tx),
      invitedBy,
    });
    if (!inserted) {
      throw new Refusal('email-taken', {field: 'email'});
    }
    await queueCode(tx, vault, {purpose: 'confirm', email: form.email});
    await countLogin(tx, id);
    await grantBadges(tx, [invitedBy], 'invites');
    await grantPioneer(tx, id);
    return startSession(tx, vault, id);
  });
  return {...tokens, user: await readUser(context, viewerOf(context, id))};
}
