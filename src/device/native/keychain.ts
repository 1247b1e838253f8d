import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type {TokenStorage} from '../device';

const service = 'hitoase.session';

export const keychain: TokenStorage = {
  async read() {
    const stored = await getGenericPassword({service});
    return stored ? stored.password : null;
  },
  write: secret =>
    setGenericPassword('session', secret, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),
  clear: () => resetGenericPassword({service}),
};
