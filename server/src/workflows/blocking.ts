import {relayVisibilityChanges} from '../features/visibility/changes';
import type {Platform} from '../platform/platform';

export function mountBlocking(platform: Platform): void {
  relayVisibilityChanges(platform);
}
