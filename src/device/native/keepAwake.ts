import {activateKeepAwakeAsync, deactivateKeepAwake} from 'expo-keep-awake';
import noop from 'lodash/noop';
import uniqueId from 'lodash/uniqueId';

// Errors are ignored: Android throws only once there is no screen left to keep on.
export function keepAwake(): () => void {
  const tag = uniqueId('screen');
  activateKeepAwakeAsync(tag).catch(noop);
  return () => void deactivateKeepAwake(tag).catch(noop);
}
