import {z} from 'zod';
import {byId, id, optionalText, timeCursor, wholeNumber} from './fields';
import type {Image} from './images';
import type {Person} from './people';
import {returns, type Command, type Page, type Route} from './route';
import type {Sport} from './sports';

export const MESSAGE_MAX = 1000;

const MESSAGES_PER_PAGE = 50;
export const MESSAGES_PER_PAGE_MAX = 200;

/** How far back from `after` a catch-up looks for messages that have gone. */
export const CATCH_UP_REACH = 1000;

export interface Message {
  id: string;
  conversationId: string;
  /** Null while its image is being checked; only its sender sees it then. */
  seq: number | null;
  clientId: string;
  senderId: string;
  senderNickname: string;
  text: string | null;
  image: Image | null;
  /** Set on the card of a team's event. Its `text` then sums the event up. */
  eventId: string | null;
  createdAt: string;
}

/** Oldest first. With `after`, the `nextCursor` is the next `after`. */
export interface MessagePage extends Page<Message> {
  /** The conversation's newest seq, which the viewer may never get to see. */
  lastSeq: number;
  /** With `after`: messages up to it that were hidden or erased. */
  removedIds: string[];
  /** The seqs of the removed messages. Any other seq that the app lacks was restored. */
  removedSeqs: number[];
  /** The viewer has read the conversation up to here. */
  readSeq: number;
}

export interface ChatEvent {
  id: string;
  title: string;
  sport: Sport;
  startsAt: string;
}

export interface Conversation {
  id: string;
  type: 'direct' | 'team';
  teamId: string | null;
  /** The team, or the other person. */
  subject: {id: string; name: string; photo: Image | null};
  /** The event from which a direct chat began. */
  event: ChatEvent | null;
  memberCount: number;
  muted: boolean;
  /** Stops counting at 999. */
  unreadCount: number;
  lastMessage: Message | null;
  activeAt: string;
}

export interface ConversationDetail extends Conversation {
  ownerId: string | null;
  memberIds: string[];
  members: Person[];
}

export const messageText = optionalText({max: MESSAGE_MAX, multiline: true});
const seq = wholeNumber(0, 2 ** 31 - 1);

export const chatRoutes = {
  list: {
    method: 'get',
    path: '/conversations',
    input: z.object({cursor: timeCursor}),
    output: returns<Page<Conversation>>(),
  },
  countUnread: {
    method: 'get',
    path: '/me/messages/unread',
    output: returns<{count: number}>(),
  },
  openDirect: {
    method: 'post',
    path: '/conversations',
    input: z
      .object({
        eventId: id.optional(),
        teamId: id.optional(),
        userId: id.nullish(),
      })
      .refine(({eventId, teamId}) => eventId ?? teamId, {
        path: ['eventId'],
        error: 'required',
      }),
    output: returns<ConversationDetail>(),
  },
  read: {
    method: 'get',
    path: '/conversations/:id',
    input: byId,
    output: returns<ConversationDetail>(),
  },
  update: {
    method: 'patch',
    path: '/conversations/:id',
    input: byId.extend({muted: z.boolean()}),
    output: returns<ConversationDetail>(),
  },
  markRead: {
    method: 'post',
    path: '/conversations/:id/read',
    input: byId.extend({seq}),
  },
  messages: {
    method: 'get',
    path: '/conversations/:id/messages',
    input: byId.extend({
      cursor: seq.optional(),
      after: seq.optional(),
      limit: wholeNumber(1, MESSAGES_PER_PAGE_MAX).default(MESSAGES_PER_PAGE),
    }),
    output: returns<MessagePage>(),
  },
} satisfies Record<string, Route>;

export const chatCommands = {
  send: {
    name: 'message:send',
    input: z
      .object({
        conversationId: id,
        clientId: id,
        text: messageText,
        imageId: id.nullish(),
      })
      .refine(({text, imageId}) => text ?? imageId, {
        path: ['text'],
        error: 'required',
      }),
    output: returns<Message>(),
  },
} satisfies Record<string, Command>;

export const chatRefusals = {
  'chat-with-self': 400,
  'photo-not-allowed': 409,
} as const;

export interface ChatServerEvents {
  'message:new': (message: Message) => void;
  /** Some messages were hidden or erased, so the app should catch up. */
  'conversation:changed': (change: {conversationId: string}) => void;
  /** The user opened, read or muted it, perhaps on another device. */
  'inbox:changed': (change: {
    conversationId: string;
    muted?: boolean;
    readSeq?: number;
  }) => void;
}
