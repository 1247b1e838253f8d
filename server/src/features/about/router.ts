import type {Platform} from '../../platform/platform';

export const mountAbout: (platform: Platform) => void = () => {};
