import type {Notice, PushDevice} from '@hitoase/contract/notifications';

export interface Push extends PushDevice {
  userId: string;
  notice: Notice;
}

/** Carries a notice to one device. If it throws, the push is tried again. */
export interface PushSender {
  send(push: Push): Promise<void>;
}
