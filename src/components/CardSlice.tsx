import {clsx} from 'clsx';
import type {ReactNode} from 'react';
import {View} from 'react-native';

interface Props {
  index: number;
  of?: unknown[];
  children: ReactNode;
}

/** One row of a recycling list, whose rows together look like a `Card`. */
export const CardSlice = ({
  index,
  of: rows = [],
  children,
}: Props): ReactNode => (
  <View
    className={clsx(
      'border-x border-rim bg-card px-4',
      index === 0 && 'mt-1 rounded-t-3xl border-t pt-2',
      index === rows.length - 1 && 'rounded-b-3xl border-b pb-2',
    )}>
    {children}
  </View>
);
