import type {Platform} from '../../platform/platform';

export const mountImages: (platform: Platform) => void = () => {};
