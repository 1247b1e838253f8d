import {randomBytes} from 'node:crypto';
import {z} from 'zod';
import type {Context} from '../../platform/context';
import {defineTopic} from '../../platform/realtime/topics';
import {lockAsOrganiser, spectatorBaseUrl} from '../tournaments/service';
import {clearToken, ensureToken, findLinkByToken, type Link} from './queries';

export const linkRevoked = defineTopic('spectator-link-revoked');

const sentToken = z.base64url().catch('');

export const followLink = (
  {db}: Context,
  token: unknown,
): Promise<Link | undefined> => findLinkByToken(db, sentToken.parse(token));

export const openLink = (
  {db, site}: Context,
  userId: string,
  id: string,
): Promise<{url: string}> =>
  db.transaction(async tx => {
    await lockAsOrganiser(tx, userId, id);
    const {token} = await ensureToken(tx, {
      id,
      token: randomBytes(12).toString('base64url'),
    });
    return {url: spectatorBaseUrl(site) + token};
  });

export const revokeLink = (
  {db}: Context,
  userId: string,
  id: string,
): Promise<void> =>
  db.transaction(async tx => {
    await lockAsOrganiser(tx, userId, id);
    await clearToken(tx, id);
    await linkRevoked.announce(tx, {id});
  });
