import {spawn} from 'node:child_process';
import {rm} from 'node:fs/promises';
import {createInterface} from 'node:readline';
import memoize from 'lodash/memoize';
import {pino} from 'pino';
import {actorAt, callerAt} from '../../dev/apiClient';
import {connectSocket} from '../../dev/connectSocket';
import {dropDatabase} from '../../dev/server/database';
import {startDevServer} from '../../dev/server/startDevServer';
import {signUpAt} from '../../dev/signUpAt';
import {hashWithArgon2} from '../../server/src/features/accounts/passwords';
import {createTestPool} from './database';

// Thousands of users share one password, and hashing is slow by design.
const hashPassword = memoize(hashWithArgon2);

/** A server on the given database, and the means to act as its users. */
export async function startWorld({
  databaseUrl,
  pool = createTestPool(databaseUrl),
  cleanUp = () => pool.end().then(() => dropDatabase(databaseUrl)),
  mailsOverSmtp = false,
  ...options
}) {
  const server = await startDevServer({
    databaseUrl,
    pool,
    hashPassword,
    log: pino({level: 'error'}),
    ...options,
  });
  if (!mailsOverSmtp && !options.mailer) {
    server.context.mailer = {send: async mail => server.mails.push(mail)};
  }
  const cleanups = [];

  return {
    ...server,
    databaseUrl,
    /** Calls a route signed out. */
    call: callerAt(server.url),

    signUp: (nickname?, form?) => signUpAt(server.url, nickname, form),

    jobsLeft: async () =>
      (await server.pool.query('select from graphile_worker.jobs')).rowCount,

    /** Whether a socket has joined the room of this event, tournament or chat. */
    isWatched: id =>
      [...server.io.sockets.adapter.rooms.keys()].some(room =>
        room.includes(id),
      ),

    /** A socket whose `heard(name)` lists the payloads of that event so far. */
    async connect(actor, url = server.url) {
      const events = [];
      const socket = await connectSocket(url, actor);
      socket.onAny((...event) => events.push(event));
      cleanups.push(() => socket.close());
      return Object.assign(socket, {
        heard: name =>
          events.filter(([n]) => n === name).map(([, sent]) => sent),
      });
    },

    /** Another server process on the same database, on the real clock. */
    async startSecondProcess() {
      const child = spawn(
        process.execPath,
        ['--import=tsx', require.resolve('./secondProcess.ts'), databaseUrl],
        {stdio: ['pipe', 'pipe', 'inherit']},
      );
      cleanups.push(() => child.kill('SIGKILL'));
      for await (const url of createInterface(child.stdout)) {
        return {
          url,
          child,
          /** The same user, calling this process. */
          as: actor => actorAt(url, {...actor.tokens, user: actor}),
        };
      }
      throw new Error('The second process did not start.');
    },

    async close() {
      cleanups.forEach(cleanup => cleanup());
      // Whatever is cut off from here on is no fault of the server's.
      server.context.log.level = 'silent';
      await server.close();
      await cleanUp();
      await rm(server.context.site.mediaDir, {recursive: true, force: true});
    },
  };
}
