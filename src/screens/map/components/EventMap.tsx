import type {MapSpot} from '@hitoase/contract/discovery';
import type {Region} from '@hitoase/contract/regions';
import Gps from 'iconsax-react-nativejs/dist/esm/Gps';
import {useMemo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {FilterBar} from '../../../components/discovery/FilterBar';
import {IconButton} from '../../../components/IconButton';
import {MapSurface} from '../../../components/map/MapSurface';
import type {MapMarker} from '../../../device/map';
import {useMapCamera} from '../../../hooks/discovery/useMapCamera';
import {useMapSpots} from '../../../hooks/discovery/useMapSpots';
import {useBottomClearance} from '../../../hooks/useBottomClearance';
import {useColours} from '../../../hooks/useTheme';
import {coordinatesAt} from '../../../utils/mercator';
import {
  areaInView,
  cameraToOpen,
  clusterSpots,
  contains,
  successorOf,
  type Size,
} from '../../../utils/pins';
import {MapStatus} from './MapStatus';
import {Pin} from './Pin';
import {PinEvents} from './PinEvents';

interface Props {
  home: Region;
  size: Size;
}

/** How far above the middle an open pin sits, as a share of the screen's height. */
const OPEN_PIN_LIFT = 0.22;
const UNDER_CHIPS = 140;

export function EventMap({home, size}: Props): ReactNode {
  const {t} = useTranslation();
  const {top} = useSafeAreaInsets();
  const {shadow} = useColours();
  const bottom = useBottomClearance();
  const {map, camera, setCamera, located, goToUser} = useMapCamera(home, size);
  const [tapped, setTapped] = useState<MapSpot>();
  const {zoom} = camera;
  const view = areaInView(camera, size);
  const {spots, request} = useMapSpots(view);
  const allPins = useMemo(() => clusterSpots(spots ?? [], zoom), [spots, zoom]);
  const pins = allPins.filter(pin => contains(view, pin));
  // Zooming and refetching remake the pins, so the nearest replaces the one tapped.
  const open = tapped && successorOf(tapped, pins);
  const close = (): void => setTapped(undefined);

  function press(pin: MapSpot): void {
    const closer = cameraToOpen(pin, zoom, size);
    const lift = {x: 0, y: size.height * OPEN_PIN_LIFT};
    setTapped(closer ? undefined : pin);
    map.current?.moveTo(
      closer ?? {...coordinatesAt({...pin, zoom}, lift), zoom},
    );
  }

  function toMarker(pin: MapSpot): MapMarker {
    const {lat, lng, count, sport} = pin;
    const events = t('map.events', {count});
    return {
      key: [lat, lng, count, sport, pin === open].join(),
      lat,
      lng,
      label: sport ? `${t(`sports.${sport}`)}, ${events}` : events,
      look: <Pin spot={pin} open={pin === open} />,
      onPress: () => press(pin),
    };
  }

  return (
    <View className="flex-1">
      <MapSurface
        ref={map}
        label={t('map.label')}
        initialCamera={camera}
        markers={pins.map(toMarker)}
        showsUser={located}
        inset={bottom}
        onIdle={setCamera}
        onPress={close}
      />
      <View
        className="rounded-b-3xl bg-card pb-4"
        style={{paddingTop: top + 16, boxShadow: `0 2px 16px ${shadow}`}}>
        <FilterBar onCard />
      </View>
      <View
        className="absolute max-w-[90%] self-center"
        style={{top: top + UNDER_CHIPS}}>
        {!open && <MapStatus request={request} pins={pins} />}
      </View>
      <IconButton
        icon={Gps}
        label={t('map.locate')}
        className="absolute right-5"
        style={{bottom}}
        onPress={() => void goToUser()}
      />
      {open && <PinEvents key={open.area.join()} pin={open} onClose={close} />}
    </View>
  );
}
