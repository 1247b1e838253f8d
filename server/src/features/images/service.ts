import {randomUUID} from 'node:crypto';
import type {ImageCheck} from '@hitoase/contract/images';
import {addDays} from 'date-fns/addDays';
import {addMinutes} from 'date-fns/addMinutes';
import type {Context} from '../../platform/context';
import type {Transaction} from '../../platform/database/database';
import {Refusal} from '../../platform/refusal';
import type {Viewer} from '../../platform/viewer';
import {encodeCopies} from './encoding';
import {deleteFilesJob, writeCopies} from './files';
import type {Upload} from './multipart';
import {insertImage, selectImage, updateKeptUntil} from './queries';
import {fileNameOwner, scanJob} from './scanning';
import {deleteUnused} from './uses.queries';

export async function storeUpload(
  context: Context,
  viewer: Viewer,
  {bytes, fileName}: Upload,
): Promise<ImageCheck> {
  const {db, vault, clock} = context;
  const id = randomUUID();
  const copies = await encodeCopies(bytes);
  // The row comes first, so that the sweep finds the files of a crashed upload.
  await insertImage(db, {
    id,
    uploaderId: viewer.id,
    sealedFileName: vault.seal(fileName, fileNameOwner(id)),
    keptUntil: addDays(clock.now(), 1),
    createdAt: clock.now(),
  });
  const [image] = await Promise.all([
    selectImage(db, viewer, id),
    writeCopies(context, id, copies),
  ]);
  await scanJob.enqueue(db, {id});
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
  // A sweep that began before this commit can't see the new reference.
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
