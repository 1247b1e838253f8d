import pg from 'pg';
import sql, {type Sql} from 'sql-template-tag';
import type {Clock} from '../clock';
import {Refusal} from '../refusal';

/** Maps an id to related ids, such as a team to its members. */
export type Lookup = (id: string) => string[];

/**
 * Runs plain SQL. Rows come with camelCase keys and ISO 8601 times, and their
 * type is taken on the caller's word.
 */
export interface Queryable {
  all<Row>(query: Sql): Promise<Row[]>;
  first<Row>(query: Sql): Promise<Row | undefined>;
  /** The first row; without one, the caller gets a 404. */
  one<Row>(query: Sql): Promise<Row>;
  /** The first column of every row. */
  column<Value>(query: Sql): Promise<Value[]>;
  /** Groups the second column's values by the first column. */
  lookup(query: Sql): Promise<Lookup>;
  exists(query: Sql): Promise<boolean>;
  /** How many rows the statement touched. */
  run(query: Sql): Promise<number>;
}

export interface Transaction extends Queryable {
  /** The one moment at which everything in this transaction happens. */
  now: Date;
}

export interface Database extends Queryable {
  transaction<Result>(
    work: (tx: Transaction) => Promise<Result>,
  ): Promise<Result>;
}

const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.DATE, String);
types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, value =>
  new Date(value).toISOString(),
);

// A named statement is parsed and planned once per connection.
const statementNames = new Map<string, string>();

function prepared({text, values}: Sql): pg.QueryArrayConfig {
  const name = statementNames.get(text) ?? `s${statementNames.size}`;
  statementNames.set(text, name);
  return {name, text, values, types, rowMode: 'array'};
}

type Rows = pg.QueryArrayResult<unknown[]>;

const camelCase = (name: string): string =>
  name.replace(/_(.)/g, (_, letter: string) => letter.toUpperCase());

function toRecords<Row>({fields, rows}: Rows): Row[] {
  const keys = fields.map(({name}) => camelCase(name));
  return rows.map(
    row => Object.fromEntries(keys.map((key, n) => [key, row[n]])) as Row,
  );
}

function toLookup({rows}: Rows): Lookup {
  const groups: Record<string, string[]> = {};
  for (const [key, id] of rows as Array<[string, string]>) {
    (groups[key] ??= []).push(id);
  }
  return key => groups[key] ?? [];
}

function queryable(send: (query: Sql) => Promise<Rows>): Queryable {
  const all = async <Row>(query: Sql): Promise<Row[]> =>
    toRecords(await send(query));
  return {
    all,
    first: async <Row>(query: Sql) => (await all<Row>(query))[0],
    async one<Row>(query: Sql) {
      const [row] = await all<Row>(query);
      if (!row) {
        throw new Refusal('not-found');
      }
      return row;
    },
    column: async <Value>(query: Sql) =>
      (await send(query)).rows.map(([value]) => value as Value),
    lookup: async query => toLookup(await send(query)),
    exists: async query => (await send(query)).rows.length > 0,
    run: async query => (await send(query)).rowCount ?? 0,
  };
}

const CONNECTION_LOST = /^(08|57P)/;
const DEADLOCK = '40P01';

const isUnavailable = (error: unknown): boolean =>
  error instanceof Refusal && error.code === 'unavailable';

async function execute(client: pg.PoolClient, query: Sql): Promise<Rows> {
  try {
    return await client.query(prepared(query));
  } catch (cause) {
    const answered =
      cause instanceof pg.DatabaseError &&
      !CONNECTION_LOST.test(cause.code ?? '');
    throw answered ? cause : new Refusal('unavailable', {cause});
  }
}

export function createDatabase(pool: pg.Pool, clock: Clock): Database {
  async function withClient<Result>(
    work: (client: pg.PoolClient) => Promise<Result>,
  ): Promise<Result> {
    const client = await pool.connect().catch((cause: unknown) => {
      throw new Refusal('unavailable', {cause});
    });
    let broken = false;
    try {
      return await work(client);
    } catch (error) {
      broken = isUnavailable(error);
      throw error;
    } finally {
      client.release(broken);
    }
  }

  const transaction: Database['transaction'] = work =>
    withClient(async client => {
      const tx = {
        ...queryable(query => execute(client, query)),
        now: clock.now(),
      };
      await tx.run(sql`begin`);
      try {
        const result = await work(tx);
        await tx.run(sql`commit`);
        return result;
      } catch (error) {
        if (!isUnavailable(error)) {
          await tx.run(sql`rollback`);
        }
        throw error;
      }
    }).catch((error: unknown) => {
      // PostgreSQL undid this one so that the other could finish.
      if (error instanceof pg.DatabaseError && error.code === DEADLOCK) {
        return transaction(work);
      }
      throw error;
    });

  return {
    ...queryable(query => withClient(client => execute(client, query))),
    transaction,
  };
}
