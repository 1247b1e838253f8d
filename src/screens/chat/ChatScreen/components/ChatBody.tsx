import type {ConversationDetail} from '@hitoase/contract/chat';
import type {FlashListRef} from '@shopify/flash-list';
import Messages2 from 'iconsax-react-nativejs/dist/esm/Messages2';
import {useMemo, useRef, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollBody} from '../../../../components/ScrollBody';
import {EmptyState} from '../../../../components/states/EmptyState';
import {sendMessage, useUnsent} from '../../../../hooks/chat/sending';
import {useMyId} from '../../../../store/session';
import type {Thread} from '../../../../utils/thread';
import {toRows, type Row} from '../rows';
import {Composer} from './Composer';
import {MessageList} from './MessageList';

interface Props {
  id: string;
  chat?: ConversationDetail;
  thread: Thread;
}

export function ChatBody({id, chat, thread}: Props): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'chat.empty'});
  const myId = useMyId();
  const list = useRef<FlashListRef<Row>>(null);
  const unsent = useUnsent(id, thread.messages);
  const hasOlder = thread.olderCursor !== null;
  const showsNames = chat?.type === 'team';
  const rows = useMemo(
    () => toRows([...thread.messages, ...unsent], {myId, showsNames, hasOlder}),
    [thread.messages, unsent, myId, showsNames, hasOlder],
  );

  return (
    <>
      {rows.length > 0 ? (
        <MessageList
          ref={list}
          id={id}
          rows={rows}
          members={chat?.members}
          thread={thread}
        />
      ) : (
        <ScrollBody>
          <EmptyState
            icon={Messages2}
            title={t('title')}
            message={t(chat?.type ?? 'team')}
          />
        </ScrollBody>
      )}
      <Composer
        id={id}
        onSend={content => {
          sendMessage(id, content);
          list.current?.scrollToEnd({animated: false});
        }}
      />
    </>
  );
}
