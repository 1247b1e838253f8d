import NetInfo from '@react-native-community/netinfo';
import type {Device} from '../device';

export function createNetworkWatcher(
  serverUrl: string,
): Device['watchNetwork'] {
  // Left alone, netinfo would probe an address of Google's.
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/health`,
    reachabilityTest: () => Promise.resolve(true),
  });
  return listener =>
    NetInfo.addEventListener(({isConnected, isInternetReachable}) =>
      listener(isConnected !== false && isInternetReachable !== false),
    );
}
