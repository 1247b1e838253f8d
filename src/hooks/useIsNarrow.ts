import {useWindowDimensions} from 'react-native';
import {useTextScale} from './useTextScale';

/** Whether the screen is short of this width, or large text makes it so. */
export function useIsNarrow(needed = 360): boolean {
  const {width} = useWindowDimensions();
  return width / useTextScale() < needed;
}
