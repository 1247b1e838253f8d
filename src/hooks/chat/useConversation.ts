import type {Conversation, ConversationDetail} from '@hitoase/contract/chat';
import {useQuery, type FetchQueryOptions} from '@tanstack/react-query';
import {hasCode} from '../../services/apiError';
import {chatApi} from '../../services/chatApi';
import {useRoom} from '../live/useRoom';
import {cachedItems} from '../usePagedQuery';
import {catchUpTo, chatKeys, refetchChat} from './chatCache';

export const conversationQuery = (
  id: string,
): FetchQueryOptions<ConversationDetail> => ({
  queryKey: chatKeys.detail(id),
  queryFn: () => chatApi.read({id}),
});

/** Uses the Inbox's cached row, so that a chat has its title at once, even offline. */
function listedChat(id: string): ConversationDetail | undefined {
  const chat = cachedItems<Conversation>(chatKeys.list).find(
    listed => listed.id === id,
  );
  return chat && {...chat, ownerId: null, memberIds: [], members: []};
}

/** A chat's details while the user may see it. */
export function useConversation(id: string): ConversationDetail | undefined {
  const {data, error} = useQuery(conversationQuery(id));
  useRoom(
    {type: 'conversation', id},
    {
      onJoined: ({revision = 0}) => catchUpTo(id, revision),
      onClosed: () => refetchChat(id),
    },
  );
  return hasCode(error, 'not-found') ? undefined : (data ?? listedChat(id));
}
