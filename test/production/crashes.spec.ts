import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {createServer} from 'node:net';
import {accountRoutes} from '@hitoase/contract/accounts';
import {eventRoutes} from '@hitoase/contract/events';
import {applyChange, collectPart} from '@hitoase/contract/tournamentFeed';
import {tournamentRoutes} from '@hitoase/contract/tournaments';
import pg from 'pg';
import {callerAt} from '../../dev/apiClient';
import {connectSocket} from '../../dev/connectSocket';
import {signUpAt} from '../../dev/signUpAt';
import {startLine} from '../harness/line';
import {hostEvent} from '../harness/events';
import {approvedPicture, uploadPicture} from '../harness/images';
import {expect, test} from '../harness/productionTest';
import {formTeam, say} from '../harness/teams';
import {hostTournament} from '../harness/tournaments';

const KILLS = 3;
const EACH_KIND = 5;
const WRITES = KILLS * EACH_KIND;

/** Keeps copies as an open app would, from the socket alone. */
async function watch(url, user, eventId, league) {
  const socket = await connectSocket(url, user);
  const seen = {texts: [], league: await league.call('read')};
  let heard = {};
  socket.on('message:new', ({text}) => seen.texts.push(text));
  socket.on('event:counts', counts => (seen.counts = counts));
  for (const name of [
    'tournament:updated',
    'match:updated',
    'standings:updated',
  ]) {
    socket.on(name, part => {
      const gathered = collectPart(heard, name, part);
      heard = gathered.heard;
      seen.league = gathered.whole
        ? applyChange(seen.league, gathered.whole)
        : seen.league;
    });
  }
  await socket.emitWithAck('room:join', {type: 'event', id: eventId});
  await socket.emitWithAck('room:join', {type: 'tournament', id: league.id});
  return seen;
}

test('killing one of two busy processes loses and repeats nothing', async ({
  site,
}) => {
  const steady = await site.start();
  const line = await startLine(site.settings.DATABASE_URL);
  const [host, fan, ...players] = await Promise.all(
    Array.from({length: WRITES + 2}, () => signUpAt(steady.url)),
  );
  const event = await hostEvent(host, {capacity: 8});
  const {conversationId} = await formTeam(host, fan);
  const owners = Object.fromEntries(
    [...'ABCDEF'].map((name, index) => [name, players[index]]),
  );
  const league = await hostTournament(host, {
    format: 'league',
    accepted: 'ABCDEF',
    owners,
    drawn: true,
  });
  const seen = await watch(steady.url, fan, event.id, league);
  const {matches} = seen.league;
  const imageIds = [];

  const writesOf = (index, clientId = randomUUID()) => [
    ({url}) =>
      callerAt(url, players[index].tokens.accessToken)(eventRoutes.join, {
        id: event.id,
      }),
    ({url}) =>
      callerAt(url, host.tokens.accessToken)(tournamentRoutes.saveScore, {
        ...matches[index],
        homeScore: index,
        awayScore: 3,
      }),
    async server =>
      imageIds.push((await uploadPicture(server, players[index])).id),
    async ({socket}) =>
      expect(
        await say(socket.timeout(30_000), conversationId, `#${index}`, {
          clientId,
        }),
      ).toHaveProperty('seq'),
  ];
  steady.socket = await connectSocket(steady.url, host);

  for (let kill = 0; kill < KILLS; kill++) {
    line.mend();
    const victim = await site.start({DATABASE_URL: line.url});
    victim.socket = await connectSocket(victim.url, host);
    const writes = Array.from({length: EACH_KIND}, (_, index) =>
      writesOf(kill * EACH_KIND + index),
    ).flat();
    let answersLeft = 2 + kill * 5;
    const countAnswer = () => {
      if (--answersLeft === 0) {
        line.cut();
        return victim.stop('SIGKILL');
      }
    };
    // As in the app, a write that got no answer is sent again.
    await Promise.all(
      writes.map(write => write(victim).then(countAnswer, () => write(steady))),
    );
  }

  const db = new pg.Client(site.settings.DATABASE_URL);
  await db.connect();
  const column = async text =>
    (await db.query({text, rowMode: 'array'})).rows.flat();
  // The minute after which a dead process's jobs are taken over has passed.
  await column(
    `update graphile_worker._private_jobs set locked_at = locked_at - interval '1 minute'`,
  );
  await site.start();

  const texts = Array.from({length: WRITES}, (_, index) => `#${index}`).sort();
  await expect.poll(() => seen.texts.toSorted()).toEqual(texts);
  expect(await column('select id from messages')).toHaveLength(WRITES);

  await expect
    .poll(() => seen.counts)
    .toMatchObject({joinedCount: 8, waitlistCount: WRITES - 8});
  expect(
    await column(`select id from entries where status = 'joined'`),
  ).toHaveLength(8);

  const stored = await league.call('read');
  expect(stored.matches.map(({homeScore}) => homeScore)).toEqual([
    ...texts.keys(),
  ]);
  await expect.poll(() => seen.league).toEqual(stored);
  expect(
    await column(
      `select count(*)::int from notifications where kind = 'match-result' group by user_id`,
    ),
  ).toEqual([5, 5, 5, 5, 5, 5]);

  await expect
    .poll(() => column(`select id from images where status = 'approved'`))
    .toEqual(expect.arrayContaining(imageIds));
  await db.end();
});

test('losing the database in the middle of a job stops neither server nor jobs', async ({
  site,
}) => {
  const line = await startLine(site.settings.DATABASE_URL);
  const smtp = createServer().listen(0, '127.0.0.1').unref();
  await once(smtp, 'listening');
  const server = await site.start({
    DATABASE_URL: line.url,
    SMTP_URL: `smtp://127.0.0.1:${smtp.address().port}`,
  });
  const taro = await signUpAt(server.url);
  async function startMailing() {
    const connecting = once(smtp, 'connection');
    await taro.call(accountRoutes.requestReset, taro);
    return (await connecting)[0];
  }
  const mailing = await startMailing();

  line.cut();
  mailing.destroy();
  await expect
    .poll(() => server.logs.join())
    .toContain('Restarting a job lane');
  line.mend();

  (await startMailing()).destroy();
  await approvedPicture(server, taro);
});
