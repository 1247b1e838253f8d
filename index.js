import 'expo';
import {AppRegistry} from 'react-native';
import './global.css';
import {App} from './App';
import {name} from './app.json';
import {createNativeDevice} from './src/device/native/createNativeDevice';

const device = createNativeDevice(process.env.PUBLIC_URL);

AppRegistry.registerComponent(name, () => () => <App device={device} />);
