import type {ConversationDetail} from '@hitoase/contract/chat';
import type {FlashListRef} from '@shopify/flash-list';
import {useEffect, useMemo, useRef, type ReactNode} from 'react';
import {ScrollView} from 'react-native';
import {useUnsent} from '../../../../hooks/chat/useUnsent';
import {dropArrived} from '../../../../store/outbox';
import {useMyId} from '../../../../store/session';
import type {Thread} from '../../../../utils/thread';
import {toRows, type Row} from '../rows';
import {useFirstUnread} from '../useFirstUnread';
import {Composer} from './Composer';
import {MessageList} from './MessageList';
import {OverduePrompt} from './OverduePrompt';

interface Props {
  id: string;
  chat?: ConversationDetail;
  thread: Thread;
  refreshing: boolean;
  empty: ReactNode;
}

export function ChatBody({
  id,
  chat,
  thread,
  refreshing,
  empty,
}: Props): ReactNode {
  const myId = useMyId();
  const list = useRef<FlashListRef<Row>>(null);
  const unsent = useUnsent(id, thread.messages);
  const firstUnreadId = useFirstUnread(thread, refreshing);
  const hasOlder = thread.olderCursor !== null;
  const showsNames = chat?.type === 'team';
  const rows = useMemo(
    () =>
      toRows([...thread.messages, ...unsent], {
        myId,
        showsNames,
        hasOlder,
        firstUnreadId,
      }),
    [thread.messages, unsent, myId, showsNames, hasOlder, firstUnreadId],
  );
  useEffect(() => dropArrived(thread.messages), [thread.messages]);

  return (
    <>
      {rows.length > 0 ? (
        <MessageList
          ref={list}
          id={id}
          rows={rows}
          members={chat?.members}
          thread={thread}
          firstUnreadId={firstUnreadId}
        />
      ) : (
        <ScrollView contentContainerClassName="grow">{empty}</ScrollView>
      )}
      <OverduePrompt unsent={unsent} />
      <Composer
        id={id}
        onSent={() => list.current?.scrollToEnd({animated: false})}
      />
    </>
  );
}
