import NetInfo from '@react-native-community/netinfo';
import type {Device} from '../device';

// Left alone, netinfo would probe an address of Google's. Probing our server
// would call the user offline when it is the server that is down.
NetInfo.configure({reachabilityShouldRun: () => false});

export const watchNetwork: Device['watchNetwork'] = listener =>
  NetInfo.addEventListener(({isConnected}) => listener(isConnected !== false));
