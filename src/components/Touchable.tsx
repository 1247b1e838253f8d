import {clsx} from 'clsx';
import {
  useLayoutEffect,
  useRef,
  type ComponentProps,
  type ReactNode,
} from 'react';
import {Pressable} from 'react-native';
import {recordTap, shieldTap, type Tap} from '../store/tapShield';

export type TouchableProps = ComponentProps<typeof Pressable>;

/** Anything that can be tapped: it has a role and shows that it was pressed. */
export function Touchable({
  className,
  onPressIn,
  ...props
}: TouchableProps): ReactNode {
  const tap = useRef<Tap>(undefined);
  // A double tap must not press what takes this one's place.
  useLayoutEffect(() => () => tap.current && shieldTap(tap.current), []);
  return (
    <Pressable
      role="button"
      className={clsx('active:opacity-70', className)}
      onPressIn={event => {
        tap.current = recordTap(event.nativeEvent);
        onPressIn?.(event);
      }}
      {...props}
    />
  );
}
