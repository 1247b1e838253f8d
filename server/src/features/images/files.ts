import {mkdir, readFile, rm, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {byId} from '@hitoase/contract/fields';
import {imageSides, type ImageSize} from '@hitoase/contract/images';
import {keysOf} from '@hitoase/contract/keysOf';
import {z} from 'zod';
import type {Context} from '../../platform/context';
import {defineJob} from '../../platform/jobs';
import {Refusal} from '../../platform/refusal';

const sizes = keysOf(imageSides);

/** Names one stored file, in the path of a request for it. */
export const copyAddress = byId.extend({size: z.enum(sizes)});

export const deleteFilesJob = defineJob<{ids: string[]}>('delete-image-files');

const folderOf = ({site}: Context, id: string): string =>
  path.join(site.mediaDir, id.slice(0, 2));

const fileOf = (context: Context, id: string, size: ImageSize): string =>
  path.join(folderOf(context, id), `${id}.${size}`);

const ownerOf = (id: string, size: ImageSize): string => `images.${size}:${id}`;

export async function writeCopy(
  context: Context,
  id: string,
  size: ImageSize,
  bytes: Buffer,
): Promise<void> {
  const sealed = context.vault.seal(bytes, ownerOf(id, size));
  try {
    await mkdir(folderOf(context, id), {recursive: true});
    await writeFile(fileOf(context, id, size), sealed, {flush: true});
  } catch (cause) {
    throw new Refusal('storage-unavailable', {cause});
  }
}

/** A missing or damaged file is logged, and is a 404. */
export async function readCopy(
  context: Context,
  id: string,
  size: ImageSize,
): Promise<Buffer> {
  try {
    const sealed = await readFile(fileOf(context, id, size));
    return context.vault.open(sealed, ownerOf(id, size));
  } catch (err) {
    context.log.error({err, record: ownerOf(id, size)}, 'unreadable record');
    throw new Refusal('not-found');
  }
}

export async function deleteFiles(
  context: Context,
  ids: string[],
): Promise<void> {
  for (const id of ids) {
    await Promise.all(
      sizes.map(size => rm(fileOf(context, id, size), {force: true})),
    );
  }
}
