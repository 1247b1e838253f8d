import {promisify} from 'node:util';
import {IMAGE_MEGABYTES_MAX} from '@hitoase/contract/images';
import type {Request, Response} from 'express';
import multer, {MulterError} from 'multer';
import pLimit from 'p-limit';
import {limitPerKey} from '../../platform/limitPerKey';
import {Refusal} from '../../platform/refusal';

export interface Upload {
  bytes: Buffer;
  fileName: string;
}

const MEGABYTE = 2 ** 20;
/** The app compresses photos to well under this. */
const SMALL_BYTES = 2 * MEGABYTE;
/** An upload that sends nothing for this long is dropped. */
const SILENCE_MS = 30_000;

// In memory: the original never reaches the disk.
const parseForm = promisify(
  multer({
    defParamCharset: 'utf8',
    limits: {
      fileSize: IMAGE_MEGABYTES_MAX * MEGABYTE,
      fields: 8,
      fieldSize: 1024,
    },
  }).single('file'),
);

// Past these numbers an upload waits unread, so a burst can't fill the memory.
// One account gets only a few of the places, so others don't wait behind it.
const places = {
  small: {ofAccount: limitPerKey(3), ofServer: pLimit(48)},
  large: {ofAccount: limitPerKey(1), ofServer: pLimit(4)},
};

function refuseUpload(error: unknown): never {
  throw error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE'
    ? new Refusal('image-too-large', {words: {limit: IMAGE_MEGABYTES_MAX}})
    : new Refusal('image-missing');
}

/** Holds the request's file in memory for as long as `keep` takes. */
export function withUpload<Result>(
  request: Request,
  response: Response,
  userId: string,
  keep: (upload: Upload) => Promise<Result>,
): Promise<Result> {
  async function receive(): Promise<Result> {
    // The sender may have given up while it waited.
    if (!request.destroyed) {
      request.setTimeout(SILENCE_MS);
      await parseForm(request, response).catch(refuseUpload);
      request.setTimeout(0);
    }
    if (!request.file?.size) {
      throw new Refusal('image-missing');
    }
    const {buffer: bytes, originalname: fileName} = request.file;
    return keep({bytes, fileName});
  }

  const isSmall = Number(request.headers['content-length']) <= SMALL_BYTES;
  const {ofAccount, ofServer} = places[isSmall ? 'small' : 'large'];
  return ofAccount(userId, () => ofServer(receive));
}
