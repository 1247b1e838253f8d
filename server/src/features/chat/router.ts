import type {Platform} from '../../platform/platform';

export const mountChat: (platform: Platform) => void = () => {};
