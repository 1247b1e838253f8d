import type {Socket} from 'node:net';
import pg from 'pg';
import type {Logger} from 'pino';

/** Past this, the database counts as unreachable. */
const ANSWER_MS = 10_000;

/**
 * Closes a connection that stops answering, whoever is using it. pg's
 * `query_timeout` would fail the query and leave the dead connection in the pool.
 */
export function closeWhenSilent(client: pg.Client): void {
  const socket = client.connection.stream as Socket;
  let answered = socket.bytesWritten;
  client.on('drain', () => (answered = socket.bytesWritten));
  socket.setTimeout(ANSWER_MS).on('timeout', () => {
    if (socket.bytesWritten > answered) {
      socket.destroy(new Error('The database did not answer.'));
    } else if (client.listenerCount('notification') > 0) {
      // A LISTEN connection sends no queries, so ping it. A failure raises an
      // error event.
      client.query('').catch(() => {});
    }
  });
}

/** Each job lane keeps one of the `max` connections for LISTEN. */
export function createPool(
  connectionString: string,
  log: Logger,
  max = 18,
): pg.Pool {
  // An error event that nobody hears ends the process, and the pool hears
  // only those of idle clients.
  const report = (err: Error): void =>
    log.warn(`database connection lost: ${err.message}`);
  const pool = new pg.Pool({
    connectionString,
    max,
    connectionTimeoutMillis: 5000,
    onConnect(client): unknown {
      closeWhenSilent((client as pg.Client).on('error', report));
      // When PostgreSQL overestimates a quick query, compiling it wastes a quarter of a second.
      return client.query('set jit = off');
    },
  });
  // graphile-worker warns unless the pool has a listener for both events.
  return pool.on('error', report).on('connect', () => {});
}
