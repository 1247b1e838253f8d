import {pino} from 'pino';
import {startDevServer} from '../../dev/server/startDevServer';
import {createTestPool} from './database';

// Ends with the test that started it, however that ends.
process.stdin.resume().on('end', () => process.exit());

const [, , databaseUrl] = process.argv;
startDevServer({
  databaseUrl,
  pool: createTestPool(databaseUrl),
  log: pino({level: 'silent'}),
}).then(({url}) => console.log(url));
