import {imageRoutes, UPLOAD_PATH, type Image} from '@hitoase/contract/images';
import {createApi, sendSignedIn} from './http';

/** A photo on a weak signal takes longer than any other call. */
const TRANSFER_TIMEOUT_MS = 60_000;

const upload = (
  form: FormData,
  signal: AbortSignal,
  onProgress: (share: number) => void,
): Promise<Image> =>
  sendSignedIn({
    method: 'post',
    url: UPLOAD_PATH,
    data: form,
    signal,
    timeout: TRANSFER_TIMEOUT_MS,
    onUploadProgress: ({progress = 0}) => onProgress(progress),
  });

/** A pending image needs the bearer token, and must stay out of image caches. */
async function downloadAsDataUri(url: string): Promise<string> {
  const blob = await sendSignedIn<Blob>({
    url,
    responseType: 'blob',
    timeout: TRANSFER_TIMEOUT_MS,
  });
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = reject;
    reader.readAsDataURL(blob);
  });
}

export const imagesApi = {...createApi(imageRoutes), upload, downloadAsDataUri};
