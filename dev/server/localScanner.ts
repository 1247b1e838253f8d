import path from 'node:path';
import type {ImageScanner} from '../../server/src/platform/imageScanner';

/** Approves everything except files named "reject". */
export const localScanner: ImageScanner = {
  scan: ({fileName}) =>
    Promise.resolve({
      verdict:
        path.parse(fileName).name.toLowerCase() === 'reject'
          ? 'reject'
          : 'approve',
    }),
};
