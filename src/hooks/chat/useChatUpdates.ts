import type {Message} from '@hitoase/contract/chat';
import {messageNotification} from '../../../translations/messageNotification';
import {translator} from '../../../translations/translator';
import {showNotification} from '../../services/notifications';
import {queryClient} from '../../services/queryClient';
import {useMyId} from '../../store/session';
import {useServerEvent} from '../live/useServerEvent';
import {
  patchMuted,
  patchRead,
  receiveMessage,
  refetchInbox,
  refetchThread,
} from './chatCache';
import {conversationQuery} from './useConversation';

async function showUnlessMuted(message: Message): Promise<void> {
  const query = conversationQuery(message.conversationId);
  const chat = await queryClient
    .fetchQuery({...query, staleTime: Infinity})
    .catch(() => undefined);
  if (chat && !chat.muted) {
    const teamName = chat.teamId && chat.subject.name;
    showNotification(messageNotification(translator.t, message, teamName));
  }
}

export function useChatUpdates(): void {
  const myId = useMyId();

  useServerEvent('message:new', message => {
    void receiveMessage(message);
    refetchInbox();
    if (message.senderId !== myId) {
      void showUnlessMuted(message);
    }
  });
  useServerEvent('conversation:changed', ({conversationId}) => {
    void refetchThread(conversationId);
    refetchInbox();
  });
  useServerEvent('inbox:changed', ({conversationId, muted, readSeq}) => {
    if (muted !== undefined) {
      patchMuted(conversationId, muted);
    }
    if (readSeq) {
      patchRead(conversationId, readSeq);
    }
    refetchInbox();
  });
}
