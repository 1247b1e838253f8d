import {randomUUID} from 'node:crypto';
import {mkdir, rm, writeFile} from 'node:fs/promises';
import path from 'node:path';
import type {RequestHandler} from 'express';
import type {Context} from '../context';
import {ping} from '../queries';
import {Refusal} from '../refusal';

const LARGE_PHOTO = Buffer.alloc(2 ** 20, 1);

async function tryWriting(folder: string): Promise<void> {
  const file = path.join(folder, `health-${randomUUID()}`);
  try {
    await mkdir(folder, {recursive: true});
    await writeFile(file, LARGE_PHOTO).finally(() => rm(file, {force: true}));
  } catch (cause) {
    throw new Refusal('storage-unavailable', {cause});
  }
}

export function createHealthCheck({db, site}: Context): RequestHandler {
  // The route is public, so concurrent callers share one test write.
  let writing: Promise<void> | undefined;
  return async (_, response) => {
    await ping(db);
    writing ??= tryWriting(site.mediaDir).finally(() => (writing = undefined));
    await writing;
    response.json({status: 'ok'});
  };
}
