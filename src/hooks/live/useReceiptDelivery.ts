import {useEffect} from 'react';
import {chatApi} from '../../services/chatApi';
import {drainQueue, isWorthRetrying} from '../../services/drainQueue';
import {notificationsApi} from '../../services/notificationsApi';
import {
  dropReceipt,
  useReadReceipts,
  type ReadReceipt,
} from '../../store/readReceipts';
import {useConnected} from './useConnected';

function markRead(receipt: ReadReceipt): Promise<void> {
  switch (receipt.type) {
    case 'chat':
      return chatApi.markRead({id: receipt.id, seq: receipt.seq});
    case 'notification':
      return notificationsApi.markOneRead({id: receipt.id});
    case 'bell':
      return notificationsApi.markRead({until: receipt.until});
  }
}

async function send(receipt: ReadReceipt): Promise<void> {
  try {
    await markRead(receipt);
  } catch (error) {
    if (isWorthRetrying(error)) {
      throw error;
    }
  }
  dropReceipt(receipt);
}

/** Tells the server what has been read, as soon as it can be reached. */
export function useReceiptDelivery(): void {
  const connected = useConnected();
  const {receipts} = useReadReceipts();
  useEffect(() => {
    void drainQueue({
      name: 'read-receipts',
      first: () => useReadReceipts.getState().receipts[0],
      send,
    });
  }, [connected, receipts]);
}
