import type {PropsWithChildren, ReactNode} from 'react';
import {BadgeCelebration} from '../components/badges/BadgeCelebration';
import {SafetySheets} from '../components/safety/SafetySheets';
import {useLanguageSync} from '../hooks/account/useLanguageSync';
import {useRecordVisits} from '../hooks/account/useRecordVisits';
import {useEventUpdates} from '../hooks/events/useEventUpdates';
import {useSocketConnection} from '../hooks/live/useSocketConnection';
import {useNotificationDelivery} from '../hooks/notifications/useNotificationDelivery';
import {useReminders} from '../hooks/notifications/useReminders';
import {useChatUpdates} from '../hooks/chat/useChatUpdates';
import {useOutboxDelivery} from '../hooks/chat/useOutboxDelivery';
import {useReceiptDelivery} from '../hooks/live/useReceiptDelivery';
import {useImageUpdates} from '../hooks/images/useImageUpdates';
import {useTeamUpdates} from '../hooks/teams/useTeamUpdates';
import {useScoreDelivery} from '../hooks/tournaments/useScoreDelivery';
import {TrackingChoiceScreen} from '../screens/auth/TrackingChoiceScreen';
import {usePreferences} from '../store/preferences';
import {useMyId} from '../store/session';
import {useWaitingLink} from './links';

/** What runs behind every screen while someone is signed in. */
function LiveUpdates(): null {
  useEventUpdates();
  useChatUpdates();
  useOutboxDelivery();
  useReceiptDelivery();
  useScoreDelivery();
  useImageUpdates();
  useTeamUpdates();
  useNotificationDelivery();
  useReminders();
  useWaitingLink();
  useLanguageSync();
  useRecordVisits();
  useSocketConnection();
  return null;
}

export function SignedInShell({
  screenName,
  children,
}: PropsWithChildren<{screenName?: string}>): ReactNode {
  const myId = useMyId();
  const unasked = usePreferences(({tracking}) => tracking === 'unasked');
  // Not a route, so that a link which led to sign-in still opens afterwards.
  if (myId && unasked) {
    return <TrackingChoiceScreen />;
  }
  return (
    <>
      {myId ? <LiveUpdates /> : null}
      {children}
      {myId ? <SafetySheets /> : null}
      {/* A badge would cover the scoreboard's buttons, so it waits. */}
      {myId ? <BadgeCelebration paused={screenName === 'Scoreboard'} /> : null}
    </>
  );
}
