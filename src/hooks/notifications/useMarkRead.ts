import {useMutation} from '@tanstack/react-query';
import {useEffect} from 'react';
import {notificationsApi} from '../../services/notificationsApi';
import {queryClient} from '../../services/queryClient';
import {notificationKeys} from './useNotifications';

/** Clears the bell up to a moment. The open list keeps its unread marks. */
export function useMarkRead(until: string | undefined): void {
  const {mutate} = useMutation({
    mutationFn: notificationsApi.markRead,
    onSuccess: () =>
      queryClient.invalidateQueries({queryKey: notificationKeys.unread}),
  });
  useEffect(() => {
    if (until) {
      mutate({until});
    }
  }, [until, mutate]);
}
