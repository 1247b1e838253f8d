import type {Platform} from '../../platform/platform';

export const mountReports: (platform: Platform) => void = () => {};
