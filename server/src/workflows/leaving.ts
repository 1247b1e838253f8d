import type {Platform} from '../platform/platform';

export const mountLeaving: (platform: Platform) => void = () => {};
