import type {Platform} from '../../platform/platform';

export const mountSpectators: (platform: Platform) => void = () => {};
