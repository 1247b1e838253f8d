import {readFile} from 'node:fs/promises';
import {parseArgs} from 'node:util';
import {pino} from 'pino';
import {importVenues} from './features/venues/import';
import {parseOpenData} from './features/venues/openData';
import {systemClock} from './platform/clock';
import {createDatabase} from './platform/database/database';
import {createPool} from './platform/database/pool';
import {readSettings} from './settings';

async function readText(file: string, encoding: string): Promise<string> {
  const decoder = new TextDecoder(encoding, {fatal: true});
  const bytes = await readFile(file);
  try {
    return decoder.decode(bytes);
  } catch {
    throw new Error(
      `${file} is not text in ${decoder.encoding}. Save it as CSV, and name its encoding, such as --encoding shift_jis, utf-8 or utf-16.`,
    );
  }
}

async function main(): Promise<void> {
  const {values, positionals} = parseArgs({
    allowPositionals: true,
    options: {
      credit: {type: 'string'},
      encoding: {type: 'string', default: 'utf-8'},
    },
  });
  const [action, file, ...extra] = positionals;
  const credit = values.credit?.trim();
  if (action !== 'import' || !file || extra.length > 0 || !credit) {
    throw new Error(
      'Usage: npm run venues -- import <file> --credit <source and licence> [--encoding shift_jis]',
    );
  }
  const rows = parseOpenData(await readText(file, values.encoding));
  const pool = createPool(readSettings(process.env).DATABASE_URL, pino());
  const db = createDatabase(pool, systemClock);
  const {added, updated} = await importVenues(db, rows, credit).finally(() =>
    pool.end(),
  );
  console.log(`Rows: ${rows.length}. Added: ${added}. Updated: ${updated}.`);
}

main().catch(({message, cause}: Error) => {
  console.error(cause instanceof Error ? cause.message : message);
  console.error('Nothing was imported.');
  process.exitCode = 1;
});
