import {id} from '@hitoase/contract/fields';
import {getUnixTime} from 'date-fns/getUnixTime';
import type {Request, Response} from 'express';
import {z} from 'zod';
import type {Platform} from '../../platform/platform';
import {Refusal} from '../../platform/refusal';
import {viewerOf} from '../../platform/viewer';
import {copyAddress, readCopy} from './files';
import {selectSigned} from './queries';

const signedUrl = copyAddress.extend({
  viewer: id,
  expires: z.coerce.number().int(),
  signature: z.hash('sha256'),
});

/** Checks the image's status and the viewer's right anew, also for a 304. */
export async function serveCopy(
  {context, api}: Platform,
  request: Request,
  response: Response,
): Promise<void> {
  const {data: url} = signedUrl.safeParse({
    ...request.query,
    ...request.params,
  });
  if (!url || url.expires <= getUnixTime(context.clock.now())) {
    throw new Refusal('not-found');
  }
  const viewer = viewerOf(context, url.viewer, url.expires);
  const image = await selectSigned(context.db, viewer, url.id, url.signature);

  if (image.status === 'approved') {
    const etag = `"${url.id}.${url.size}"`;
    response.set({
      ETag: etag,
      // iOS keeps no `no-cache` image, so a recycled row's avatar would blink.
      'Cache-Control': 'private, max-age=300',
      // Any origin may load it, since access depends on the signed URL and not on a cookie.
      'Cross-Origin-Resource-Policy': 'cross-origin',
    });
    if (request.headers['if-none-match'] === etag) {
      response.status(304).end();
      return;
    }
  } else if (
    !request.headers.authorization ||
    (await api.identify(request)).id !== viewer.id
  ) {
    throw new Refusal('not-found');
  }
  const bytes = await readCopy(context, url.id, url.size);
  response.type('jpeg').send(bytes);
}
