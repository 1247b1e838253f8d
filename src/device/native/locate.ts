import type {Coordinates} from '@hitoase/contract/regions';
import Geolocation from '@react-native-community/geolocation';
import {PermissionsAndroid, Platform} from 'react-native';
import type {Device} from '../device';

const isAndroid = Platform.OS === 'android';

/** Android gives an app with coarse location only one fix in 10 minutes. */
const FIX_LASTS_MS = (isAndroid ? 11 : 1) * 60_000;

Geolocation.setRNConfiguration({
  // On Android it would ask at each call for precise location, which we don't use.
  skipPermissionRequests: isAndroid,
  authorizationLevel: 'whenInUse',
  enableBackgroundLocationUpdates: false,
});

const isRefused = async (): Promise<boolean> =>
  isAndroid &&
  (await PermissionsAndroid.request(
    'android.permission.ACCESS_COARSE_LOCATION',
  )) !== 'granted';

const readPosition = (): Promise<Coordinates | null> =>
  new Promise(resolve =>
    Geolocation.getCurrentPosition(
      ({coords}) => resolve({lat: coords.latitude, lng: coords.longitude}),
      () => resolve(null),
      // Long, because on iOS the timeout runs while the user reads the permission prompt.
      {timeout: 30_000, maximumAge: FIX_LASTS_MS},
    ),
  );

export const locate: Device['locate'] = async () =>
  (await isRefused()) ? null : readPosition();
