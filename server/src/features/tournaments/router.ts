import type {Platform} from '../../platform/platform';

export const mountTournaments: (platform: Platform) => void = () => {};
