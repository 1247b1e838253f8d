import {clsx} from 'clsx';
import type {ReactNode} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useIsNarrow} from '../../hooks/useIsNarrow';
import {ActionButton} from '../ActionButton';
import {Icon, type Glyph} from '../Icon';
import {IconDisc} from '../IconDisc';
import {Typography} from '../Typography';

interface Props {
  icon: Glyph;
  title: string;
  message: string;
  action?: {label: string; onPress: () => void};
  /** For part of a screen. */
  compact?: boolean;
}

/** On a shorter screen, a compact state has its button beside its title, to keep it in sight. */
const ROOM_TO_STACK = 800;

export function EmptyState({
  icon,
  title,
  message,
  action,
  compact,
}: Props): ReactNode {
  const {height} = useWindowDimensions();
  const {top, bottom} = useSafeAreaInsets();
  const narrow = useIsNarrow();
  const short = height - top - bottom < ROOM_TO_STACK;
  const smallIcon = compact || (short && narrow);

  if (compact && short) {
    return (
      <View className="gap-1 py-1">
        <View className="min-h-11 flex-row items-center gap-3">
          {!(narrow && action) && <IconDisc icon={icon} />}
          <Typography role="heading" variant="label" className="flex-1">
            {title}
          </Typography>
          {action && <ActionButton {...action} compact />}
        </View>
        <Typography variant="caption" tone="soft">
          {message}
        </Typography>
      </View>
    );
  }
  return (
    <View
      className={clsx(
        'items-center px-2',
        compact ? 'gap-2 py-4' : ['gap-3', short ? 'py-8' : 'py-16'],
      )}>
      <View
        className={clsx(
          'rounded-full bg-accent-soft',
          smallIcon ? 'p-5' : 'p-[34px]',
        )}>
        <Icon glyph={icon} tone="accent-text" size={smallIcon ? 32 : 52} />
      </View>
      <Typography
        role="heading"
        variant={compact ? 'subheading' : 'heading'}
        className="text-center">
        {title}
      </Typography>
      <Typography tone="soft" className="max-w-72 text-center">
        {message}
      </Typography>
      {action && (
        <ActionButton {...action} compact={compact} className="mt-1 min-w-44" />
      )}
    </View>
  );
}
