import {getDevice} from '../device/device';
import {usePreferences} from '../store/preferences';

/** Touches the reporter only once tracking is, or was, allowed. */
export const followTrackingChoice = (): (() => void) =>
  usePreferences.subscribe(({tracking}, before) => {
    const allowed = tracking === 'allowed';
    if (allowed !== (before.tracking === 'allowed')) {
      void getDevice().crashReporter.setEnabled(allowed);
    }
  });

export function reportCrash(error: Error): void {
  if (usePreferences.getState().tracking === 'allowed') {
    getDevice().crashReporter.record(error);
  }
}
