import {io} from 'socket.io-client';
import type {Device} from '../../src/device/device';
import {createLocalPush} from '../app/localPush';
import {showBanner} from './banner';
import {DateTimeInput} from './DateTimeInput';
import {DrawnMap} from './map/DrawnMap';
import {notifier} from './notifier';
import {photos} from './photos';
import {photoStore} from './photoStore';

export const createBrowserDevice = (serverUrl: string): Device => ({
  serverUrl,
  notifier,
  photos,
  photoStore,
  MapView: DrawnMap,
  openSocket: io,
  push: createLocalPush(serverUrl, 'web'),
  dateTimePicker: {Inline: DateTimeInput},
  createUuid: () => crypto.randomUUID(),
  tokenStorage: {
    read: async () => localStorage.getItem('session'),
    write: async secret => localStorage.setItem('session', secret),
    clear: async () => localStorage.removeItem('session'),
  },
  crashReporter: {
    setEnabled: async enabled =>
      console.info('Crash reports enabled:', enabled),
    record: error => console.info('Crash report:', error),
  },
  watchNetwork(listener) {
    const report = (): void => listener(navigator.onLine);
    window.ononline = window.onoffline = report;
    report();
    return () => {
      window.ononline = window.onoffline = null;
    };
  },
  locate: () =>
    new Promise(resolve =>
      navigator.geolocation.getCurrentPosition(
        ({coords}) => resolve({lat: coords.latitude, lng: coords.longitude}),
        () => resolve(null),
      ),
    ),
  keepAwake() {
    // A browser may refuse, as in a hidden tab.
    const lock = navigator.wakeLock.request().catch(() => null);
    return () => void lock.then(held => held?.release());
  },
  async shareFile({name, type, text}) {
    const link = document.createElement('a');
    link.href = `data:${type};charset=utf-8,${encodeURIComponent(text)}`;
    link.download = name;
    link.click();
  },
  async share({message, url}) {
    showBanner(message, url, () => void navigator.clipboard.writeText(url));
  },
});
