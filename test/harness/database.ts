import {randomUUID} from 'node:crypto';
import {setTimeout} from 'node:timers/promises';
import pg from 'pg';
import {pino} from 'pino';
import {
  dropDatabase,
  ensureDatabase,
  siblingUrl,
} from '../../dev/server/database';
import {migrate} from '../../server/src/platform/database/migrate';
import {createPool} from '../../server/src/platform/database/pool';

export async function createDatabase() {
  const url = siblingUrl(`hitoase_test_${randomUUID().slice(0, 8)}`);
  await ensureDatabase(url);
  return url;
}

/** Small, so that all workers together stay within PostgreSQL's 100 connections. */
export const createTestPool = url =>
  createPool(url, pino({level: 'silent'}), 10);

/** A migrated database and its connections, which cost more to open than most tests do to run. */
export async function createReusableDatabase() {
  const url = await createDatabase();
  const pool = createTestPool(url);
  await migrate(pool, pino({level: 'error'}));
  const {rows} = await pool.query(
    "select tablename from pg_tables where schemaname = 'public'",
  );
  const deletes = [];
  const inserts = [];
  for (const {tablename: table} of rows) {
    const migrated = await pool.query(
      `select json_agg(t)::text from ${table} t having count(*) > 0`,
    );
    deletes.push(`no_${table} as (delete from ${table})`);
    inserts.push(
      ...migrated.rows.map(
        ({json_agg: json}) =>
          `insert into ${table} select * from json_populate_recordset(null::${table}, ${pg.escapeLiteral(json)})`,
      ),
    );
  }
  // Within one statement, the foreign keys don't mind the order.
  const emptying = `with ${deletes.join()} delete from graphile_worker._private_jobs`;

  return {
    url,
    pool,
    async reset() {
      // A request that was cut off may still be at work.
      while (pool.idleCount < pool.totalCount) {
        await setTimeout(5);
      }
      await pool.query([emptying, ...inserts].join(';'));
    },
    drop: () => pool.end().then(() => dropDatabase(url)),
  };
}
