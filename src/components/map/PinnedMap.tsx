import type {Coordinates} from '@hitoase/contract/regions';
import {clsx} from 'clsx';
import {useEffect, useRef, type ReactNode} from 'react';
import {View} from 'react-native';
import type {MapHandle} from '../../device/map';
import {MapSurface} from './MapSurface';
import {VenuePin} from './VenuePin';

interface Props {
  at: Coordinates;
  label: string;
  zoom?: number;
  /** Lets the user drag the map under the pin. Without it, the map is still. */
  onMove?: (to: Coordinates) => void;
  /** Must set the size and corners. */
  className: string;
}

export const STREET_ZOOM = 15;
/** About two metres: a map comes to rest only nearly where it was sent. */
const DRIFT = 0.00002;

const isSamePlace = (a: Coordinates, b: Coordinates): boolean =>
  Math.hypot(a.lat - b.lat, a.lng - b.lng) < DRIFT;

/** A map with a pin fixed at its centre. It follows `at`. */
export function PinnedMap({
  at: {lat, lng},
  label,
  zoom = STREET_ZOOM,
  onMove,
  className,
}: Props): ReactNode {
  const map = useRef<MapHandle>(null);
  const centre = useRef({lat, lng});

  useEffect(() => {
    if (!isSamePlace(centre.current, {lat, lng})) {
      centre.current = {lat, lng};
      map.current?.moveTo({lat, lng, zoom});
    }
  }, [lat, lng, zoom]);

  function report(camera: Coordinates): void {
    if (!isSamePlace(centre.current, camera)) {
      centre.current = {lat: camera.lat, lng: camera.lng};
      onMove?.(centre.current);
    }
  }

  return (
    <View
      className={clsx(
        'items-center justify-center overflow-hidden bg-raised',
        !onMove && 'pointer-events-none',
        className,
      )}>
      <MapSurface
        ref={map}
        label={label}
        initialCamera={{lat, lng, zoom}}
        still={!onMove}
        onIdle={onMove && report}
      />
      <VenuePin />
    </View>
  );
}
