import {randomBytes} from 'node:crypto';
import debounce from 'lodash/debounce';
import noop from 'lodash/noop';
import {z} from 'zod';
import type {Context} from '../../platform/context';
import {defineTopic} from '../../platform/realtime/topics';
import {lockAsOrganiser, spectatorBaseUrl} from '../tournaments/service';
import {clearToken, ensureToken, findLinkByToken, type Link} from './queries';

export const linkSwitched = defineTopic<{
  id: string;
  spectatorUrl: string | null;
}>('spectator-link-switched');

export type FollowLink = (token: unknown) => Promise<Link | undefined>;

const sentToken = z.base64url().max(64).catch('');

/** A batch ends when arrivals pause for `LULL_MS`, or after this long. */
const GATHERING_MS = 50;
const LULL_MS = 4;

/**
 * Visitors who arrive together share one query. It starts after the last of
 * them has asked, so nobody is let in by a link that was already off.
 */
export function createLinkFollower({db}: Context): FollowLink {
  const batches = new Map<
    string,
    {link: ReturnType<FollowLink>; arrive(): void}
  >();

  return sent => {
    const token = sentToken.parse(sent);
    let batch = batches.get(token);
    if (!batch) {
      let arrive = noop;
      const link = new Promise(gathered => {
        arrive = debounce(gathered, LULL_MS, {maxWait: GATHERING_MS});
      }).then(() => {
        batches.delete(token);
        return findLinkByToken(db, token);
      });
      batch = {link, arrive};
      batches.set(token, batch);
    }
    batch.arrive();
    return batch.link;
  };
}

export const openLink = (
  {db, site}: Context,
  userId: string,
  id: string,
): Promise<{url: string}> =>
  db.transaction(async tx => {
    await lockAsOrganiser(tx, userId, id);
    const fresh = randomBytes(12).toString('base64url');
    const {token} = await ensureToken(tx, id, fresh);
    const url = spectatorBaseUrl(site) + token;
    if (token === fresh) {
      await linkSwitched.publish(tx, {id, spectatorUrl: url});
    }
    return {url};
  });

export const revokeLink = (
  {db}: Context,
  userId: string,
  id: string,
): Promise<void> =>
  db.transaction(async tx => {
    await lockAsOrganiser(tx, userId, id);
    if (await clearToken(tx, id)) {
      await linkSwitched.publish(tx, {id, spectatorUrl: null});
    }
  });
