import type {ConversationDetail} from '@hitoase/contract/chat';
import {useQuery, type FetchQueryOptions} from '@tanstack/react-query';
import {hasCode} from '../../services/apiError';
import {chatApi} from '../../services/chatApi';
import {useRoom} from '../live/useRoom';
import {catchUpTo, chatKeys, refetchThread} from './chatCache';

export const conversationQuery = (
  id: string,
): FetchQueryOptions<ConversationDetail> => ({
  queryKey: chatKeys.detail(id),
  queryFn: () => chatApi.read({id}),
});

/** A chat's details while the user may see it, and whether it is live. */
export function useConversation(id: string): {
  chat?: ConversationDetail;
  live: boolean;
} {
  const {data, error, refetch} = useQuery(conversationQuery(id));
  const live = useRoom(
    {type: 'conversation', id},
    {
      onJoined: ({revision = 0}) => catchUpTo(id, revision),
      onClosed: () => Promise.all([refetch(), refetchThread(id)]),
    },
  );
  return {chat: hasCode(error, 'not-found') ? undefined : data, live};
}
