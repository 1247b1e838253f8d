import {useEffect} from 'react';
import {BackHandler, Platform} from 'react-native';

/** While active, Android's back button does this and leaves no screen. */
export function useAndroidBack(active: boolean, onBack: () => void): void {
  useEffect(() => {
    if (active && Platform.OS === 'android') {
      const listener = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack();
        return true;
      });
      return () => listener.remove();
    }
  }, [active, onBack]);
}
