import sql, {join, type Sql} from 'sql-template-tag';
import type {Queryable} from './database/database';

const CHANNEL = 'hitoase';
export const LISTEN = `listen ${CHANNEL}`;

export const ping = (db: Queryable): Promise<number> => db.run(sql`select 1`);

/** A query that gives a row if the user may see the subject. */
export type Admission = (userId: Sql | string, id: Sql | string) => Sql;

/** A user in the room of a subject. */
export interface RoomMember {
  userId: string;
  id: string;
}

/** The indexes of the pairs whose user may no longer see the room's subject. */
export const selectDeniedIndexes = (
  db: Queryable,
  admission: Admission,
  members: RoomMember[],
): Promise<number[]> =>
  db.column(sql`
    select position - 1 from unnest(
      ${members.map(({userId}) => userId)}::uuid[], ${members.map(({id}) => id)}::uuid[]
    ) with ordinality member (viewer_id, subject_id, position)
    where not exists (${admission(sql`viewer_id`, sql`subject_id`)})`);

/** A function call that a statement makes in its `from` list. */
export type Effect = Sql;

export const notifyChannel = (json: string): Effect =>
  sql`pg_notify(${CHANNEL}, ${json})`;

export const notifyChannelOfAll = (
  db: Queryable,
  jsons: string[],
): Promise<number> =>
  db.run(sql`select pg_notify(${CHANNEL}, unnest(${jsons}::text[]))`);

export const addJob = (name: string, json: string, priority: number): Effect =>
  sql`graphile_worker.add_job(${name}, ${json}::json, priority => ${priority})`;

export const perform = (db: Queryable, ...effects: Effect[]): Promise<number> =>
  db.run(sql`select from ${join(effects)}`);

/** Without this, a crashed process's jobs would stay locked for four hours. */
export const unlockAbandonedJobs = (db: Queryable): Promise<number> =>
  db.run(sql`
    select graphile_worker.force_unlock_workers(array(
      select distinct locked_by from graphile_worker.jobs
      where locked_at < now() - interval '1 minute'))`);
