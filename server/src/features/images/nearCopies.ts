import sharp from 'sharp';
import phash from 'sharp-phash';
import type {Context} from '../../platform/context';
import type {Transaction} from '../../platform/database/database';
import {readCopy} from './files';
import {hasFingerprintNear, insertFingerprints} from './queries';

/** Of 64. Unrelated pictures differ in about half. */
const NEAR_BITS = 8;

/** Keeps the fingerprints of a picture and of its mirror image. */
export async function rememberRejected(
  context: Context,
  tx: Transaction,
  id: string,
): Promise<void> {
  // A lost file must not stop a moderator from removing its image.
  const picture = await readCopy(context, id, 'thumbnail').catch(
    (err: unknown) => context.log.warn({err}, 'removed image was unreadable'),
  );
  if (!picture) {
    return;
  }
  const mirrored = await sharp(picture).flop().toBuffer();
  await insertFingerprints(tx, [await phash(picture), await phash(mirrored)]);
}

export async function resemblesRejected(
  context: Context,
  id: string,
): Promise<boolean> {
  const fingerprint = await phash(await readCopy(context, id, 'thumbnail'));
  return hasFingerprintNear(context.db, fingerprint, NEAR_BITS);
}
