import type {Image} from '@hitoase/contract/images';
import {translator} from '../../../translations/translator';
import {getDevice} from '../../device/device';
import type {PickedPhoto} from '../../device/photos';
import {imagesApi} from '../../services/imagesApi';
import {queryClient} from '../../services/queryClient';
import {imageKeys} from './imageCache';

/** Compresses and uploads a photo. It fails with words to show. */
export async function uploadPhoto(
  photo: PickedPhoto,
  signal: AbortSignal,
  onProgress: (share: number) => void,
): Promise<Image> {
  const {uri, type, form} = await getDevice()
    .photos.compress(photo)
    .catch(() => {
      throw new Error(translator.t('photos.unreadable'));
    });
  const image = await imagesApi.upload(form, signal, onProgress);
  // Only a JPEG is reused. Other formats may be transparent, unlike the server's copy.
  if (type === 'image/jpeg') {
    queryClient.setQueryData(imageKeys.ownCopy(image.id), uri);
  }
  return image;
}
