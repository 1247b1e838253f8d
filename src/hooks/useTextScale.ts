import clamp from 'lodash/clamp';
import {useWindowDimensions} from 'react-native';
import {TEXT_SCALE_MAX} from '../constants/layout';

/** How much a box of a fixed size must grow to hold its text. */
export const useTextScale = (): number =>
  clamp(useWindowDimensions().fontScale, 1, TEXT_SCALE_MAX);
