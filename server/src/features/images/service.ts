import {randomUUID} from 'node:crypto';
import type {ImageCheck} from '@hitoase/contract/images';
import {addHours} from 'date-fns/addHours';
import {addMinutes} from 'date-fns/addMinutes';
import type {Context} from '../../platform/context';
import type {Transaction} from '../../platform/database/database';
import {limitPerKey} from '../../platform/limitPerKey';
import {Refusal} from '../../platform/refusal';
import type {Viewer} from '../../platform/viewer';
import {encodeFull, encodeThumbnail} from './encoding';
import {deleteFilesJob, writeCopy} from './files';
import type {Upload} from './multipart';
import {
  countUnscanned,
  insertImage,
  selectImage,
  updateKeptUntil,
} from './queries';
import {fileNameColumn, scanJob} from './scanning';
import {deleteUnused} from './uses.queries';

// An account never takes every encoder, however many pictures it sends.
const oneEncodingEach = limitPerKey(1);

async function recordUpload(
  {db, vault, clock}: Context,
  viewer: Viewer,
  fileName: string,
): Promise<ImageCheck> {
  const id = randomUUID();
  await insertImage(db, {
    id,
    uploaderId: viewer.id,
    sealedFileName: fileNameColumn.seal(vault, id, fileName),
    keptUntil: addHours(clock.now(), 24),
    createdAt: clock.now(),
  });
  return selectImage(db, viewer, id);
}

export async function storeUpload(
  context: Context,
  viewer: Viewer,
  {bytes, fileName}: Upload,
): Promise<ImageCheck> {
  const full = await oneEncodingEach(viewer.id, () => encodeFull(bytes));
  const [backlog, thumbnail, image] = await Promise.all([
    countUnscanned(context.db, viewer.id),
    encodeThumbnail(full),
    // The row comes first, so that the sweep finds the files of a crashed upload.
    recordUpload(context, viewer, fileName).then(async recorded => {
      await writeCopy(context, recorded.id, 'full', full);
      return recorded;
    }),
  ]);
  await writeCopy(context, image.id, 'thumbnail', thumbnail);
  // Everyone's first waiting picture is scanned before anyone's second.
  await scanJob.enqueue(context.db, {id: image.id}, backlog.count);
  return image;
}

/**
 * Call it before saving a reference to an image. It refuses unless the user
 * uploaded each one, and gives their statuses, which hold until the commit.
 */
export async function attachImages(
  tx: Transaction,
  userId: string,
  imageIds: string[],
): Promise<ImageCheck[]> {
  if (imageIds.length === 0) {
    return [];
  }
  // Keep them a minute, since a sweep that is already running can't see the new
  // reference.
  const keptUntil = addMinutes(tx.now, 1);
  const images = await updateKeptUntil(tx, userId, imageIds, keptUntil);
  if (images.length < new Set(imageIds).size) {
    throw new Refusal('image-unknown');
  }
  return images;
}

export const pruneImages = ({db}: Context): Promise<void> =>
  db.transaction(async tx => {
    const ids = await deleteUnused(tx);
    if (ids.length > 0) {
      await deleteFilesJob.enqueue(tx, {ids});
    }
  });
