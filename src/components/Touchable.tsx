import {clsx} from 'clsx';
import type {ComponentProps, ReactNode} from 'react';
import {Pressable} from 'react-native';

export type TouchableProps = ComponentProps<typeof Pressable>;

/** Anything that can be tapped: it has a role and shows that it was pressed. */
export const Touchable = ({className, ...props}: TouchableProps): ReactNode => (
  <Pressable
    role="button"
    className={clsx('active:opacity-70', className)}
    {...props}
  />
);
