import type {Platform} from '../../platform/platform';

export const mountConsole: (platform: Platform) => void = () => {};
