import {uuid} from 'expo-modules-core';
import Share from 'react-native-share';
import {io} from 'socket.io-client';
import type {Device} from '../device';
import {crashReporter} from './crashReporter';
import {dateTimePicker} from './dateTimePicker';
import {GoogleMap} from './GoogleMap';
import {keepAwake} from './keepAwake';
import {keychain} from './keychain';
import {locate} from './locate';
import {watchNetwork} from './network';
import {notifier} from './notifier';
import {photos} from './photos';
import {photoStore} from './photoStore';
import {shareFile} from './shareFile';

export const createNativeDevice = (serverUrl: string): Device => ({
  serverUrl,
  tokenStorage: keychain,
  crashReporter,
  dateTimePicker,
  notifier,
  photos,
  photoStore,
  locate,
  keepAwake,
  MapView: GoogleMap,
  openSocket: io,
  watchNetwork,
  share: content => Share.open({...content, failOnCancel: false}),
  shareFile,
  createUuid: uuid.v4,
});
