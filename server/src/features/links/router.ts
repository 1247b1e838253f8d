import type {Platform} from '../../platform/platform';

export const mountLinks: (platform: Platform) => void = () => {};
