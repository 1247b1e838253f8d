import {clsx} from 'clsx';
import type {ReactNode} from 'react';
import {View} from 'react-native';

interface Props {
  /** From 0 to 1. */
  share: number;
  className?: string;
}

export const ProgressBar = ({share, className}: Props): ReactNode => (
  <View
    className={clsx('h-1.5 overflow-hidden rounded-full bg-raised', className)}>
    <View
      className="h-full rounded-full bg-accent"
      style={{width: `${share * 100}%`}}
    />
  </View>
);
