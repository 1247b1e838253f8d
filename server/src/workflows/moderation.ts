import {mountConsole} from '../features/console/router';
import type {Platform} from '../platform/platform';

export const mountModeration = (platform: Platform): void =>
  mountConsole(platform);
