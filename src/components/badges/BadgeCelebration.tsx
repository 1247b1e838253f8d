import {useEffect, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, View} from 'react-native';
import Animated, {FadeInDown, FadeOutDown} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useCelebratedBadge} from '../../hooks/badges/useCelebratedBadge';
import {Typography} from '../Typography';
import {BadgeArt} from './BadgeArt';
import {Confetti} from './Confetti';

/** Above the dock, or a bottom bar with its banner. The top is for toasts. */
const BOTTOM_OFFSET = 148;

/** It takes no focus, and taps go through it to the screen below. */
export function BadgeCelebration({paused}: {paused: boolean}): ReactNode {
  const {t} = useTranslation();
  const {bottom} = useSafeAreaInsets();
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
          <View className="flex-row items-center gap-2.5 rounded-full bg-ink py-1.5 pl-3 pr-5">
            <View>
              <Confetti />
              <BadgeArt badge={badge} size={44} />
            </View>
            <View className="shrink">
              <Typography variant="caption" tone="on-ink">
                {t('badges.new')}
              </Typography>
              <Typography variant="subheading" tone="on-ink">
                {name}
              </Typography>
            </View>
          </View>
        </Animated.View>
      )}
    </View>
  );
}
