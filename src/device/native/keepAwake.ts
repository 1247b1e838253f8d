import {activateKeepAwakeAsync, deactivateKeepAwake} from 'expo-keep-awake';
import noop from 'lodash/noop';

// Android refuses both once the activity has gone, and then no screen is left to keep on.
export function keepAwake(): () => void {
  activateKeepAwakeAsync().catch(noop);
  return () => void deactivateKeepAwake().catch(noop);
}
