import type {Platform} from '../../platform/platform';

export const mountFavourites: (platform: Platform) => void = () => {};
