import type {Message} from '@hitoase/contract/chat';
import type {PushNotification} from '@hitoase/contract/notifications';
import type {TFunction} from 'i18next';
import {splitGraphemes} from 'unicode-segmenter/grapheme';

/** More than a banner shows, and well inside the 4 kB that a push may hold. */
const PREVIEW_LENGTH = 120;

/** What the server's push and the app's own banner say about a message. */
export function messageNotification(
  t: TFunction,
  {id, conversationId, senderNickname: name, text}: Message,
  teamName: string | null,
): PushNotification {
  const characters = [...splitGraphemes(text ?? t('chat.photo'))];
  const preview =
    characters.slice(0, PREVIEW_LENGTH).join('') +
    (characters.length > PREVIEW_LENGTH ? '…' : '');
  return {
    id,
    kind: 'message',
    conversationId,
    title: teamName ?? name,
    body: teamName ? t('chat.said', {name, text: preview}) : preview,
  };
}
