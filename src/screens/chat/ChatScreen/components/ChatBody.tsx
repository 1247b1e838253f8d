import type {ConversationDetail} from '@hitoase/contract/chat';
import type {FlashListRef} from '@shopify/flash-list';
import Messages2 from 'iconsax-react-nativejs/dist/esm/Messages2';
import {useMemo, useRef, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {UploadTile} from '../../../../components/images/UploadTile';
import {ScrollBody} from '../../../../components/ScrollBody';
import {EmptyState} from '../../../../components/states/EmptyState';
import {sendMessage, useUnsent} from '../../../../hooks/chat/sending';
import {useUploads} from '../../../../hooks/images/useUploads';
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

const PHOTOS_AT_ONCE = 5;

export function ChatBody({id, chat, thread}: Props): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'chat.empty'});
  const myId = useMyId();
  const list = useRef<FlashListRef<Row>>(null);
  const unsent = useUnsent(id, thread.messages);
  const photos = useUploads(image => sendMessage(id, {image}));
  const hasOlder = thread.olderCursor !== null;
  const showsNames = chat?.type === 'team';
  const rows = useMemo(
    () => toRows([...thread.messages, ...unsent], {myId, showsNames, hasOlder}),
    [thread.messages, unsent, myId, showsNames, hasOlder],
  );

  return (
    <>
      {rows.length + photos.uploads.length > 0 ? (
        <MessageList
          ref={list}
          id={id}
          rows={rows}
          members={chat?.members}
          hasOlder={hasOlder}>
          {photos.uploads.map(upload => (
            <UploadTile
              key={upload.key}
              upload={upload}
              onRetry={photos.retry}
              onRemove={photos.remove}
              className="mb-1 h-40 w-56 self-end"
            />
          ))}
        </MessageList>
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
        onPickPhotos={() => {
          photos.pick(PHOTOS_AT_ONCE);
          list.current?.scrollToEnd({animated: false});
        }}
        onSend={text => {
          sendMessage(id, {text});
          list.current?.scrollToEnd({animated: false});
        }}
      />
    </>
  );
}
