import {useEffect, useEffectEvent} from 'react';
import {BackHandler, Platform} from 'react-native';

/** While active, Android's back button does this and nothing else. */
export function useAndroidBack(active: boolean, onBack: () => void): void {
  // The newest listener wins, so a render must not add this one again.
  const goBack = useEffectEvent(onBack);
  useEffect(() => {
    if (active && Platform.OS === 'android') {
      const listener = BackHandler.addEventListener('hardwareBackPress', () => {
        goBack();
        return true;
      });
      return () => listener.remove();
    }
  }, [active]);
}
