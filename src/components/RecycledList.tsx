import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import {useLayoutEffect, useRef, type ReactNode, type Ref} from 'react';
import {View, type ViewProps} from 'react-native';

/**
 * A measurement can arrive after its cell was given to another row. If the list
 * got shorter meanwhile, FlashList's handler for the old row throws "not enough
 * layouts", so the cell reports to the handler that it has by then.
 */
function Cell({onLayout, ...props}: ViewProps): ReactNode {
  const latest = useRef(onLayout);
  useLayoutEffect(() => {
    latest.current = onLayout;
    return () => (latest.current = undefined);
  }, [onLayout]);
  return <View {...props} onLayout={event => latest.current?.(event)} />;
}

/** A `FlashList` whose data may get shorter at any moment. */
export const RecycledList = <Item,>(
  props: FlashListProps<Item> & {ref?: Ref<FlashListRef<Item>>},
): ReactNode => <FlashList CellRendererComponent={Cell} {...props} />;
