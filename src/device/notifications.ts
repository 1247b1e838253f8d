import type {
  PushNotification,
  PushDevice,
} from '@hitoase/contract/notifications';

/** A notification that the phone shows by itself, even while the app is closed. */
export interface Reminder extends PushNotification {
  /** Its event's id, a colon and its time. */
  id: string;
  at: number;
}

/** Shows notifications on this phone. */
export interface Notifier {
  requestPermission(): Promise<unknown>;
  isAllowed(): Promise<boolean>;
  /** Opens the page of the phone's settings where they can be allowed. */
  openSettings(): Promise<unknown>;
  show(notification: PushNotification): Promise<unknown>;
  /** Replaces the scheduled reminders. Those whose time has passed aren't added. */
  setReminders(reminders: Reminder[]): Promise<unknown>;
  /** The ids of the reminders that are still to be shown. */
  scheduledIds(): Promise<string[]>;
  /** Takes all of the app's notifications out of the tray, and cancels its reminders. */
  clear(): Promise<unknown>;
  /** Also hears the tap that started the app. Returns a way to stop. */
  onTap(handler: (notification: PushNotification) => void): () => void;
}

/** Receives the pushes that the server's sender sends. */
export interface PushGateway {
  registerToken(token: string, platform: string): Promise<void>;
  onReceive(handler: (notification: PushNotification) => void): () => void;
}

export interface Push {
  gateway: PushGateway;
  /** The token by which the push service knows this installation. */
  identify(): Promise<PushDevice>;
  /** Stops pushes to that token, since the server may hear of a sign-out late. */
  abandonToken(): void;
}
