import 'intl-pluralrules';
import {PersistQueryClientProvider} from '@tanstack/react-query-persist-client';
import type {ReactNode} from 'react';
import {I18nextProvider} from 'react-i18next';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {AppFrame} from './src/components/AppFrame';
import {ErrorBoundary} from './src/components/states/ErrorBoundary';
import type {Device} from './src/device/device';
import {useAppStart} from './src/hooks/useAppStart';
import {AppNavigation} from './src/navigation/AppNavigation';
import {queryClient} from './src/services/queryClient';
import {cacheOptions} from './src/services/savedCache';
import {translator} from './translations/translator';

export function App({device}: {device: Device}): ReactNode {
  const started = useAppStart(device);
  return (
    started && (
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <I18nextProvider i18n={translator}>
            <PersistQueryClientProvider
              client={queryClient}
              persistOptions={cacheOptions}>
              <AppFrame>
                <ErrorBoundary>
                  <AppNavigation />
                </ErrorBoundary>
              </AppFrame>
            </PersistQueryClientProvider>
          </I18nextProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    )
  );
}
