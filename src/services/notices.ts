import type {Notice} from '@hitoase/contract/notifications';
import {getDevice} from '../device/device';

const shownIds = new Set<string>();

/** Shows a notice once, though both the socket and a push may bring it. */
export function showNotice(notice: Notice): void {
  if (!shownIds.has(notice.id)) {
    shownIds.add(notice.id);
    void getDevice().notifier.show(notice);
  }
}
