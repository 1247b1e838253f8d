import {chatCommands, type Message} from '@hitoase/contract/chat';
import {notifyManager} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useShallow} from 'zustand/react/shallow';
import {getDevice} from '../../device/device';
import {hasCode, isTransient} from '../../services/apiError';
import {sendCommand} from '../../services/socket';
import {
  dropUnsent,
  keepUnsent,
  useOutbox,
  type Unsent,
} from '../../store/outbox';
import {popToast} from '../../utils/toast';
import {receiveMessage} from './chatCache';

export type MessageContent = Partial<Pick<Message, 'text' | 'image'>>;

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
    async sent => {
      await receiveMessage(sent);
      // After the screen has the stored message, or the bubble would blink.
      notifyManager.schedule(() => dropUnsent(unsent => unsent === attempt));
    },
    (error: Error) => {
      if (hasCode(error, 'photo-not-allowed')) {
        dropUnsent(unsent => unsent === attempt);
      } else if (useOutbox.getState().unsent.includes(attempt)) {
        // It is gone if it arrived after all, or the user has signed out since.
        keepUnsent({...message, failed: true});
      }
      if (!isTransient(error)) {
        popToast(error.message, 'error');
      }
    },
  );
}

export const sendMessage = (
  conversationId: string,
  {text = null, image = null}: MessageContent,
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
