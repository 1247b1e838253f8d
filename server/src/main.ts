import {once} from 'node:events';
import {access, constants, mkdir} from 'node:fs/promises';
import {pino} from 'pino';
import {createServer} from './createServer';
import {hashWithArgon2} from './features/accounts/passwords';
import {systemClock} from './platform/clock';
import {createPool} from './platform/database/pool';
import {BACKLOG} from './platform/http/backlog';
import type {ImageScanner} from './platform/imageScanner';
import {createLimiter} from './platform/limiter';
import {loadModule} from './platform/loadModule';
import {createSmtpMailer} from './platform/mailer';
import type {PushSender} from './platform/pushSender';
import {loadWordCheck} from './platform/words/wordCheck';
import {readSettings} from './settings';

const log = pino();

/** Longer than proxies keep an idle connection, so they never reuse a closed one. */
const KEEP_ALIVE_MS = 125_000;

const prepareMediaDir = (folder: string): Promise<void> =>
  mkdir(folder, {recursive: true})
    .then(() => access(folder, constants.W_OK))
    .catch(({message}: Error) => {
      throw new Error(`MEDIA_DIR must be a writable folder: ${message}`);
    });

async function main(): Promise<void> {
  const settings = readSettings(process.env);
  await prepareMediaDir(settings.MEDIA_DIR);
  const wordCheck = loadWordCheck(settings.WORD_LIST_FILE);
  const scanner = await loadModule<ImageScanner>(settings.IMAGE_SCANNER_MODULE);
  const pushSender = await loadModule<PushSender>(settings.PUSH_SENDER_MODULE);
  if (!scanner) {
    log.warn('No IMAGE_SCANNER_MODULE: every image waits for a moderator.');
  }
  if (!pushSender) {
    log.warn('No PUSH_SENDER_MODULE: notifications reach only an open app.');
  }

  const pool = createPool(settings.DATABASE_URL, log);
  const server = await createServer({
    pool,
    log,
    wordCheck,
    scanner,
    pushSender,
    clock: systemClock,
    hashPassword: hashWithArgon2,
    limiter: createLimiter(pool),
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    keys: {encryption: settings.ENCRYPTION_KEYS, index: settings.INDEX_KEY},
    site: {
      publicUrl: settings.PUBLIC_URL,
      mediaDir: settings.MEDIA_DIR,
      contactEmail: settings.CONTACT_EMAIL,
      appleTeamId: settings.APPLE_TEAM_ID,
      androidFingerprints: settings.ANDROID_FINGERPRINTS,
      appStoreUrl: settings.APP_STORE_URL,
      playStoreUrl: settings.PLAY_STORE_URL,
    },
  });
  server.app.set('trust proxy', settings.PROXY_HOPS);
  const http = server.app.listen(settings.PORT, settings.HOST, BACKLOG);
  http.keepAliveTimeout = KEEP_ALIVE_MS;
  server.io.attach(http);
  await once(http, 'listening');
  log.info(http.address(), 'listening');

  await once(process, 'SIGTERM');
  // A proxy would otherwise go on using the connections that it has open.
  http.prependListener('request', (_, response) =>
    response.setHeader('Connection', 'close'),
  );
  // Repeated, because a connection with a request under way becomes idle only later.
  setInterval(() => http.closeIdleConnections(), 1000);
  await server.close();
  // A scanner or a push sender may hold threads open.
  process.exit();
}

main().catch((error: Error) => {
  log.fatal(error.message);
  process.exit(1);
});
