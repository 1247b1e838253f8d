import type {Coordinates} from '@hitoase/contract/regions';
import {clsx} from 'clsx';
import {useEffect, useRef, type ReactNode} from 'react';
import {View} from 'react-native';
import Svg, {Circle, Ellipse, Path} from 'react-native-svg';
import type {MapHandle} from '../../device/map';
import {useColours} from '../../hooks/useTheme';
import {MapSurface} from './MapSurface';

interface Props {
  at: Coordinates;
  label: string;
  zoom?: number;
  /** Lets the user drag the map under the pin. Without it, the map is still. */
  onMove?: (to: Coordinates) => void;
  /** Gives it its size and corners. */
  className: string;
}

const STREET_ZOOM = 15;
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
  const colours = useColours();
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
        onSettle={onMove && report}
      />
      <View aria-hidden className="pointer-events-none pb-11">
        <Svg width={40} height={52} viewBox="0 0 40 52">
          <Ellipse cx={20} cy={48} rx={8} ry={3} fill={colours.shadow} />
          <Path
            d="M20 48C13 39 3 31 3 19a17 17 0 0 1 34 0c0 12-10 20-17 29z"
            fill={colours.accent}
            stroke={colours['on-tile']}
            strokeWidth={2}
            strokeLinejoin="round"
          />
          <Circle cx={20} cy={19} r={6} fill={colours['on-tile']} />
        </Svg>
      </View>
    </View>
  );
}
