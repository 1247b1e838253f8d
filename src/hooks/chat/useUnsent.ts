import type {Message} from '@hitoase/contract/chat';
import {useShallow} from 'zustand/react/shallow';
import {useDeliveries} from '../../store/deliveries';
import {useOutbox, type Unsent} from '../../store/outbox';
import {includesMessage} from '../../utils/thread';
import {useConnected} from '../live/useConnected';

/** A chat's unsent messages, without those that the server is known to have. */
export const useUnsent = (id: string, stored: Message[]): Unsent[] =>
  useOutbox(
    useShallow(({unsent}) =>
      unsent.filter(
        one =>
          one.conversationId === id &&
          !one.awaitsVerdict &&
          !includesMessage(stored, one),
      ),
    ),
  );

/** Whether a chat's queue is waiting for a connection or for the user's answer. */
export function useQueueWaiting(id: string): boolean {
  const connected = useConnected();
  const stalled = useDeliveries(deliveries => deliveries[id]?.stalled);
  const overdue = useOutbox(({unsent}) =>
    unsent.some(one => one.conversationId === id && one.overdue),
  );
  return !connected || stalled === true || overdue;
}
