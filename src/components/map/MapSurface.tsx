import {useContext, type ReactNode} from 'react';
import {getDevice} from '../../device/device';
import type {MapSurfaceProps} from '../../device/map';
import {SchemeContext} from '../../hooks/useTheme';

/** Fills its parent with the device's map, in the app's theme. */
export function MapSurface(props: Omit<MapSurfaceProps, 'scheme'>): ReactNode {
  const {MapView} = getDevice();
  return <MapView scheme={useContext(SchemeContext)} {...props} />;
}
