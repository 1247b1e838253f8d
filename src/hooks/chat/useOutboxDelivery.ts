import {useEffect} from 'react';
import {translator} from '../../../translations/translator';
import {drainQueue} from '../../services/drainQueue';
import {queryClient} from '../../services/queryClient';
import {
  dropArrived,
  isQueued,
  patchUnsent,
  useOutbox,
  type Unsent,
} from '../../store/outbox';
import {popToast} from '../../utils/toast';
import {useConnected} from '../live/useConnected';
import {useServerEvent} from '../live/useServerEvent';
import {chatKeys, heldThread} from './chatCache';
import {deliverMessage, fetchVerdicts} from './deliverMessage';
import {threadQuery} from './useThread';

/** After this long, "I'm nearly there" may no longer be true. */
const OVERDUE_MS = 10 * 60 * 1000;

const firstIn = (id: string): Unsent | undefined =>
  useOutbox
    .getState()
    .unsent.find(one => one.conversationId === id && isQueued(one));

const hasWaitedLong = ({createdAt}: Unsent): boolean =>
  Date.now() - Date.parse(createdAt) > OVERDUE_MS;

async function markOverdue(id: string): Promise<void> {
  // Catch up first, so that the user isn't asked about a message that did arrive.
  await queryClient.prefetchQuery(threadQuery(id));
  patchUnsent(
    one => one.conversationId === id && isQueued(one) && hasWaitedLong(one),
    {overdue: true},
  );
  dropArrived(heldThread(id)?.messages ?? []);
  const open = queryClient
    .getQueryCache()
    .find({queryKey: chatKeys.thread(id), type: 'active'});
  if (firstIn(id)?.overdue && !open) {
    popToast(translator.t('chat.overdue.toast'), 'info');
  }
}

const drainChat = (id: string): Promise<void> =>
  drainQueue({
    name: id,
    // An overdue message holds up the rest, or it would arrive after them.
    first: () => (firstIn(id)?.overdue ? undefined : firstIn(id)),
    send: message =>
      hasWaitedLong(message) ? markOverdue(id) : deliverMessage(message),
  });

/** Sends each chat's unsent messages in order, whichever screen is open. */
export function useOutboxDelivery(): void {
  const connected = useConnected();
  const unsent = useOutbox(outbox => outbox.unsent);
  useEffect(() => {
    unsent.forEach(({conversationId}) => void drainChat(conversationId));
  }, [connected, unsent]);
  useServerEvent('connect', fetchVerdicts);
  useServerEvent('image:checked', fetchVerdicts);
}
