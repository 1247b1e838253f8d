import {useWindowDimensions} from 'react-native';
import {useTextScale} from './useTextScale';

const TALL = 800;

/** Whether the screen has little height for pinned rows, or large text makes it so. */
export function useIsShort(): boolean {
  const {height} = useWindowDimensions();
  return height / useTextScale() < TALL;
}
