import {userInfo} from 'node:os';
import pg from 'pg';

// pg can't connect without a user in the address when $USER is unset.
export const databaseUrl =
  process.env.DATABASE_URL ||
  `postgres://${userInfo().username}@127.0.0.1:5432/hitoase_dev`;

export const databaseName = (url: string): string =>
  decodeURIComponent(new URL(url).pathname.slice(1));

/** Another database on the same PostgreSQL. */
export const siblingUrl = (name: string, url = databaseUrl): string =>
  Object.assign(new URL(url), {pathname: name}).href;

async function withAdminClient(
  url: string,
  work: (admin: pg.Client, name: string) => Promise<unknown>,
): Promise<void> {
  const admin = new pg.Client({
    connectionString: siblingUrl('postgres', url),
    connectionTimeoutMillis: 10_000,
  });
  try {
    await admin.connect();
    await work(admin, databaseName(url));
  } catch (cause) {
    throw new Error(
      `Can't use PostgreSQL at ${new URL(url).host} (${String(cause)}): start it, or set DATABASE_URL to an address whose user may create databases.`,
      {cause},
    );
  } finally {
    await admin.end();
  }
}

export const ensureDatabase = (url: string): Promise<void> =>
  withAdminClient(url, async (admin, name) => {
    const {rowCount} = await admin.query(
      'select from pg_database where datname = $1',
      [name],
    );
    if (!rowCount) {
      await admin.query(
        `create database ${pg.escapeIdentifier(name)} template template0 encoding 'UTF8'`,
      );
    }
  });

export const dropDatabase = (url: string): Promise<void> =>
  withAdminClient(url, (admin, name) =>
    admin.query(`drop database ${pg.escapeIdentifier(name)} with (force)`),
  );
