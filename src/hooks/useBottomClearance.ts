import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {DOCK_CLEARANCE, GUTTER} from '../constants/layout';

/** The space that lets content scroll clear of the home bar and the tab dock. */
export function useBottomClearance(): number {
  const inTab = useContext(BottomTabBarHeightContext) !== undefined;
  return useSafeAreaInsets().bottom + (inTab ? DOCK_CLEARANCE : GUTTER);
}
