import type {Platform} from '../../platform/platform';

export const mountVenues: (platform: Platform) => void = () => {};
