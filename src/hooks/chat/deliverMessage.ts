import {chatCommands, type Message} from '@hitoase/contract/chat';
import type {Image, ImageStatus} from '@hitoase/contract/images';
import {translator} from '../../../translations/translator';
import {getDevice} from '../../device/device';
import {ApiError, hasCode} from '../../services/apiError';
import {isWorthRetrying} from '../../services/drainQueue';
import {imagesApi} from '../../services/imagesApi';
import {getSocket, sendCommand} from '../../services/socket';
import {patchDelivery} from '../../store/deliveries';
import {
  dropUnsent,
  patchUnsent,
  useOutbox,
  type StoredPhoto,
  type Unsent,
} from '../../store/outbox';
import {popToast} from '../../utils/toast';
import {uploadPhoto} from '../images/uploadPhoto';
import {receiveMessage} from './chatCache';

const CHECK_WAIT_MS = 10_000;
const CHECK_POLL_MS = 400;

const sameAs =
  ({clientId}: Unsent) =>
  (other: Unsent): boolean =>
    other.clientId === clientId;

async function upload(
  message: Unsent,
  {id, fileName}: StoredPhoto,
  signal: AbortSignal,
): Promise<Image> {
  const showProgress = (progress: number): void =>
    patchDelivery(message.conversationId, {
      stalled: false,
      upload: {photoId: id, progress},
    });
  showProgress(0);
  const uri = await getDevice().photoStore.uriOf(id);
  const image = await uploadPhoto({uri, fileName}, signal, showProgress);
  patchUnsent(sameAs(message), {image});
  return image;
}

/** Safe to repeat: the server knows the message by its client id. */
async function send(message: Unsent, signal: AbortSignal): Promise<Message> {
  const {conversationId, clientId, text, photo} = message;
  const image =
    message.image ?? (photo && (await upload(message, photo, signal)));
  // A disconnected socket would buffer the message, and send it even after it is deleted.
  if (!getSocket().connected) {
    throw new ApiError();
  }
  const imageId = image?.id;
  return sendCommand(chatCommands.send, {
    conversationId,
    clientId,
    text,
    imageId,
  });
}

/**
 * A photo is delivered only once approved, so later messages wait for the
 * automatic check to keep their order. They never wait for a moderator.
 */
async function awaitCheck(
  {id}: Image,
  signal: AbortSignal,
): Promise<ImageStatus> {
  const deadline = Date.now() + CHECK_WAIT_MS;
  while (!signal.aborted && Date.now() < deadline) {
    const {status, inReview} = await imagesApi.read({id});
    // Approval doesn't end the loop. The message's arrival does, by aborting the signal.
    if (status === 'rejected' || inReview) {
      return status;
    }
    await new Promise<void>(resolve => setTimeout(resolve, CHECK_POLL_MS));
  }
  return 'pending';
}

/** Drops the photo and keeps its caption as a new message. A notification tells the user. */
function dropRejectedPhoto(message: Unsent): void {
  if (message.text) {
    patchUnsent(sameAs(message), {
      clientId: getDevice().createUuid().toLowerCase(),
      image: null,
      photo: undefined,
      awaitsVerdict: false,
      failed: true,
      error: translator.t('chat.captionKept'),
    });
  } else {
    dropUnsent(sameAs(message));
  }
}

function applyVerdict(message: Unsent, status: ImageStatus): void {
  if (status === 'rejected') {
    dropRejectedPhoto(message);
  } else if (status === 'approved' || !message.text) {
    dropUnsent(sameAs(message));
  } else {
    patchUnsent(sameAs(message), {photo: undefined, awaitsVerdict: true});
  }
}

/** Fetches the verdicts of captioned photos that left the queue still unchecked. */
export function fetchVerdicts(): void {
  for (const message of useOutbox.getState().unsent) {
    if (message.awaitsVerdict && message.image) {
      imagesApi.read({id: message.image.id}).then(
        ({status}) => applyVerdict(message, status),
        (error: unknown) =>
          isWorthRetrying(error) || dropUnsent(sameAs(message)),
      );
    }
  }
}

function handleRefusal(message: Unsent, error: Error): void {
  if (hasCode(error, 'photo-not-allowed')) {
    dropRejectedPhoto(message);
  } else {
    patchUnsent(sameAs(message), {failed: true, error: error.message});
    popToast(error.message, 'error');
  }
}

/**
 * Removes the message from the queue once it is sent or refused. Throws if it
 * should be retried.
 */
export async function deliverMessage(message: Unsent): Promise<void> {
  // It leaves the outbox when it is deleted, when it arrives, and at a sign-out.
  const left = new AbortController();
  const stopWatching = useOutbox.subscribe(({unsent}) => {
    if (!unsent.some(sameAs(message))) {
      left.abort();
    }
  });
  let stalled = false;
  try {
    const sent = await send(message, left.signal);
    await receiveMessage(sent);
    if (sent.image && !sent.seq) {
      applyVerdict(message, await awaitCheck(sent.image, left.signal));
    } else {
      dropUnsent(sameAs(message));
    }
  } catch (error) {
    if (left.signal.aborted) {
      return;
    }
    stalled = isWorthRetrying(error);
    if (stalled) {
      throw error;
    }
    handleRefusal(message, error as Error);
  } finally {
    stopWatching();
    patchDelivery(message.conversationId, {stalled, upload: undefined});
  }
}
