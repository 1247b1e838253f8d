import type {Area} from '@hitoase/contract/discovery';
import {isInJapan, regionCentres, type Region} from '@hitoase/contract/regions';
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type RefObject,
} from 'react';
import {useTranslation} from 'react-i18next';
import {getDevice} from '../../device/device';
import type {MapHandle} from '../../device/map';
import {discoveryApi} from '../../services/discoveryApi';
import {useFilters} from '../../store/filters';
import type {Camera} from '../../utils/mercator';
import {areaAround, cameraToFit, type Size} from '../../utils/pins';
import {popToast} from '../../utils/toast';

interface MapCamera {
  map: RefObject<MapHandle | null>;
  /** Where the map last came to rest. */
  camera: Camera;
  setCamera: (camera: Camera) => void;
  located: boolean;
  goToUser: () => Promise<void>;
}

const ALL_JAPAN: Area = [122, 20, 155, 46];
const REGION_ZOOM = 10.5;
const NEARBY_ZOOM = 11.5;

const regionCamera = (region: Region): Camera => ({
  ...regionCentres[region],
  zoom: REGION_ZOOM,
});

/** Approximate, because a map stops only near the position that it was sent to. */
const isSameView = (a: Camera, b: Camera): boolean =>
  Math.hypot(a.lat - b.lat, a.lng - b.lng, a.zoom - b.zoom) < 0.005;

async function overEventsOf(region: Region, size: Size): Promise<Camera> {
  const {items} = await discoveryApi.map({region, area: ALL_JAPAN.join()});
  if (items.length === 0) {
    return regionCamera(region);
  }
  const fitted = cameraToFit(
    items.map(({area}) => area).reduce(areaAround),
    size,
  );
  return {...fitted, zoom: Math.min(REGION_ZOOM, fitted.zoom)};
}

/** Looks at the filtered region's events, or else the user, or else their home region. */
export function useMapCamera(home: Region, size: Size): MapCamera {
  const {t} = useTranslation();
  const {region} = useFilters();
  const map = useRef<MapHandle>(null);
  const [camera, setCamera] = useState(regionCamera(region ?? home));
  const [located, setLocated] = useState(false);

  async function findUser(): Promise<Camera | null> {
    const at = await getDevice().locate();
    setLocated(Boolean(at));
    return at && {...at, zoom: NEARBY_ZOOM};
  }

  const startAt = useEffectEvent((user: Camera | null) => {
    // A fix can take seconds, and by then the user may be looking elsewhere.
    const untouched = !region && isSameView(camera, regionCamera(home));
    if (user && untouched && isInJapan(user)) {
      map.current?.moveTo(user);
    }
  });
  useEffect(() => void findUser().then(user => startAt(user)), []);

  const fitUnlessMoved = useEffectEvent(
    (asked: Region, before: Camera, fitted: Camera) => {
      const untouched = [before, regionCamera(asked)].some(view =>
        isSameView(camera, view),
      );
      if (asked === region && untouched) {
        map.current?.moveTo(fitted);
      }
    },
  );
  const showRegion = useEffectEvent((asked: Region) => {
    // The capital shows at once, and stays if the server can't be reached.
    map.current?.moveTo(regionCamera(asked));
    overEventsOf(asked, size).then(
      fitted => fitUnlessMoved(asked, camera, fitted),
      () => {},
    );
  });
  useEffect(() => region && showRegion(region), [region]);

  const showHome = useEffectEvent(() => {
    if (!region) {
      map.current?.moveTo(regionCamera(home));
    }
  });
  useEffect(() => showHome(), [home]);

  async function goToUser(): Promise<void> {
    const user = await findUser();
    map.current?.moveTo(user ?? regionCamera(home));
    if (!user) {
      popToast(t('map.noLocation', {region: t(`regions.${home}`)}), 'info');
    }
  }

  return {map, camera, setCamera, located, goToUser};
}
