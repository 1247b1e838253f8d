import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {getDevice} from '../../device/device';
import type {Reminder} from '../../device/notifications';
import {getSocket} from '../../services/socket';
import {useMyId} from '../../store/session';
import {reminderTimes} from '../../utils/reminders';
import {useSchedule} from '../events/useSchedule';
import {
  useNotificationsAllowed,
  useNotificationSettings,
} from './useNotificationSettings';

/** iOS keeps no more than this many for one app. */
const SCHEDULED_MAX = 64;

/** Keeps the phone's reminders in step with the user's schedule. */
export function useReminders(): void {
  const {t} = useTranslation('translation', {
    keyPrefix: 'notificationWords.event-reminder',
  });
  const myId = useMyId();
  const {data: events, refetch} = useSchedule('upcoming');
  const muted =
    useNotificationSettings().data?.mutedKinds.includes('event-reminder');
  // iOS refuses to schedule until it is allowed to notify.
  const allowed = useNotificationsAllowed();

  // In the background the socket is closed, and only a push tells of a change.
  useEffect(
    () =>
      getDevice().push?.gateway.onReceive(({kind}) => {
        if (kind !== 'message' && !getSocket().connected) {
          void refetch();
        }
      }),
    [refetch],
  );

  useEffect(() => {
    if (!myId || !events || muted === undefined) {
      return;
    }
    const reminders = events.flatMap(event =>
      reminderTimes(event, myId).map((at): Reminder => ({
        id: `${event.id}:${at}`,
        at,
        kind: 'event-reminder',
        eventId: event.id,
        title: t('title', {title: event.title}),
        body: t('body', {startsAt: event.startsAt, venueName: event.venueName}),
      })),
    );
    void getDevice().notifier.setReminders(
      allowed && !muted ? reminders.slice(0, SCHEDULED_MAX) : [],
    );
  }, [myId, events, muted, allowed, t]);
}
