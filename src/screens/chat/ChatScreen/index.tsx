import type {StaticScreenProps} from '@react-navigation/native';
import {useIsRestoring} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Screen} from '../../../components/Screen';
import {Loaded} from '../../../components/states/Loaded';
import {SkeletonBlock, Skeleton} from '../../../components/states/Skeleton';
import {StaleBanner} from '../../../components/states/StaleBanner';
import {refetchChat} from '../../../hooks/chat/chatCache';
import {useConversation} from '../../../hooks/chat/useConversation';
import {useMarkChatRead} from '../../../hooks/chat/useMarkChatRead';
import {useThread} from '../../../hooks/chat/useThread';
import {useConnected} from '../../../hooks/live/useConnected';
import type {Thread} from '../../../utils/thread';
import {ChatBody} from './components/ChatBody';
import {ChatHeader} from './components/ChatHeader';
import {EventLink} from './components/EventLink';
import {NoMessages} from './components/NoMessages';

const skeleton = (
  <View className="flex-1 justify-end px-5 pb-28">
    <Skeleton>
      <SkeletonBlock className="h-16 w-2/3" />
      <SkeletonBlock className="h-10 w-1/2" />
      <SkeletonBlock className="h-16 w-2/3 self-end" />
      <SkeletonBlock className="h-10 w-1/3" />
    </Skeleton>
  </View>
);

/** A chat can be written in while its messages can't be loaded. */
const NOT_LOADED: Thread = {
  messages: [],
  olderCursor: null,
  syncedSeq: 0,
  loadedAt: 0,
};

export function ChatScreen({
  route,
}: StaticScreenProps<{id: string}>): ReactNode {
  const {id} = route.params;
  const chat = useConversation(id);
  // Messages reach any connected socket, even before it has joined the room.
  const live = useConnected();
  const {data, error, fetchStatus} = useThread(id);
  const query = {data, error, fetchStatus, refetch: () => refetchChat(id)};
  const refreshing = useIsRestoring() || !data || fetchStatus === 'fetching';
  useMarkChatRead(id, data?.syncedSeq);

  return (
    <Screen>
      <ChatHeader chat={chat} live={live} />
      {chat?.event && <EventLink event={chat.event} />}
      <Loaded
        query={{...query, data: data ?? (chat && NOT_LOADED)}}
        skeleton={skeleton}>
        {thread => (
          <>
            <StaleBanner query={query} />
            <ChatBody
              key={id}
              id={id}
              chat={chat}
              thread={thread}
              refreshing={refreshing}
              empty={
                <Loaded query={query} skeleton={skeleton}>
                  {() => <NoMessages chat={chat} />}
                </Loaded>
              }
            />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
