// Every visitor's cookie holds a random token, from which their forms' CSRF
// token derives. Signing in swaps it for one that names a session.
import {randomBytes, timingSafeEqual} from 'node:crypto';
import {accountRoutes} from '@hitoase/contract/accounts';
import {addHours} from 'date-fns/addHours';
import type {Request, Response} from 'express';
import {z} from 'zod';
import type {Context} from '../../platform/context';
import {Refusal} from '../../platform/refusal';
import {checkCredentials} from '../accounts/signIn';
import {hashToken} from '../sessions/tokens';
import * as queries from './queries';

const SESSION_HOURS = 12;

const signedForm = z.object({csrfToken: z.hash('sha256')});

const tokenOf = ({headers}: Request): string =>
  headers.cookie?.match(/(?:^|; )hitoase_console=([\w-]+)/)?.[1] ?? '';

const csrfDigest = ({vault}: Context, token: string): Buffer =>
  vault.digest('console-csrf', token);

function issueToken({site}: Context, response: Response): string {
  const token = randomBytes(32).toString('base64url');
  response.cookie('hitoase_console', token, {
    path: '/console',
    httpOnly: true,
    sameSite: 'lax',
    secure: site.publicUrl.startsWith('https:'),
  });
  response.locals.consoleToken = token;
  return token;
}

export function csrfTokenFor(context: Context, response: Response): string {
  const token =
    (response.locals.consoleToken as string | undefined) ||
    tokenOf(response.req) ||
    issueToken(context, response);
  return csrfDigest(context, token).toString('hex');
}

export function assertOwnForm(context: Context, request: Request): void {
  const token = tokenOf(request);
  const sent = signedForm.safeParse(request.body).data?.csrfToken;
  if (
    !token ||
    !sent ||
    !timingSafeEqual(Buffer.from(sent, 'hex'), csrfDigest(context, token))
  ) {
    throw new Refusal('form-expired');
  }
}

export const moderatorOf = (
  {db, vault, clock}: Context,
  request: Request,
): Promise<queries.Moderator | undefined> =>
  queries.findModerator(db, hashToken(vault, tokenOf(request)), clock.now());

export async function signIn(
  context: Context,
  request: Request,
  response: Response,
): Promise<void> {
  const {db, vault, clock} = context;
  const {data: typed} = accountRoutes.signIn.input.safeParse(request.body);
  if (!typed) {
    throw new Refusal('wrong-credentials');
  }
  const account = await checkCredentials(context, typed, String(request.ip));
  const tokenHash = hashToken(vault, issueToken(context, response));
  const expiresAt = addHours(clock.now(), SESSION_HOURS);
  if (!(await queries.insertSession(db, account, tokenHash, expiresAt))) {
    throw new Refusal('not-moderator');
  }
}

export const signOut = (
  {db, vault}: Context,
  request: Request,
): Promise<number> =>
  queries.deleteSession(db, hashToken(vault, tokenOf(request)));
