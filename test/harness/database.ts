import {randomUUID} from 'node:crypto';
import pg from 'pg';
import {pino} from 'pino';
import {
  dropDatabase,
  ensureDatabase,
  siblingUrl,
} from '../../dev/server/database';
import {migrate} from '../../server/src/platform/database/migrate';

export const newDatabaseUrl = () =>
  siblingUrl(`hitoase_test_${randomUUID().slice(0, 8)}`);

/** A migrated database. Resetting it takes a small part of the time that a new one does. */
export async function createReusableDatabase() {
  const url = newDatabaseUrl();
  await ensureDatabase(url);
  const pool = new pg.Pool({connectionString: url, maxUses: 1});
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
    reset: () => pool.query([emptying, ...inserts].join(';')),
    drop: () => pool.end().then(() => dropDatabase(url)),
  };
}
