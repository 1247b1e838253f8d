import type {Platform} from '../platform/platform';

export const mountBlocking: (platform: Platform) => void = () => {};
