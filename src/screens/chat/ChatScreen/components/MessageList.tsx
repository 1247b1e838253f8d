import type {Message} from '@hitoase/contract/chat';
import type {Person} from '@hitoase/contract/people';
import type {FlashListRef} from '@shopify/flash-list';
import ArrowDown2 from 'iconsax-react-nativejs/dist/esm/ArrowDown2';
import {
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ActionButton} from '../../../../components/ActionButton';
import {IconButton} from '../../../../components/IconButton';
import {RecycledList} from '../../../../components/RecycledList';
import {Tag} from '../../../../components/Tag';
import {Typography} from '../../../../components/Typography';
import {GUTTER} from '../../../../constants/layout';
import {useOlderMessages} from '../../../../hooks/chat/useOlderMessages';
import {useKeepOlderPages} from '../../../../hooks/chat/useThread';
import {useDates} from '../../../../hooks/useDates';
import {useSheet} from '../../../../hooks/useSheet';
import {useOnline} from '../../../../store/connection';
import type {Thread} from '../../../../utils/thread';
import type {Row} from '../rows';
import {MessageMenu} from './MessageMenu';
import {MessageRow} from './MessageRow';
import {UnreadDivider} from './UnreadDivider';

interface Props {
  ref: RefObject<FlashListRef<Row> | null>;
  id: string;
  rows: Row[];
  members?: Person[];
  thread: Thread;
  firstUnreadId?: string;
}

/** Within this share of a screen from the end, the list follows new messages. */
const FOLLOW_WITHIN = 0.4;
const ANCHORING = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: FOLLOW_WITHIN,
  animateAutoScrollToBottom: false,
};

/**
 * FlashList keeps scrolling to its opening offset for 100 ms. Older rows that
 * arrived meanwhile would be shown in place of the first unread message.
 */
const POSITIONING_MS = 200;

const seqOf = (row: Row): number =>
  ('message' in row && 'seq' in row.message && row.message.seq) || 0;

export function MessageList({
  ref,
  id,
  rows,
  members,
  thread: {messages, olderCursor, readSeq = 0},
  firstUnreadId,
}: Props): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'chat'});
  const {format, nearDay} = useDates();
  const online = useOnline();
  const older = useOlderMessages(id);
  const hasOlder = olderCursor !== null;
  const [scrolledBack, setScrolledBack] = useState(false);
  useKeepOlderPages(id, scrolledBack);
  // The newest message that was read before, or has been on the screen since.
  const [seenSeq, setSeenSeq] = useState(readSeq);
  const height = useRef(0);
  // Unread messages that a saved copy lacked reopen the list, unless it was scrolled.
  const [openedAtId, setOpenedAtId] = useState(firstUnreadId);
  if (openedAtId !== firstUnreadId && !scrolledBack) {
    setOpenedAtId(firstUnreadId);
  }
  // An id, so that the timer of a list that was since reopened doesn't count.
  const [positionedAtId, setPositionedAtId] = useState<
    string | null | undefined
  >(null);
  const positioned = positionedAtId === openedAtId;
  const unreadIndex = rows.findIndex(({type}) => type === 'unread');
  const [held, setHeld] = useState<Message>();
  const [menu, openMenu] = useSheet();

  function hold(message: Message): void {
    setHeld(message);
    openMenu();
  }

  const showNewest = (): void => ref.current?.scrollToEnd({animated: false});

  function renderRow({item: row}: {item: Row}): ReactElement {
    switch (row.type) {
      case 'day':
        return (
          <View className="items-center pb-3 pt-1">
            <Tag label={nearDay(row.at) ?? format(row.at, 'day')} />
          </View>
        );
      case 'unread':
        return <UnreadDivider />;
      case 'name':
        return (
          <Typography
            variant="caption"
            tone="soft"
            numberOfLines={1}
            className="pb-0.5 pl-11">
            {row.nickname}
          </Typography>
        );
      default:
        return <MessageRow row={row} members={members} onHold={hold} />;
    }
  }

  return (
    <View
      role="log"
      aria-label={t('messages')}
      // The list does not always follow its end when it gets shorter.
      onLayout={({nativeEvent: {layout}}) => {
        if (layout.height < height.current && !scrolledBack) {
          showNewest();
        }
        height.current = layout.height;
      }}
      className="flex-1">
      <RecycledList
        key={openedAtId}
        ref={ref}
        initialScrollIndex={unreadIndex < 0 ? undefined : unreadIndex}
        data={rows}
        renderItem={renderRow}
        keyExtractor={({key}) => key}
        getItemType={({type}) => type}
        maintainVisibleContentPosition={ANCHORING}
        contentContainerStyle={{paddingHorizontal: GUTTER}}
        keyboardShouldPersistTaps="handled"
        onLoad={() =>
          setTimeout(() => setPositionedAtId(openedAtId), POSITIONING_MS)
        }
        onStartReached={
          positioned && hasOlder && online ? older.load : undefined
        }
        onStartReachedThreshold={1}
        onViewableItemsChanged={({viewableItems}) =>
          setSeenSeq(seq =>
            Math.max(seq, ...viewableItems.map(({item}) => seqOf(item))),
          )
        }
        onScroll={({nativeEvent}) => {
          const {contentSize, contentOffset, layoutMeasurement} = nativeEvent;
          const below = contentSize.height - contentOffset.y;
          const away = below > layoutMeasurement.height * (1 + FOLLOW_WITHIN);
          setScrolledBack(away);
        }}
        ListHeaderComponent={
          // The height is the same with or without the button, so that the list
          // doesn't jump.
          <View className="h-11">
            {hasOlder && (
              <ActionButton
                variant="text"
                compact
                needsNetwork
                label={t(older.failed ? 'olderFailed' : 'showOlder')}
                pending={older.loading}
                onPress={older.load}
              />
            )}
          </View>
        }
      />
      {held && rows.some(({key}) => key === held.id) && (
        <MessageMenu {...menu} held={held} />
      )}
      {scrolledBack && (
        <IconButton
          variant="fill"
          icon={ArrowDown2}
          label={t('showNewest')}
          count={messages.filter(({seq}) => seq && seq > seenSeq).length}
          onPress={showNewest}
          className="absolute bottom-3 right-5"
        />
      )}
    </View>
  );
}
