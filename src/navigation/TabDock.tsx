import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {clsx} from 'clsx';
import Calendar from 'iconsax-react-nativejs/dist/esm/Calendar';
import Home2 from 'iconsax-react-nativejs/dist/esm/Home2';
import Map1 from 'iconsax-react-nativejs/dist/esm/Map1';
import Message from 'iconsax-react-nativejs/dist/esm/Message';
import Profile from 'iconsax-react-nativejs/dist/esm/Profile';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {CountBadge} from '../components/CountBadge';
import {Icon} from '../components/Icon';
import {Touchable} from '../components/Touchable';
import {Typography} from '../components/Typography';
import {MOTION_MS} from '../constants/layout';
import {useUnreadMessages} from '../hooks/chat/useInbox';
import {useReceivedInvites} from '../hooks/teams/useReceivedInvites';
import {useIsNarrow} from '../hooks/useIsNarrow';
import {useColours} from '../hooks/useTheme';

const icons = {Home: Home2, Calendar, Map: Map1, Inbox: Message, Profile};

interface TabProps {
  name: keyof typeof icons;
  active: boolean;
  count?: number;
  onPress: () => void;
}

const styles = StyleSheet.create({tab: {flexBasis: 44, maxWidth: 132}});

function DockTab({name, active, count, onPress}: TabProps): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'tabs'});
  const narrow = useIsNarrow();
  const width = useAnimatedStyle(
    () => ({flexGrow: withTiming(active ? 12 : 1, {duration: MOTION_MS})}),
    [active],
  );
  return (
    <Animated.View style={[styles.tab, width]}>
      <Touchable
        role="tab"
        aria-label={count ? t('unread', {tab: t(name), count}) : t(name)}
        aria-selected={active}
        onPress={onPress}
        className={clsx(
          'h-12 flex-row items-center justify-center gap-1.5 rounded-full',
          active && 'bg-ink',
        )}>
        {/* Where the pill is short of room, its icon and then its count give way. */}
        {!(active && (count || narrow)) && (
          <Icon
            glyph={icons[name]}
            tone={active ? 'on-ink' : 'outline'}
            size={22}
            bold
          />
        )}
        {!(active && narrow) && (
          <CountBadge
            count={count}
            className={clsx(!active && 'absolute right-0 top-0')}
          />
        )}
        {active && (
          <Typography
            variant="tag"
            tone="on-ink"
            numberOfLines={1}
            maxFontSizeMultiplier={1.1}
            className="shrink">
            {t(name)}
          </Typography>
        )}
      </Touchable>
    </Animated.View>
  );
}

export function TabDock({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactNode {
  const {shadow} = useColours();
  const unread = useUnreadMessages() ?? 0;
  const invites = useReceivedInvites().data ?? [];
  return (
    <View
      role="tablist"
      className="absolute inset-x-3 flex-row rounded-full border border-rim bg-card p-[7px]"
      style={{
        bottom: Math.max(insets.bottom + 8, 16),
        boxShadow: `0 6px 24px ${shadow}`,
      }}>
      {state.routes.map(({key, name}, index) => (
        <DockTab
          key={key}
          // A tab bar is told its routes' names only as strings.
          name={name as TabProps['name']}
          active={index === state.index}
          count={name === 'Inbox' ? unread + invites.length : undefined}
          onPress={() => navigation.navigate(name)}
        />
      ))}
    </View>
  );
}
