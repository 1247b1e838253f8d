import type {Conversation} from '@hitoase/contract/chat';
import {useQuery} from '@tanstack/react-query';
import {chatApi} from '../../services/chatApi';
import {usePagedQuery, type PagedQuery} from '../usePagedQuery';
import {chatKeys} from './chatCache';

export const useInbox = (): PagedQuery<Conversation> =>
  usePagedQuery(chatKeys.list, cursor => chatApi.list({cursor}));

export const useUnreadMessages = (): number | undefined =>
  useQuery({queryKey: chatKeys.unread, queryFn: () => chatApi.countUnread()})
    .data?.count;
