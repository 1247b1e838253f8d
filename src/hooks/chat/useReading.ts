import {useIsFocused} from '@react-navigation/native';
import {focusManager, useMutation} from '@tanstack/react-query';
import {useEffect, useSyncExternalStore} from 'react';
import {chatApi} from '../../services/chatApi';
import {silenceChat} from '../../services/notices';

const watchForeground = (onChange: () => void): (() => void) =>
  focusManager.subscribe(onChange);

/** While a chat is in view, it shows no banners and is read up to `seq`. */
export function useReading(id: string, seq: number | undefined): void {
  const inForeground = useSyncExternalStore(watchForeground, () =>
    focusManager.isFocused(),
  );
  const inView = useIsFocused() && inForeground;
  const {mutate: markRead} = useMutation({
    mutationFn: chatApi.markRead,
    networkMode: 'online',
    retry: 2,
  });

  useEffect(() => (inView ? silenceChat(id) : undefined), [id, inView]);
  useEffect(() => {
    if (inView && seq) {
      markRead({id, seq});
    }
  }, [id, seq, inView, markRead]);
}
