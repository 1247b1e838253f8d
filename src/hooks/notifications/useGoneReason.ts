import type {GoneReason} from '@hitoase/contract/notifications';
import {NavigationRouteContext} from '@react-navigation/native';
import {skipToken, useQuery} from '@tanstack/react-query';
import {use} from 'react';
import {notificationsApi} from '../../services/notificationsApi';
import {notificationKeys} from './useNotifications';

/** The subjects of these screens have one reason, whatever happened to them. */
const fixedReasons: Partial<Record<string, GoneReason>> = {
  EventDetail: 'event-unavailable',
  TournamentDetail: 'tournament-unavailable',
  Chat: 'chat-unavailable',
};

/** On a screen that a notification opened, and whose subject has gone: why it has. */
export function useGoneReason(): {
  reason?: GoneReason | null;
  loading: boolean;
} {
  const {name = '', params = {}} = use(NavigationRouteContext) ?? {};
  const id =
    'notificationId' in params ? String(params.notificationId) : undefined;
  const fixed = id ? fixedReasons[name] : undefined;
  const {data, isFetching} = useQuery({
    queryKey: [...notificationKeys.all, id],
    queryFn: id && !fixed ? () => notificationsApi.read({id}) : skipToken,
    meta: {fleeting: true},
  });
  return {reason: fixed ?? data?.gone, loading: isFetching};
}
