import {clsx} from 'clsx';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Typography} from './Typography';

interface Props {
  count?: number;
  className?: string;
}

export const CountBadge = ({count = 0, className}: Props): ReactNode =>
  count > 0 && (
    <View
      className={clsx(
        'min-h-5 min-w-5 items-center justify-center rounded-full bg-accent px-1.5',
        className,
      )}>
      <Typography variant="tag" tone="on-tile" maxFontSizeMultiplier={1.2}>
        {count > 99 ? '99+' : count}
      </Typography>
    </View>
  );
