// The entry of debug builds on phones: the real device, plus the local push.
import 'expo';
import {AppRegistry, Platform} from 'react-native';
import '../../global.css';
import {App} from '../../App';
import {name} from '../../app.json';
import {createNativeDevice} from '../../src/device/native/createNativeDevice';
import {createLocalPush} from './localPush';

const serverUrl = process.env.DEV_SERVER_URL ?? 'http://127.0.0.1:4000';
const device = {
  ...createNativeDevice(serverUrl),
  push: createLocalPush(serverUrl, Platform.OS),
};

AppRegistry.registerComponent(name, () => () => <App device={device} />);
