import type {NotificationSettings} from '@hitoase/contract/notifications';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {getDevice} from '../../device/device';
import {notificationSettingsKey} from '../../services/notifications';
import {notificationsApi} from '../../services/notificationsApi';
import {queryClient} from '../../services/queryClient';
import {useAction, type ActionOf} from '../useAction';

const refetch = (): Promise<void> =>
  queryClient.invalidateQueries({queryKey: notificationSettingsKey});

export const useNotificationSettings =
  (): UseQueryResult<NotificationSettings> =>
    useQuery({
      queryKey: notificationSettingsKey,
      queryFn: () => notificationsApi.settings(),
    });

export const useMuteKind = (): ActionOf<typeof notificationsApi.muteKind> =>
  useAction(notificationsApi.muteKind, refetch);

export const useSetMail = (): ActionOf<typeof notificationsApi.setMail> =>
  useAction(notificationsApi.setMail, refetch);

/** Asked again on each return to the app, as from the phone's settings. */
export const useNotificationsAllowed = (): boolean =>
  useQuery({
    queryKey: ['notifications-allowed'],
    queryFn: () => getDevice().notifier.isAllowed(),
    networkMode: 'always',
    meta: {fleeting: true},
  }).data ?? true;
