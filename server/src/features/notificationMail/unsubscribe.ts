import {timingSafeEqual} from 'node:crypto';
import type {Context} from '../../platform/context';
import {sendPage} from '../../platform/http/pages';
import type {Platform} from '../../platform/platform';
import {Refusal} from '../../platform/refusal';
import type {Vault} from '../../platform/vault';
import {updateWantsMail} from '../notifications/settings.queries';

const PATH = '/unsubscribe/:userId/:signature';

const sign = (vault: Vault, userId: string): Buffer =>
  vault.digest('unsubscribe', userId);

export const unsubscribeUrl = (
  {site, vault}: Context,
  userId: string,
): string =>
  `${site.publicUrl}/unsubscribe/${userId}/${sign(vault, userId).toString('hex')}`;

function assertSigned(
  vault: Vault,
  {userId, signature}: {userId: string; signature: string},
): void {
  const expected = sign(vault, userId);
  const given = Buffer.from(signature, 'hex');
  if (given.length !== expected.length || !timingSafeEqual(given, expected)) {
    throw new Refusal('not-found');
  }
}

/** As in RFC 8058, only a POST unsubscribes, since mail filters open every link. */
export function serveUnsubscribe({context: {db, vault}, api}: Platform): void {
  api.router.get(PATH, ({params}, response) => {
    assertSigned(vault, params);
    sendPage(response, 'unsubscribe', {step: 'ask'});
  });
  api.router.post(PATH, async ({params}, response) => {
    assertSigned(vault, params);
    await updateWantsMail(db, params.userId, false);
    sendPage(response, 'unsubscribe', {step: 'done'});
  });
}
