import {clsx} from 'clsx';
import type {ReactNode} from 'react';
import {View, type ViewProps} from 'react-native';
import {Touchable} from './Touchable';

interface Props extends ViewProps {
  onPress?: () => void;
  /** For a stack of `ListRow`s, which bring their own height. */
  rows?: boolean;
}

export function Card({onPress, rows, className, ...props}: Props): ReactNode {
  const look = clsx(
    'rounded-3xl border border-rim bg-card px-4',
    rows ? 'py-2' : 'py-4',
    className,
  );
  return onPress ? (
    <Touchable onPress={onPress} className={look} {...props} />
  ) : (
    <View className={look} {...props} />
  );
}
