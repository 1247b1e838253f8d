import type {PushNotification} from '@hitoase/contract/notifications';
import {useLinkTo} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import {getDevice} from '../../device/device';
import type {Push} from '../../device/notifications';
import {showNotification} from '../../services/notifications';
import {notificationsApi} from '../../services/notificationsApi';
import {queryClient} from '../../services/queryClient';
import {queueReceipt} from '../../store/readReceipts';
import {notificationPath} from '../../utils/notificationPath';
import {useServerEvent} from '../live/useServerEvent';
import {useNotificationSettings} from './useNotificationSettings';
import {notificationKeys} from './useNotifications';

async function register(push: Push): Promise<void> {
  const {token, platform} = await push.identify();
  await push.gateway.registerToken(token, platform);
  await notificationsApi.registerDevice({token, platform});
}

const refetchNotifications = (): Promise<void> =>
  queryClient.invalidateQueries({queryKey: notificationKeys.all});

/** Shows the notifications that come over the socket or as pushes, and opens them on a tap. */
export function useNotificationDelivery(): void {
  const {notifier, push} = getDevice();
  const linkTo = useLinkTo();
  const [tapped, setTapped] = useState<PushNotification>();
  const registration = useMutation({mutationFn: register});
  // Keeps the muted kinds in the cache, where `showNotification` reads them.
  useNotificationSettings();

  useEffect(() => {
    void notifier.requestPermission();
    return push?.gateway.onReceive(showNotification);
  }, [notifier, push]);
  // Kept in state, because a tap that starts the app comes before the navigator is ready.
  useEffect(() => notifier.onTap(setTapped), [notifier]);
  useEffect(() => {
    if (tapped) {
      setTapped(undefined);
      // Messages and the phone's own reminders aren't listed behind the bell.
      if (tapped.kind !== 'message' && !('at' in tapped)) {
        queueReceipt({type: 'notification', id: tapped.id});
      }
      linkTo(notificationPath(tapped) ?? '/notifications');
    }
  }, [tapped, linkTo]);

  useServerEvent('connect', () => push && registration.mutate(push));
  useServerEvent('notification:new', notification => {
    showNotification(notification);
    return refetchNotifications();
  });
  useServerEvent('notification:read', refetchNotifications);
}
