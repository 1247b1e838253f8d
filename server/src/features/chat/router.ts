import {chatCommands, chatRoutes} from '@hitoase/contract/chat';
import {PUSH_LANE} from '../../platform/jobs';
import type {Platform} from '../../platform/platform';
import {imageDecidedJob} from '../images/verdicts';
import {
  emitMessage,
  messagePosted,
  messagesRemoved,
  pushMessage,
  pushMessageJob,
} from './delivery';
import {listMessages} from './history';
import {selectGreeting} from './history.queries';
import * as inbox from './inbox';
import {countUnread} from './inbox.queries';
import {visibleChat, selectMemberIds} from './members.queries';
import {sendMessage, releaseImageMessages} from './sending';

export function mountChat(platform: Platform): void {
  const {context, api, sockets, rooms, topics, jobs} = platform;

  api.serve(chatRoutes.list, ({viewer, input}) =>
    inbox.listConversations(context, viewer, input.cursor),
  );
  api.serve(chatRoutes.countUnread, ({viewer}) =>
    countUnread(context.db, viewer.id),
  );
  api.serve(chatRoutes.openDirect, ({viewer, input}) =>
    inbox.openDirectChat(context, viewer, input),
  );
  api.serve(chatRoutes.read, ({viewer, input}) =>
    inbox.readConversation(context, viewer, input.id),
  );
  api.serve(chatRoutes.update, ({viewer, input}) =>
    inbox.setMuted(context, viewer, input),
  );
  api.serve(chatRoutes.markRead, ({viewer, input}) =>
    inbox.markRead(context, viewer.id, input),
  );
  api.serve(chatRoutes.messages, ({viewer, input}) =>
    listMessages(context, viewer, input),
  );
  sockets.serve(chatCommands.send, ({viewer, input}) =>
    sendMessage(context, viewer, input),
  );

  rooms.offer('conversation', {
    admits: visibleChat,
    greet: id => selectGreeting(context.db, id),
  });
  topics.on(messagePosted, ({messageId}) =>
    emitMessage(context, sockets, messageId),
  );
  topics.on(inbox.inboxChanged, ({id, userId, ...change}) =>
    sockets.emitToUsers([userId], 'inbox:changed', {
      conversationId: id,
      ...change,
    }),
  );
  topics.on(messagesRemoved, async ({id}) => {
    const userIds = await selectMemberIds(context.db, id);
    sockets.emitToUsers(userIds, 'conversation:changed', {conversationId: id});
  });
  jobs.work(imageDecidedJob, ({id}) => releaseImageMessages(context, id));
  jobs.work(pushMessageJob, push => pushMessage(context, push), PUSH_LANE);
}
