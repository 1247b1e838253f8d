import {useEffect, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, View} from 'react-native';
import Animated, {FadeInDown, FadeOutDown} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useCelebratedBadge} from '../../hooks/badges/useCelebratedBadge';
import {useColours} from '../../hooks/useTheme';
import {Typography} from '../Typography';
import {BadgeArt} from './BadgeArt';
import {Confetti} from './Confetti';

/** Above the dock, or a bottom bar with its banner. The top is for toasts. */
const BOTTOM_OFFSET = 148;

/** It takes no focus, and taps go through it to the screen below. */
export function BadgeCelebration({paused}: {paused: boolean}): ReactNode {
  const {t} = useTranslation();
  const {bottom} = useSafeAreaInsets();
  const {shadow} = useColours();
  const badge = useCelebratedBadge(paused);
  const name = badge && t(`badgeTypes.${badge.code}.name`);
  const headline = name && `${t('badges.new')}: ${name}`;

  useEffect(() => {
    if (headline) {
      AccessibilityInfo.announceForAccessibility(headline);
    }
  }, [headline]);

  return (
    <View
      aria-hidden
      // The minimum height stops a leaving badge from jumping as the next one enters.
      className="pointer-events-none absolute inset-x-5 min-h-14 items-center"
      style={{bottom: bottom + BOTTOM_OFFSET}}>
      {badge && (
        <Animated.View
          key={badge.code}
          entering={FadeInDown}
          exiting={FadeOutDown}>
          <View
            className="flex-row items-center gap-2.5 rounded-full border-2 border-accent bg-card py-1 pl-3 pr-5"
            style={{boxShadow: `0 4px 16px ${shadow}`}}>
            <View>
              <Confetti />
              <BadgeArt badge={badge} size={44} />
            </View>
            <View className="shrink">
              <Typography variant="caption" tone="accent-text">
                {t('badges.new')}
              </Typography>
              <Typography variant="subheading">{name}</Typography>
            </View>
          </View>
        </Animated.View>
      )}
    </View>
  );
}
