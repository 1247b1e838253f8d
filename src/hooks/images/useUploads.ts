import type {Image} from '@hitoase/contract/images';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {getDevice} from '../../device/device';
import type {PickedPhoto} from '../../device/photos';
import {popToast} from '../../utils/toast';
import {uploadPhoto} from './uploadPhoto';

export interface Upload extends PickedPhoto {
  key: string;
  /** From 0 to 1. */
  progress: number;
  /** Why it failed, in words to show. */
  error?: string;
  cancellation: AbortController;
}

interface Uploads {
  /** Those that are waiting, running or have failed. */
  uploads: Upload[];
  pick: (limit: number) => void;
  retry: (upload: Upload) => void;
  remove: (upload: Upload) => void;
}

/** Picks, compresses and uploads photos: one at a time, which keeps their order. */
export function useUploads(onUploaded: (image: Image) => unknown): Uploads {
  const {t} = useTranslation('translation', {keyPrefix: 'photos'});
  const [uploads, setUploads] = useState<Upload[]>([]);
  const queue = useRef(Promise.resolve());
  const {photos, createUuid} = getDevice();

  const change = ({key}: Upload, changes: Partial<Upload>): void =>
    setUploads(all =>
      all.map(upload =>
        upload.key === key ? {...upload, ...changes} : upload,
      ),
    );

  function remove({key, cancellation}: Upload): void {
    cancellation.abort();
    setUploads(all => all.filter(upload => upload.key !== key));
  }

  async function send(upload: Upload): Promise<void> {
    const {signal} = upload.cancellation;
    try {
      const image = await uploadPhoto(upload, signal, progress =>
        change(upload, {progress}),
      );
      await onUploaded(image);
      remove(upload);
    } catch (cause) {
      if (!signal.aborted) {
        const error = (cause as Error).message;
        change(upload, {error});
        popToast(error, 'error');
      }
    }
  }

  function start(upload: Upload): void {
    change(upload, {progress: 0, error: undefined});
    queue.current = queue.current.then(() => send(upload));
  }

  function add(picked: PickedPhoto[]): void {
    const added = picked.map(photo => ({
      ...photo,
      key: createUuid(),
      progress: 0,
      cancellation: new AbortController(),
    }));
    setUploads(all => [...all, ...added]);
    added.forEach(start);
  }

  return {
    uploads,
    remove,
    retry: start,
    pick: limit =>
      void photos.pick(limit).then(add, () => popToast(t('noPicker'), 'error')),
  };
}
