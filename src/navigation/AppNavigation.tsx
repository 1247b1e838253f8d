import {LINK_PATH, LINK_SCHEME} from '@hitoase/contract/links';
import {createStaticNavigation, DefaultTheme} from '@react-navigation/native';
import {useMemo, type ReactNode} from 'react';
import {getDevice} from '../device/device';
import {useColours} from '../hooks/useTheme';
import {withdrawQuestion} from '../store/confirmation';
import {getStateFromLink} from './links';
import {navigationRef} from './navigationRef';
import {rootStack} from './rootStack';

const Navigation = createStaticNavigation(rootStack);

export function AppNavigation(): ReactNode {
  const {page} = useColours();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      colors: {...DefaultTheme.colors, background: page},
    }),
    [page],
  );
  const linking = useMemo(
    () => ({
      prefixes: [LINK_SCHEME, getDevice().serverUrl + LINK_PATH],
      getStateFromPath: getStateFromLink,
    }),
    [],
  );
  return (
    <Navigation
      ref={navigationRef}
      theme={theme}
      linking={linking}
      // A live update can close a screen, and its confirmation sheet must close with it.
      onStateChange={withdrawQuestion}
      documentTitle={{enabled: false}}
    />
  );
}
