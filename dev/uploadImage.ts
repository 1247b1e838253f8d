import type {ErrorBody} from '@hitoase/contract/errors';
import {UPLOAD_PATH, type Image} from '@hitoase/contract/images';
import type {Actor} from './apiClient';

/** Uploads as the app does. A refusal is thrown with its status and code. */
export async function uploadImage(
  serverUrl: string,
  {tokens}: Actor,
  bytes: Buffer,
  fileName = 'photo.jpg',
): Promise<Image> {
  const body = new FormData();
  body.append('file', new Blob([new Uint8Array(bytes)]), fileName);
  const response = await fetch(serverUrl + UPLOAD_PATH, {
    body,
    method: 'POST',
    headers: {Authorization: `Bearer ${tokens.accessToken}`},
  });
  const answer = (await response.json()) as Image | ErrorBody;
  if ('error' in answer) {
    throw Object.assign(new Error(), {status: response.status}, answer.error);
  }
  return answer;
}
