import type {accountRoutes, SignedIn} from '@hitoase/contract/accounts';
import type {Input} from '@hitoase/contract/route';
import type {Context} from '../../platform/context';
import type {Limit} from '../../platform/limiter';
import {Refusal} from '../../platform/refusal';
import {viewerOf} from '../../platform/viewer';
import {assertActive, startSession} from '../sessions/service';
import {countAttempt} from './attempts';
import {matchesPassword} from './passwords';
import {readUser} from './profile';
import {findAccount, lockPassword, type Account} from './queries';
import {emailKey, indexEmail} from './sealedFields';
import {countLogin} from './streak';

type Credentials = Input<typeof accountRoutes.signIn>;

export const GUESS_LIMIT: Limit = {
  name: 'sign-in',
  uses: 10,
  minutes: 15,
  shared: true,
};
/**
 * This counts correct passwords too, so that one account can't use up a shared
 * IP's limit.
 */
const ACCOUNT_LIMIT: Limit = {name: 'sign-in-account', uses: 100, minutes: 15};
const IP_LIMIT: Limit = {...GUESS_LIMIT, name: 'sign-in-ip', uses: 1000};

export async function checkCredentials(
  context: Context,
  {email, password}: Credentials,
  ip: string,
): Promise<Account> {
  const {db, vault, limiter} = context;
  const key = emailKey(vault, email);
  await countAttempt(context, {
    ip,
    ipLimit: IP_LIMIT,
    key,
    limits: [GUESS_LIMIT, ACCOUNT_LIMIT],
  });
  const account = await findAccount(db, indexEmail(vault, email));
  if (!(await matchesPassword(account?.passwordHash, password)) || !account) {
    throw new Refusal('wrong-credentials');
  }
  await limiter.forget(GUESS_LIMIT, key);
  assertActive(account);
  return account;
}

export async function signIn(
  context: Context,
  credentials: Credentials,
  ip: string,
): Promise<SignedIn> {
  const account = await checkCredentials(context, credentials, ip);
  const tokens = await context.db.transaction(async tx => {
    if (!(await lockPassword(tx, account))) {
      throw new Refusal('wrong-credentials');
    }
    await countLogin(tx, account.id);
    return startSession(tx, context.vault, account.id);
  });
  const user = await readUser(context, viewerOf(context, account.id));
  return {...tokens, user};
}
