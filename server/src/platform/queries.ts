import sql from 'sql-template-tag';
import type {Queryable} from './database/database';

export const CHANNEL = 'hitoase';
export const LISTEN = `listen ${CHANNEL}`;

export const ping = (db: Queryable): Promise<number> => db.run(sql`select 1`);

export const notifyChannel = (db: Queryable, json: string): Promise<number> =>
  db.run(sql`select pg_notify(${CHANNEL}, ${json})`);

export const insertJob = (
  db: Queryable,
  name: string,
  json: string,
): Promise<number> =>
  db.run(sql`select from graphile_worker.add_job(${name}, ${json}::json)`);

/** Left alone, a crashed process would keep its jobs locked for four hours. */
export const unlockAbandonedJobs = (db: Queryable): Promise<number> =>
  db.run(sql`
    select graphile_worker.force_unlock_workers(array(
      select distinct locked_by from graphile_worker.jobs
      where locked_at < now() - interval '1 minute'))`);
