import {pino} from 'pino';
import {startDevServer} from '../../dev/server/startDevServer';

// Ends with the test that started it, however that ends.
process.stdin.resume().on('end', () => process.exit());

startDevServer({
  databaseUrl: process.argv[2],
  log: pino({level: 'silent'}),
}).then(({url}) => console.log(url));
