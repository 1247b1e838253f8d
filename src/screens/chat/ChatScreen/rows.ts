import type {Message} from '@hitoase/contract/chat';
import {japanDay} from '@hitoase/contract/japanTime';
import type {Unsent} from '../../../store/outbox';

export interface BubbleRow {
  type: 'mine' | 'theirs';
  message: Message | Unsent;
  /** The last of one sender's messages within a minute shows time and avatar. */
  endsRun: boolean;
  newest: boolean;
}

/** Days and names are rows of their own, so older pages resize no bubble. */
export type Row = {key: string} & (
  | BubbleRow
  | {type: 'unread'}
  | {type: 'day'; at: string}
  | {type: 'name'; nickname: string}
);

interface Setting {
  myId?: string;
  showsNames: boolean;
  hasOlder: boolean;
  firstUnreadId?: string;
}

const minuteOf = (at: string): number => Math.floor(Date.parse(at) / 60_000);

export function toRows(
  messages: Array<Message | Unsent>,
  {myId, showsNames, hasOlder, firstUnreadId}: Setting,
): Row[] {
  const days = messages.map(({createdAt}) => japanDay(createdAt));
  const runs = messages.map(message =>
    'id' in message && message.seq
      ? `${message.senderId} ${minuteOf(message.createdAt)}`
      : message.clientId,
  );

  return messages.flatMap((message, index) => {
    const theirs = 'id' in message && message.senderId !== myId;
    // An own message keeps its row from sending to sent.
    const key = theirs ? message.id : message.clientId;
    const opens = (groups: string[]): boolean =>
      index === 0 ? !hasOlder : groups[index] !== groups[index - 1];

    const rows: Row[] = [];
    if (opens(days)) {
      rows.push({type: 'day', key: `day ${key}`, at: message.createdAt});
    }
    const firstUnread = key === firstUnreadId;
    if (firstUnread) {
      rows.push({type: 'unread', key: 'unread'});
    }
    if (theirs && showsNames && (firstUnread || opens(runs))) {
      const nickname = message.senderNickname;
      rows.push({type: 'name', key: `name ${key}`, nickname});
    }
    return rows.concat({
      type: theirs ? 'theirs' : 'mine',
      key,
      message,
      endsRun: runs[index] !== runs[index + 1],
      newest: index === messages.length - 1,
    });
  });
}
