import path from 'node:path';

/** A path under server/. It works both from src/ and from the build in dist/. */
export const serverPath = (...parts: string[]): string =>
  path.join(__dirname, '..', ...parts);
