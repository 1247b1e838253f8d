import {uuid} from 'expo-modules-core';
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
import {share} from './share';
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
  share,
  shareFile,
  createUuid: uuid.v4,
});
