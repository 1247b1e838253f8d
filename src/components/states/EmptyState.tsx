import {clsx} from 'clsx';
import type {ReactNode} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {ActionButton} from '../ActionButton';
import {Icon, type Glyph} from '../Icon';
import {Typography} from '../Typography';

interface Props {
  icon: Glyph;
  title: string;
  message: string;
  action?: {label: string; onPress: () => void};
  /** For part of a screen. */
  compact?: boolean;
}

/** On a shorter screen, a compact state's icon would push its words out of sight. */
const ROOM_FOR_ICON = 700;

export function EmptyState({
  icon,
  title,
  message,
  action,
  compact,
}: Props): ReactNode {
  const {height} = useWindowDimensions();
  return (
    <View
      className={clsx(
        'items-center px-4',
        compact ? 'gap-2 py-4' : 'gap-3 py-16',
      )}>
      {(!compact || height >= ROOM_FOR_ICON) && (
        <View
          className={clsx(
            'rounded-full bg-accent-soft',
            compact ? 'p-5' : 'p-[34px]',
          )}>
          <Icon glyph={icon} tone="accent-text" size={compact ? 32 : 52} />
        </View>
      )}
      <Typography
        role="heading"
        variant={compact ? 'subheading' : 'heading'}
        className="text-center">
        {title}
      </Typography>
      <Typography tone="soft" className="text-center">
        {message}
      </Typography>
      {action && (
        <ActionButton {...action} compact={compact} className="mt-1 min-w-44" />
      )}
    </View>
  );
}
