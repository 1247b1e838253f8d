// What moderators decided about a picture counts when it is uploaded again. A
// removal covers near copies too; an approval covers only the very same file.
import {hash} from 'node:crypto';
import sharp from 'sharp';
import phash from 'sharp-phash';
import type {Context} from '../../platform/context';
import type {Transaction} from '../../platform/database/database';
import {readCopy} from './files';
import * as queries from './nearCopies.queries';

const digestOf = async (context: Context, id: string): Promise<Buffer> =>
  context.vault.digest(
    'image-file',
    hash('sha256', await readCopy(context, id, 'full')),
  );

const fingerprintOf = async (context: Context, id: string): Promise<string> =>
  phash(await readCopy(context, id, 'thumbnail'));

/** A lost file must not stop a moderator from deciding on its image. */
const ignoreReadError = <Read>(
  {log}: Context,
  reading: Promise<Read>,
): Promise<Read | void> =>
  reading.catch((err: unknown) =>
    log.warn({err}, 'decided image was unreadable'),
  );

export async function rememberApproved(
  context: Context,
  tx: Transaction,
  id: string,
): Promise<void> {
  const file = await ignoreReadError(
    context,
    Promise.all([digestOf(context, id), fingerprintOf(context, id)]),
  );
  if (file) {
    await queries.insertApprovedFile(tx, ...file);
  }
}

/** Keeps the fingerprints of a picture and of its mirror image, and ends the approval of its copies. */
export async function rememberRejected(
  context: Context,
  tx: Transaction,
  id: string,
): Promise<void> {
  const picture = await ignoreReadError(
    context,
    readCopy(context, id, 'thumbnail'),
  );
  if (!picture) {
    return;
  }
  const mirrored = await sharp(picture).flop().toBuffer();
  const fingerprints = [await phash(picture), await phash(mirrored)];
  await queries.insertFingerprints(tx, fingerprints, id);
  for (const fingerprint of fingerprints) {
    await queries.deleteApprovedNear(tx, fingerprint);
  }
}

/** Fingerprints the hidden photos that a migration listed, since SQL can't read files. */
export const rememberEarlierHidden = (context: Context): Promise<void> =>
  context.db.transaction(async tx => {
    for (const id of await queries.claimUnfingerprinted(tx)) {
      await rememberRejected(context, tx, id);
    }
  });

export const wasApproved = async (
  context: Context,
  id: string,
): Promise<boolean> =>
  queries.hasApprovedFile(context.db, await digestOf(context, id));

export const resemblesRejected = async (
  context: Context,
  id: string,
): Promise<boolean> =>
  queries.hasFingerprintNear(context.db, await fingerprintOf(context, id));
