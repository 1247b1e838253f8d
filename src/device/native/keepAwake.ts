import {activateKeepAwakeAsync, deactivateKeepAwake} from 'expo-keep-awake';
import noop from 'lodash/noop';
import uniqueId from 'lodash/uniqueId';

// Android refuses both once the activity has gone, and then no screen is left to keep on.
export function keepAwake(): () => void {
  const tag = uniqueId('screen');
  activateKeepAwakeAsync(tag).catch(noop);
  return () => void deactivateKeepAwake(tag).catch(noop);
}
