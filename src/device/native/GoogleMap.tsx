import {
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import {StyleSheet} from 'react-native';
import MapView, {
  Marker,
  PROVIDER_GOOGLE,
  type Camera as GoogleCamera,
  type MapStyleElement,
} from 'react-native-maps';
import {useReducedMotion} from 'react-native-reanimated';
import {MOTION_MS} from '../../constants/layout';
import {mapColours, type MapColours} from '../../constants/mapColours';
import {MAX_ZOOM, MIN_ZOOM, type Camera} from '../../utils/mercator';
import type {MapMarker, MapSurfaceProps} from '../map';

const MARKER_DRAWN_MS = 500;

const paint = (
  featureType: string,
  elementType: string,
  color: string,
): MapStyleElement => ({featureType, elementType, stylers: [{color}]});

const styleOf = (colours: MapColours): MapStyleElement[] => [
  paint('all', 'geometry', colours.land),
  paint('all', 'labels.text.fill', colours.name),
  paint('all', 'labels.text.stroke', colours.land),
  paint('administrative', 'geometry.stroke', colours.border),
  paint('landscape.man_made', 'geometry.stroke', colours.border),
  paint('poi.park', 'geometry', colours.park),
  paint('poi.sports_complex', 'geometry', colours.park),
  paint('road', 'geometry', colours.street),
  paint('transit.line', 'geometry', colours.border),
  paint('water', 'geometry', colours.sea),
  {elementType: 'labels.icon', stylers: [{saturation: -100}]},
  {featureType: 'poi.business', stylers: [{visibility: 'off'}]},
];

const toGoogle = ({lat, lng, zoom}: Camera): GoogleCamera => ({
  center: {latitude: lat, longitude: lng},
  zoom,
  heading: 0,
  pitch: 0,
});

function DrawnMarker({marker}: {marker: MapMarker}): ReactNode {
  // A tracked marker is redrawn on every frame, which makes panning stutter.
  const [tracked, setTracked] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setTracked(false), MARKER_DRAWN_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Marker
      coordinate={{latitude: marker.lat, longitude: marker.lng}}
      anchor={{x: 0.5, y: 0.5}}
      accessibilityLabel={marker.label}
      tracksViewChanges={tracked}
      stopPropagation
      onPress={marker.onPress}>
      {marker.look}
    </Marker>
  );
}

export function GoogleMap({
  ref,
  initialCamera,
  label,
  scheme,
  markers,
  still,
  showsUser,
  inset = 0,
  onIdle,
  onPress,
}: MapSurfaceProps): ReactNode {
  const map = useRef<MapView>(null);
  const instant = useReducedMotion() || still;
  const [ready, setReady] = useState(false);
  const [start] = useState(() => toGoogle(initialCamera));
  // Held as state, because a map that is not ready yet drops commands.
  const [target, setTarget] = useState<GoogleCamera>();

  useImperativeHandle(ref, () => ({
    moveTo: camera => setTarget(toGoogle(camera)),
  }));
  useEffect(() => {
    if (ready && target && instant) {
      map.current?.setCamera(target);
    } else if (ready && target) {
      map.current?.animateCamera(target, {duration: MOTION_MS});
    }
  }, [ready, target, instant]);

  const reportCamera = (): void =>
    void map.current
      ?.getCamera()
      .then(({center, zoom = initialCamera.zoom}) =>
        onIdle?.({lat: center.latitude, lng: center.longitude, zoom}),
      );

  return (
    <MapView
      ref={map}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      accessibilityLabel={label}
      initialCamera={start}
      customMapStyle={styleOf(mapColours[scheme])}
      // Keeps Google's logo in view, and the centre in the middle.
      mapPadding={
        ready ? {top: inset, bottom: inset, left: 0, right: 0} : undefined
      }
      minZoomLevel={MIN_ZOOM}
      maxZoomLevel={MAX_ZOOM}
      scrollEnabled={!still}
      zoomEnabled={!still}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      showsIndoors={false}
      moveOnMarkerPress={false}
      showsMyLocationButton={false}
      showsUserLocation={showsUser}
      onMapReady={() => setReady(true)}
      onRegionChangeComplete={onIdle && reportCamera}
      onPress={({nativeEvent}) =>
        nativeEvent.action !== 'marker-press' && onPress?.()
      }>
      {markers?.map(marker => (
        <DrawnMarker key={marker.key} marker={marker} />
      ))}
    </MapView>
  );
}
