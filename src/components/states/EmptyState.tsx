import type {ReactNode} from 'react';
import {View} from 'react-native';
import {ActionButton} from '../ActionButton';
import {Icon, type Glyph} from '../Icon';
import {Typography} from '../Typography';

interface Props {
  icon: Glyph;
  title: string;
  message: string;
  action?: {label: string; onPress: () => void};
}

export const EmptyState = ({
  icon,
  title,
  message,
  action,
}: Props): ReactNode => (
  <View className="items-center gap-3 px-4 py-16">
    <View className="h-[120px] w-[120px] items-center justify-center rounded-full bg-accent-soft">
      <Icon glyph={icon} tone="accent-text" size={52} />
    </View>
    <Typography role="heading" variant="heading" className="text-center">
      {title}
    </Typography>
    <Typography tone="soft" className="text-center">
      {message}
    </Typography>
    {action && <ActionButton {...action} className="mt-1 min-w-44" />}
  </View>
);
