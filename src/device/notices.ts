import type {Notice, PushDevice} from '@hitoase/contract/notifications';

/** Shows notices on this phone. */
export interface Notifier {
  requestPermission(): Promise<unknown>;
  isAllowed(): Promise<boolean>;
  /** Opens the page of the phone's settings where they can be allowed. */
  openSettings(): Promise<unknown>;
  show(notice: Notice): Promise<unknown>;
  /** Takes all of the app's notices out of the tray. */
  clear(): Promise<unknown>;
  /** Also hears the tap that started the app. Returns a way to stop. */
  onTap(handler: (notice: Notice) => void): () => void;
}

/** Receives the pushes that the server's sender sends. */
export interface PushGateway {
  registerToken(token: string, platform: string): Promise<void>;
  onReceive(handler: (notice: Notice) => void): () => void;
}

export interface Push {
  gateway: PushGateway;
  /** The token by which the push service knows this installation. */
  identify(): Promise<PushDevice>;
  /** Stops pushes to that token, since the server may hear of a sign-out late. */
  abandonToken(): void;
}
