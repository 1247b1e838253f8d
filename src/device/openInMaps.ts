import type {Place} from '@hitoase/contract/venues';
import {Linking, Platform} from 'react-native';

/** A plain link, which the phone's maps app takes, or else its browser. */
export const openInMaps = ({name, lat, lng}: Place): Promise<unknown> =>
  Linking.openURL(
    Platform.OS === 'ios'
      ? `https://maps.apple.com/?ll=${lat},${lng}&q=${encodeURIComponent(name)}`
      : `https://www.google.com/maps/search/?api=1&query=${lat}%2C${lng}`,
  );
