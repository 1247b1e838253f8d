import type {ManagerOptions, Socket, SocketOptions} from 'socket.io-client';
import type {DateTimePicker} from './dateTimePicker';
import type {Notifier, Push} from './notices';
import type {Photos} from './photos';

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
  notifier: Notifier;
  photos: Photos;
  /** Without it, notices reach only an open app. */
  push?: Push;
  openSocket(
    url: string,
    options: Partial<ManagerOptions & SocketOptions>,
  ): Socket;
  /** Reports now and at each change, until the returned function is called. */
  watchNetwork(listener: (online: boolean) => void): () => void;
  share(content: {message: string; url: string}): Promise<unknown>;
  createUuid(): string;
}

let installed: Device;

export function installDevice(device: Device): void {
  installed = device;
}

export const getDevice = (): Device => installed;
