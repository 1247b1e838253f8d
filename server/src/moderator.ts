import {email} from '@hitoase/contract/fields';
import {pino} from 'pino';
import {z} from 'zod';
import {changeRole, roleChanges} from './features/console/roles';
import {systemClock} from './platform/clock';
import {createDatabase} from './platform/database/database';
import {createPool} from './platform/database/pool';
import {createVault} from './platform/vault';
import {readSettings} from './settings';

const command = z.tuple([z.enum(roleChanges), email]);

async function main(): Promise<void> {
  const {data} = command.safeParse(process.argv.slice(2));
  if (!data) {
    throw new Error(
      'Usage: npm run moderator -- grant|revoke <e-mail address>',
    );
  }
  const [change, address] = data;
  const {DATABASE_URL, ENCRYPTION_KEYS, INDEX_KEY} = readSettings(process.env);
  const log = pino();
  const pool = createPool(DATABASE_URL, log);
  const db = createDatabase(pool, systemClock);
  const vault = createVault(
    {encryption: ENCRYPTION_KEYS, index: INDEX_KEY},
    log,
  );
  await changeRole({db, vault}, address, change).finally(() => pool.end());
  console.log(`${address} is ${change === 'grant' ? 'a' : 'not a'} moderator.`);
}

main().catch(({message, cause}: Error) => {
  console.error(cause instanceof Error ? cause.message : message);
  process.exitCode = 1;
});
