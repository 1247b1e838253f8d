import {useWindowDimensions} from 'react-native';

/** Whether the screen is short of this width, or large text makes it so. */
export function useNarrow(needed = 360): boolean {
  const {width, fontScale} = useWindowDimensions();
  return width / Math.max(1, fontScale) < needed;
}
