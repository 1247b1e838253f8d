import type {Coordinates} from '@hitoase/contract/regions';
import type {ComponentType} from 'react';
import type {ManagerOptions, Socket, SocketOptions} from 'socket.io-client';
import type {DateTimePicker} from './dateTimePicker';
import type {MapSurfaceProps} from './map';
import type {Notifier, Push} from './notifications';
import type {Photos} from './photos';
import type {PhotoStore} from './photoStore';

export interface TokenStorage {
  read(): Promise<string | null>;
  write(secret: string): Promise<unknown>;
  clear(): Promise<unknown>;
}

export interface CrashReporter {
  setEnabled(enabled: boolean): Promise<unknown>;
  record(error: Error): void;
}

/** All that the app needs from the phone. The entry point hands it in. */
export interface Device {
  serverUrl: string;
  tokenStorage: TokenStorage;
  crashReporter: CrashReporter;
  dateTimePicker: DateTimePicker;
  MapView: ComponentType<MapSurfaceProps>;
  notifier: Notifier;
  photos: Photos;
  photoStore: PhotoStore;
  /** Without it, notifications reach only an open app. */
  push?: Push;
  openSocket(
    url: string,
    options: Partial<ManagerOptions & SocketOptions>,
  ): Socket;
  /** Reports now and at each change, until the returned function is called. */
  watchNetwork(listener: (online: boolean) => void): () => void;
  /** Asks for permission if need be. Null if it is denied or there is no fix. */
  locate(): Promise<Coordinates | null>;
  share(content: {message: string; url: string}): Promise<unknown>;
  /** Keeps the screen on, until the returned function is called. */
  keepAwake(): () => void;
  shareFile(file: {name: string; type: string; text: string}): Promise<unknown>;
  createUuid(): string;
}

let installed: Device;

export function installDevice(device: Device): void {
  installed = device;
}

export const getDevice = (): Device => installed;
