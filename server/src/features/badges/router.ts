import type {Platform} from '../../platform/platform';

export const mountBadges: (platform: Platform) => void = () => {};
