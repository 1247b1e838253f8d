import {createHash} from 'node:crypto';
import path from 'node:path';
import cors from 'cors';
import express, {Router, type Request, type Response} from 'express';
import type pg from 'pg';
import {pino} from 'pino';
import {
  createServer,
  type HitoaseServer,
  type ServerParts,
} from '../../server/src/createServer';
import {hashWithArgon2} from '../../server/src/features/accounts/passwords';
import {createPool} from '../../server/src/platform/database/pool';
import {createLimiter, type Limiter} from '../../server/src/platform/limiter';
import {createSmtpMailer, type Mail} from '../../server/src/platform/mailer';
import {loadWordCheck} from '../../server/src/platform/words/wordCheck';
import {listenOnLoopback} from '../listenOnLoopback';
import {databaseName, ensureDatabase} from './database';
import {createLocalPushSender, type LocalPushSender} from './localPushSender';
import {localScanner} from './localScanner';
import {startMailbox} from './mailbox';
import {createMovableClock, type MovableClock} from './movableClock';

export interface DevServerOptions extends Partial<ServerParts> {
  databaseUrl: string;
  port?: number;
  rateLimits?: boolean;
  /** Runs before /health says that the server is ready. */
  prepare?: (server: DevServer) => Promise<void>;
}

export interface DevServer extends HitoaseServer {
  url: string;
  pool: pg.Pool;
  clock: MovableClock;
  mails: Mail[];
  pushes: LocalPushSender;
}

const noLimits: Limiter = {
  spend: async () => {},
  check: async () => {},
  forget: async () => {},
  spendQuota: async () => {},
};

const wordCheck = loadWordCheck(process.env.WORD_LIST_FILE);

const devKey = (name: string): Buffer =>
  createHash('sha256').update(`hitoase dev ${name}`).digest();

export const mediaDirOf = (databaseUrl: string): string =>
  path.join(__dirname, '../.media', databaseName(databaseUrl));

/** The real server with the stand-ins handed in, and the /dev routes. A given pool stays open. */
export async function startDevServer({
  databaseUrl,
  port,
  rateLimits = true,
  prepare,
  ...parts
}: DevServerOptions): Promise<DevServer> {
  if (!parts.pool) {
    await ensureDatabase(databaseUrl);
  }
  let ready = false;
  // A second Express app around the real one would slow the benchmarks.
  const router = Router()
    .use(cors({origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/, maxAge: 600}))
    .get('/health', (_, response, next) =>
      ready ? next() : response.writeHead(503).end(),
    );
  const {http, url} = await listenOnLoopback(
    (request, response) =>
      router(request as Request, response as Response, () =>
        response.writeHead(503).end(),
      ),
    port,
  );

  const log = parts.log ?? pino({level: 'warn'});
  const pool = parts.pool ?? createPool(databaseUrl, log);
  const clock = createMovableClock();
  const mailbox = await startMailbox();
  const pushes = createLocalPushSender();
  const server = await createServer({
    pool,
    log,
    clock,
    pushSender: pushes,
    scanner: localScanner,
    wordCheck,
    hashPassword: hashWithArgon2,
    limiter: rateLimits ? createLimiter(pool) : noLimits,
    mailer: createSmtpMailer(mailbox.smtpUrl, 'hello@hitoase.example'),
    keys: {encryption: new Map([[1, devKey('data')]]), index: devKey('index')},
    site: {
      publicUrl: url,
      contactEmail: 'hello@hitoase.example',
      mediaDir: mediaDirOf(databaseUrl),
      appStoreUrl: 'https://app-store.example/hitoase',
      playStoreUrl: 'https://google-play.example/hitoase',
    },
    ...parts,
  });
  router
    .use('/dev', express().use(mailbox.router, pushes.router))
    .use(server.app);
  pushes.deliverThrough(server.io.attach(http));

  const devServer: DevServer = {
    ...server,
    url,
    pool,
    clock,
    pushes,
    mails: mailbox.mails,
    async close() {
      const closing = server.close();
      http.close().closeAllConnections();
      await closing;
      await Promise.all([parts.pool ?? pool.end(), mailbox.close()]);
    },
  };
  await prepare?.(devServer);
  ready = true;
  return devServer;
}
