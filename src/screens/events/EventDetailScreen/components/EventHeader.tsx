import type {EventDetail} from '@hitoase/contract/events';
import {useIsFocused} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {StatusBar, StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {VisitorMenu} from '../../../../components/safety/VisitorMenu';
import {ScreenHeader} from '../../../../components/ScreenHeader';
import {ShareButton} from '../../../../components/ShareButton';
import {MOTION_MS} from '../../../../constants/layout';
import {useEventLink} from '../../../../hooks/events/useEventLink';
import {useMyId} from '../../../../store/session';
import {EventMenu} from './EventMenu';

interface Props {
  event: EventDetail;
  overCover: boolean;
}

/** Floats over the cover, and becomes a titled bar once that has scrolled away. */
export function EventHeader({event, overCover}: Props): ReactNode {
  const focused = useIsFocused();
  const hosting = useMyId() === event.hostId;
  const link = useEventLink(event);
  const fade = useAnimatedStyle(
    () => ({opacity: withTiming(overCover ? 0 : 1, {duration: MOTION_MS})}),
    [overCover],
  );
  return (
    <View className="absolute inset-x-0 top-0 z-10">
      {focused && overCover && <StatusBar barStyle="light-content" />}
      <Animated.View style={[StyleSheet.absoluteFill, fade]}>
        <View className="flex-1 border-b border-line bg-page" />
      </Animated.View>
      <ScreenHeader title={overCover ? undefined : event.title}>
        {event.status !== 'hidden' && <ShareButton {...link} />}
        {hosting ? (
          <EventMenu event={event} />
        ) : (
          <VisitorMenu
            kind="event"
            id={event.id}
            title={event.title}
            host={event.host}
            hostTeamId={event.hostTeamId}
          />
        )}
      </ScreenHeader>
    </View>
  );
}
