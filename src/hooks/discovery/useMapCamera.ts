import type {Area} from '@hitoase/contract/discovery';
import {regionCentres, type Region} from '@hitoase/contract/regions';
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
import {useFilters} from '../../store/filters';
import type {Camera} from '../../utils/mercator';
import {contains} from '../../utils/pins';
import {popToast} from '../../utils/toast';

interface MapCamera {
  map: RefObject<MapHandle | null>;
  /** Where the map last came to rest. */
  camera: Camera;
  setCamera: (camera: Camera) => void;
  located: boolean;
  goToUser: () => Promise<void>;
}

const JAPAN: Area = [122, 24, 146, 46];
const REGION_ZOOM = 10.5;
const NEARBY_ZOOM = 11.5;

const over = (region: Region): Camera => ({
  ...regionCentres[region],
  zoom: REGION_ZOOM,
});

/** Nearly, because a map comes to rest only close to where it was sent. */
const isSameView = (a: Camera, b: Camera): boolean =>
  Math.hypot(a.lat - b.lat, a.lng - b.lng, a.zoom - b.zoom) < 0.005;

/** Looks at the filter's region, or else the user, or else their home region. */
export function useMapCamera(home: Region): MapCamera {
  const {t} = useTranslation();
  const {region} = useFilters();
  const map = useRef<MapHandle>(null);
  const [camera, setCamera] = useState(over(region ?? home));
  const [located, setLocated] = useState(false);

  async function findUser(): Promise<Camera | null> {
    const at = await getDevice().locate();
    setLocated(Boolean(at));
    return at && {...at, zoom: NEARBY_ZOOM};
  }

  const startAt = useEffectEvent((user: Camera | null) => {
    // A fix can take seconds, and by then the user may be looking elsewhere.
    const untouched = !region && isSameView(camera, over(home));
    if (user && untouched && contains(JAPAN, user)) {
      map.current?.moveTo(user);
    }
  });
  useEffect(() => void findUser().then(user => startAt(user)), []);
  useEffect(() => region && map.current?.moveTo(over(region)), [region]);

  async function goToUser(): Promise<void> {
    const user = await findUser();
    map.current?.moveTo(user ?? over(home));
    if (!user) {
      popToast(t('map.noLocation', {region: t(`regions.${home}`)}), 'info');
    }
  }

  return {map, camera, setCamera, located, goToUser};
}
