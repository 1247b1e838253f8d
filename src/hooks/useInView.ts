import {useIsFocused} from '@react-navigation/native';
import {focusManager} from '@tanstack/react-query';
import {useSyncExternalStore} from 'react';

const watchForeground = (onChange: () => void): (() => void) =>
  focusManager.subscribe(onChange);

/** Whether the user can see this screen: it is in front, and so is the app. */
export function useInView(): boolean {
  const inForeground = useSyncExternalStore(watchForeground, () =>
    focusManager.isFocused(),
  );
  return useIsFocused() && inForeground;
}
