import pg from 'pg';
import type {Logger} from 'pino';

export function createPool(connectionString: string, log: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString,
    max: 16,
    connectionTimeoutMillis: 5000,
    keepAlive: true,
    // Left to the system, a connection lost in a failover is waited on for two hours.
    keepAliveInitialDelayMillis: 10_000,
  });
  // An error event that nobody hears ends the process, and the pool hears
  // only those of idle clients.
  const report = (err: Error): void =>
    log.warn(`database connection lost: ${err.message}`);
  pool.on('error', report);
  pool.on('connect', client => client.on('error', report));
  return pool;
}
