import {LINK_PATH} from '@hitoase/contract/links';
import {getDevice} from './device';

/** Opens the share sheet with a link to a screen, such as `events/<id>`. */
export function shareLink(path: string, message: string): void {
  const device = getDevice();
  void device.share({message, url: device.serverUrl + LINK_PATH + path});
}
