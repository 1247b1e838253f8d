import {runner} from 'node-pg-migrate';
import type pg from 'pg';
import type {Logger} from 'pino';
import {serverPath} from '../../paths';

export async function migrate(pool: pg.Pool, log: Logger): Promise<void> {
  await runner({
    databaseUrl: pool.options,
    dir: serverPath('migrations'),
    direction: 'up',
    migrationsTable: 'migrations',
    advisoryLockMode: 'wait',
    log: message => log.debug(message),
  });
}
