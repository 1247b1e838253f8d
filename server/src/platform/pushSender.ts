import type {
  PushNotification,
  PushDevice,
} from '@hitoase/contract/notifications';

export interface Push extends PushDevice {
  userId: string;
  /** Operators' own senders read it by this name. */
  notice: PushNotification;
}

/** Carries a notification to one device. If it throws, the push is tried again. */
export interface PushSender {
  send(push: Push): Promise<void>;
}
