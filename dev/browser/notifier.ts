import type {Notice} from '@hitoase/contract/notifications';
import type {Notifier} from '../../src/device/notices';
import {clearBanners, showBanner} from './banner';

let tapHandler: ((notice: Notice) => void) | undefined;

export const notifier: Notifier = {
  requestPermission: async () => {},
  isAllowed: async () => true,
  openSettings: async () => {},
  clear: async () => clearBanners(),
  show: async notice =>
    showBanner(notice.title, notice.body, () => tapHandler?.(notice)),
  onTap(handler) {
    tapHandler = handler;
    return () => (tapHandler = undefined);
  },
};
