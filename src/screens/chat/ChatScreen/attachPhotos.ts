import {translator} from '../../../../translations/translator';
import {getDevice} from '../../../device/device';
import type {PickedPhoto} from '../../../device/photos';
import {changeDraftPhotos, queueDraft, useOutbox} from '../../../store/outbox';
import {popToast} from '../../../utils/toast';

async function attach(
  conversationId: string,
  picked: PickedPhoto[],
  onSent: () => void,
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
    return;
  }
  const hasCaption = useOutbox.getState().drafts[conversationId]?.trim();
  if (picked.length > 0 && !hasCaption) {
    queueDraft(conversationId, null);
    onSent();
  }
}

/** Picked photos go at once. With text in the box, they wait for Send and it is their caption. */
export const attachPhotos = (
  conversationId: string,
  limit: number,
  onSent: () => void,
): void =>
  void getDevice()
    .photos.pick(limit)
    .then(
      picked => attach(conversationId, picked, onSent),
      () => popToast(translator.t('photos.noPicker'), 'error'),
    );
