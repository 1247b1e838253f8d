import {useState} from 'react';
import {useMyId} from '../../../store/session';
import type {Thread} from '../../../utils/thread';

/**
 * The id of the first message that was unread when the chat opened. A saved
 * copy may lack it, so it is looked for until the opening refresh has ended.
 */
export function useFirstUnread(
  {messages, readSeq = Infinity}: Thread,
  refreshing: boolean,
): string | undefined {
  const myId = useMyId();
  const [found, setFound] = useState<{id?: string}>();
  if (found) {
    return found.id;
  }
  const id = messages.find(
    ({seq, senderId}) => seq && seq > readSeq && senderId !== myId,
  )?.id;
  if (id || !refreshing) {
    setFound({id});
  }
  return id;
}
