// What moderators decided about a picture counts when it is uploaded again. A
// removal covers near copies too; an approval covers only the very same file.
import {hash} from 'node:crypto';
import sharp from 'sharp';
import phash from 'sharp-phash';
import type {Context} from '../../platform/context';
import type {Transaction} from '../../platform/database/database';
import {readCopy} from './files';
import * as queries from './nearCopies.queries';

/** Of 64. Unrelated pictures differ in about half. */
const NEAR_BITS = 8;

const digestOf = async (context: Context, id: string): Promise<Buffer> =>
  context.vault.digest(
    'image-file',
    hash('sha256', await readCopy(context, id, 'full')),
  );

/** A lost file must not stop a moderator from deciding on its image. */
const unlessLost = <Read>(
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
  const digest = await unlessLost(context, digestOf(context, id));
  if (digest) {
    await queries.insertApprovedFile(tx, digest);
  }
}

/** Keeps the fingerprints of a picture and of its mirror image. */
export async function rememberRejected(
  context: Context,
  tx: Transaction,
  id: string,
): Promise<void> {
  const read = await unlessLost(
    context,
    Promise.all([digestOf(context, id), readCopy(context, id, 'thumbnail')]),
  );
  if (!read) {
    return;
  }
  const [digest, picture] = read;
  const mirrored = await sharp(picture).flop().toBuffer();
  const fingerprints = [await phash(picture), await phash(mirrored)];
  await queries.insertFingerprints(tx, fingerprints, id);
  await queries.deleteApprovedFile(tx, digest);
}

/** Takes up the hidden photos that a migration listed, since SQL can't read their files. */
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

export async function resemblesRejected(
  context: Context,
  id: string,
): Promise<boolean> {
  const fingerprint = await phash(await readCopy(context, id, 'thumbnail'));
  return queries.hasFingerprintNear(context.db, fingerprint, NEAR_BITS);
}
