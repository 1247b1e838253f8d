import {useEffect} from 'react';
import {silenceChat} from '../../services/notifications';
import {queueReceipt} from '../../store/readReceipts';
import {useInView} from '../useInView';
import {patchRead} from './chatCache';

/** While a chat is in view, it shows no banners and is read up to `seq`. */
export function useMarkChatRead(id: string, seq: number | undefined): void {
  const inView = useInView();

  useEffect(() => (inView ? silenceChat(id) : undefined), [id, inView]);
  useEffect(() => {
    if (inView && seq) {
      queueReceipt({type: 'chat', id, seq});
      patchRead(id, seq);
    }
  }, [id, seq, inView]);
}
