import {chatCommands, type Message} from '@hitoase/contract/chat';
import {useEffect} from 'react';
import {useShallow} from 'zustand/react/shallow';
import {getDevice} from '../../device/device';
import {isTransient} from '../../services/apiError';
import {sendCommand} from '../../services/socket';
import {
  dropUnsent,
  keepUnsent,
  useOutbox,
  type Unsent,
} from '../../store/outbox';
import {showToast} from '../../utils/toast';
import {receiveMessage} from './chatCache';

/** Safe to repeat: the server knows the message by its client id. */
export function transmit(message: Omit<Unsent, 'failed'>): void {
  const {conversationId, clientId, text, image} = message;
  const attempt = {...message, failed: false};
  keepUnsent(attempt);
  sendCommand(chatCommands.send, {
    conversationId,
    clientId,
    text,
    imageId: image?.id,
  }).then(
    sent => {
      void receiveMessage(sent);
      dropUnsent(unsent => unsent.clientId === clientId);
    },
    (error: Error) => {
      // Unless it arrived after all, or the user has signed out since.
      if (useOutbox.getState().unsent.includes(attempt)) {
        keepUnsent({...message, failed: true});
      }
      if (!isTransient(error)) {
        showToast(error.message, 'error');
      }
    },
  );
}

export const sendMessage = (
  conversationId: string,
  {text = null, image = null}: Partial<Pick<Message, 'text' | 'image'>>,
): void =>
  transmit({
    conversationId,
    clientId: getDevice().createUuid().toLowerCase(),
    text,
    image,
    createdAt: new Date().toISOString(),
  });

const isAmong = (messages: Message[], {clientId}: Unsent): boolean =>
  messages.some(message => message.clientId === clientId);

/** A chat's unsent messages, less those whose acknowledgement alone was lost. */
export function useUnsent(id: string, messages: Message[]): Unsent[] {
  useEffect(() => dropUnsent(one => isAmong(messages, one)), [messages]);
  return useOutbox(
    useShallow(({unsent}) =>
      unsent.filter(
        one => one.conversationId === id && !isAmong(messages, one),
      ),
    ),
  );
}
