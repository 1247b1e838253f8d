import {translator} from '../../../../translations/translator';
import {getDevice} from '../../../device/device';
import type {PickedPhoto} from '../../../device/photos';
import {changeDraftPhotos} from '../../../store/outbox';
import {popToast} from '../../../utils/toast';

async function attach(
  conversationId: string,
  picked: PickedPhoto[],
): Promise<void> {
  const {photoStore, createUuid} = getDevice();
  try {
    for (const {uri, fileName} of picked) {
      const id = createUuid();
      await photoStore.save(id, uri);
      changeDraftPhotos(conversationId, photos => [...photos, {id, fileName}]);
    }
  } catch {
    popToast(translator.t('chat.photoNotKept'), 'error');
  }
}

/** Lets the user pick photos, and adds them to the chat's draft. */
export const attachPhotos = (conversationId: string, limit: number): void =>
  void getDevice()
    .photos.pick(limit)
    .then(
      picked => attach(conversationId, picked),
      () => popToast(translator.t('photos.noPicker'), 'error'),
    );
