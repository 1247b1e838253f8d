import {mkdir, readFile, rm, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {byId} from '@hitoase/contract/fields';
import {imageSides, type ImageSize} from '@hitoase/contract/images';
import {keysOf} from '@hitoase/contract/keysOf';
import {z} from 'zod';
import type {Context} from '../../platform/context';
import {defineJob} from '../../platform/jobs';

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
  await mkdir(folderOf(context, id), {recursive: true});
  await writeFile(fileOf(context, id, size), sealed, {flush: true});
}

export const readCopy = async (
  context: Context,
  id: string,
  size: ImageSize,
): Promise<Buffer> =>
  context.vault.open(
    await readFile(fileOf(context, id, size)),
    ownerOf(id, size),
  );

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
