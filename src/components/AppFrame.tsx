import type {PropsWithChildren, ReactNode} from 'react';
import {StatusBar, useColorScheme, View} from 'react-native';
import {SchemeContext} from '../hooks/useTheme';
import {usePreferences} from '../store/preferences';
import {ThemeScope} from './ThemeScope';
import {Toasts} from './Toasts';

/** The theme, and the centred column that holds every screen. */
export function AppFrame({children}: PropsWithChildren): ReactNode {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = usePreferences(preferences => preferences.theme);
  const scheme = theme === 'system' ? system : theme;
  return (
    <SchemeContext value={scheme}>
      <StatusBar
        barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      <ThemeScope className="flex-1 items-center bg-page">
        <View className="w-full max-w-page flex-1 overflow-hidden">
          {children}
          <Toasts />
        </View>
      </ThemeScope>
    </SchemeContext>
  );
}
