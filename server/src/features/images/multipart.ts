import {promisify} from 'node:util';
import {IMAGE_MEGABYTES_MAX} from '@hitoase/contract/images';
import type {Request, Response} from 'express';
import multer, {MulterError} from 'multer';
import pLimit from 'p-limit';
import {Refusal} from '../../platform/refusal';

export interface Upload {
  bytes: Buffer;
  fileName: string;
}

const MEGABYTE = 2 ** 20;
/** The app compresses photos to well under this. */
const SMALL_BYTES = 2 * MEGABYTE;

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

// Large uploads wait unread, so a burst of them can't fill the memory. Small
// ones never wait, so a slow sender can't hold up the app's users.
const largeUploads = pLimit(4);

function nameFault(error: unknown): never {
  throw error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE'
    ? new Refusal('image-too-large', {words: {limit: IMAGE_MEGABYTES_MAX}})
    : new Refusal('image-missing');
}

/** Holds the request's file in memory for as long as `keep` takes. */
export function withUpload<Result>(
  request: Request,
  response: Response,
  keep: (upload: Upload) => Promise<Result>,
): Promise<Result> {
  async function receive(): Promise<Result> {
    // The sender may have given up while it waited.
    if (!request.destroyed) {
      await parseForm(request, response).catch(nameFault);
    }
    if (!request.file?.size) {
      throw new Refusal('image-missing');
    }
    const {buffer: bytes, originalname: fileName} = request.file;
    return keep({bytes, fileName});
  }

  return Number(request.headers['content-length']) <= SMALL_BYTES
    ? receive()
    : largeUploads(receive);
}
