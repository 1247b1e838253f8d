import {useMutation} from '@tanstack/react-query';
import {chatApi} from '../../services/chatApi';
import {mergeMessages} from '../../utils/thread';
import {heldThread, patchThread} from './chatCache';

async function loadOlder(id: string): Promise<void> {
  const cursor = heldThread(id)?.olderCursor;
  if (cursor) {
    const {items, nextCursor} = await chatApi.messages({id, cursor});
    patchThread(id, thread =>
      // If the thread was reloaded meanwhile, this page may no longer join on to it.
      thread.olderCursor === cursor
        ? {
            ...thread,
            messages: mergeMessages(thread.messages, items),
            olderCursor: nextCursor,
          }
        : thread,
    );
  }
}

export function useOlderMessages(id: string): {
  load: () => void;
  loading: boolean;
  failed: boolean;
} {
  const {mutate, isPending, isError} = useMutation({mutationFn: loadOlder});
  return {
    load: () => void (isPending || mutate(id)),
    loading: isPending,
    failed: isError,
  };
}
