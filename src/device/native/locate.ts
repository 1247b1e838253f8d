import Geolocation from '@react-native-community/geolocation';
import type {Device} from '../device';

Geolocation.setRNConfiguration({
  skipPermissionRequests: false,
  authorizationLevel: 'whenInUse',
  enableBackgroundLocationUpdates: false,
});

export const locate: Device['locate'] = () =>
  new Promise(resolve =>
    Geolocation.getCurrentPosition(
      ({coords}) => resolve({lat: coords.latitude, lng: coords.longitude}),
      () => resolve(null),
      // On iOS the time runs while the user reads the question.
      {timeout: 30_000, maximumAge: 60_000},
    ),
  );
