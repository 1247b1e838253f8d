import type {ImageScanner} from '../../server/src/platform/imageScanner';
import {loadModule} from '../../server/src/platform/loadModule';
import {moderatorLogin, PASSWORD, testLogins} from '../seed/people';
import {seedIfEmpty} from '../seed/seed';
import {databaseUrl} from './database';
import {localScanner} from './localScanner';
import {startDevServer} from './startDevServer';

/** Starts the server as the environment says, and gives its address. */
export async function startSeededServer(): Promise<string> {
  const {PORT, RATE_LIMITS, IMAGE_SCANNER_MODULE} = process.env;
  const {url} = await startDevServer({
    databaseUrl,
    port: Number(PORT || 4000),
    rateLimits: RATE_LIMITS !== 'off',
    scanner:
      (await loadModule<ImageScanner>(IMAGE_SCANNER_MODULE)) ?? localScanner,
    prepare: seedIfEmpty,
  });
  console.log(`
  Server       ${url}
  Mailbox      ${url}/dev/mailbox
  Console      ${url}/console
  Test logins  ${testLogins.join(', ')}
  Moderator    ${moderatorLogin}
  Password     ${PASSWORD}
`);
  return url;
}

export function exitWith({message}: Error): never {
  console.error(message);
  process.exit(1);
}
