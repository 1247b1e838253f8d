import {once} from 'node:events';
import {accountRoutes} from '@hitoase/contract/accounts';
import {eventRoutes} from '@hitoase/contract/events';
import {notificationRoutes} from '@hitoase/contract/notifications';
import {pino} from 'pino';
import {callerAt} from '../../dev/apiClient';
import {startDevServer} from '../../dev/server/startDevServer';
import {createPool} from '../../server/src/platform/database/pool';
import {startLine} from '../harness/line';
import {hostEvent} from '../harness/events';
import {expect, refusalOf, test} from '../harness/serverTest';

const log = pino({level: 'silent'});

test('without its database the server says 503, and then recovers', async ({
  world,
}) => {
  const host = await world.signUp();
  const {id} = await hostEvent(host);
  const line = await startLine(world.databaseUrl);
  const server = await startDevServer({databaseUrl: line.url, log});
  const call = callerAt(server.url, host.tokens.accessToken);
  const health = async () => (await fetch(`${server.url}/health`)).status;
  const socket = await world.connect(host, server.url);
  await socket.emitWithAck('room:join', {type: 'event', id});

  line.cut();
  expect(await health()).toBe(503);
  expect((await refusalOf(call(eventRoutes.join, {id}))).status).toBe(503);
  const page = await fetch(`${server.url}/watch/${'a'.repeat(22)}`, {
    headers: {Accept: 'text/html'},
  });
  expect(await page.text()).toContain('>Try again</a>');

  line.mend();
  await expect.poll(() => socket.heard('resync')).toHaveLength(1);
  expect(await health()).toBe(200);
  await call(eventRoutes.join, {id});
  await expect
    .poll(() => socket.heard('event:counts'))
    .toMatchObject([{joinedCount: 1}]);
  await server.close();
});

test('a connection that stops answering is closed, and leaves the pool', async ({
  world,
}) => {
  const pool = createPool(world.databaseUrl, log);
  const clients = await Promise.all([1, 2, 3].map(() => pool.connect()));
  const [worker, listener, resting] = clients;
  await resting.query('select 1');
  listener.on('notification', () => {});
  const sockets = clients.map(({connection}) => connection.stream.pause());
  const waitOut = () =>
    sockets.forEach(socket => socket.timeout && socket.emit('timeout'));

  const query = worker.query('select 1');
  waitOut();
  await expect(query).rejects.toThrow('did not answer');
  waitOut();
  await once(listener, 'error');

  clients.forEach(client => client.release());
  expect(pool.totalCount).toBe(1);
  resting.connection.stream.resume();
  await pool.end();
});

test('no query waits for PostgreSQL to compile it', async ({world}) => {
  expect((await world.pool.query('show jit')).rows).toEqual([{jit: 'off'}]);
});

test.describe('with mail and push down at first', () => {
  function failingOnce() {
    const sent = [];
    let tries = 0;
    async function send(item) {
      if (tries++ === 0) {
        throw new Error('Down.');
      }
      sent.push(item);
    }
    return {sent, send};
  }
  const mailer = failingOnce();
  const pushSender = failingOnce();
  test.use({serverParts: {log, mailer, pushSender}});

  test('the actions succeed and delivery is retried', async ({world}) => {
    const players = await Promise.all([1, 2, 3].map(() => world.signUp()));
    const [host, , waiter] = players;
    await waiter.call(notificationRoutes.registerDevice, {
      token: 'device-1',
      platform: 'ios',
    });
    const {id} = await hostEvent(host);
    for (const player of players) {
      await player.call(eventRoutes.join, {id});
    }

    await host.call(eventRoutes.cancelEntry, {id});
    await world.call(accountRoutes.requestReset, {email: host.email});

    await expect
      .poll(() => pushSender.sent)
      .toMatchObject([{token: 'device-1'}]);
    // A code for each sign-up, and one for the reset.
    await expect
      .poll(() => mailer.sent.map(({to}) => to).sort())
      .toEqual([...players, host].map(({email}) => email).sort());
  });
});
