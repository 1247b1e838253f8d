import {accountRoutes} from '@hitoase/contract/accounts';
import {announcementRoutes} from '@hitoase/contract/announcements';
import {chatRoutes} from '@hitoase/contract/chat';
import {eventRoutes} from '@hitoase/contract/events';
import {notificationRoutes} from '@hitoase/contract/notifications';
import {mailedCode} from '../../dev/mailedCode';
import {daysAhead, eventWithEntrants, signUpMany} from '../harness/events';
import {expect, test} from '../harness/serverTest';
import {say} from '../harness/teams';
import {hostTournament} from '../harness/tournaments';

test.use({serverParts: {mailsOverSmtp: true}});

async function confirm(world, users) {
  for (const {email, call} of users) {
    const code = await mailedCode(world, 'confirm', email);
    await call(accountRoutes.confirmEmail, {email, code});
  }
}

async function mailsAfter(world, minutes) {
  await expect.poll(world.jobsLeft).toBe(0);
  const before = world.mails.length;
  world.clock.advance({minutes});
  await world.sweep();
  await expect.poll(world.jobsLeft).toBe(0);
  return world.mails.slice(before);
}

test('changes of plan come in one mail, after five minutes, to those who missed them', async ({
  world,
}) => {
  const {id, host, players} = await eventWithEntrants(world, 5);
  const [away, pushed, reader, muted] = players;
  await confirm(world, [away, pushed, reader, muted]);
  await away.call(accountRoutes.update, {language: 'ja'});
  await pushed.call(notificationRoutes.registerDevice, {
    token: 'phone',
    platform: 'ios',
  });
  for (const kind of ['announcement', 'event-changed']) {
    await muted.call(notificationRoutes.muteKind, {kind, muted: true});
  }
  await host.call(eventRoutes.edit, {id, venueName: 'Gym 2'});
  await host.call(announcementRoutes.create, {id, text: 'Use the east door'});

  expect(await mailsAfter(world, 4)).toEqual([]);
  await reader.call(notificationRoutes.markRead, {
    until: daysAhead(2, '12:00'),
  });
  const mails = await mailsAfter(world, 1);

  expect(mails).toMatchObject([
    {
      to: away.email,
      subject: '【ひとあせ】「Friday night futsal」からのお知らせ（ほか1件）',
    },
  ]);
  expect(mails[0].text).toMatch(/会場の変更：Gym 2.*Use the east door/s);
  expect(mails[0].text).toContain(`/open/events/${id}`);
  expect(await mailsAfter(world, 5)).toEqual([]);
});

test('chat, a new fee and a new name are not mailed, but an entry decision is', async ({
  world,
}) => {
  const {id, host, players} = await eventWithEntrants(world, 1);
  await confirm(world, [host, ...players]);
  const chat = await players[0].call(chatRoutes.openDirect, {eventId: id});
  await say(await world.connect(host), chat.id, 'Private words');
  await host.call(eventRoutes.edit, {id, feeYen: 500});
  const cup = await hostTournament(host, {
    accepted: 'A',
    owners: {A: players[0]},
  });
  await cup.call('edit', {name: 'Spring Cup'});

  expect(await mailsAfter(world, 5)).toMatchObject([
    {subject: 'Hitoase: Entry accepted'},
  ]);

  await cup.call('edit', {venue: 'Gym 2'});
  expect(await mailsAfter(world, 5)).toMatchObject([
    {subject: 'Hitoase: Tournament changed'},
  ]);
});

test('one click unsubscribes, and the switch subscribes again', async ({
  world,
}) => {
  const [host, player] = await signUpMany(world, 2);
  await confirm(world, [player]);
  const cup = await hostTournament(host, {pending: 'A', owners: {A: player}});
  async function announce() {
    await host.call(announcementRoutes.create, {
      id: cup.eventId,
      text: 'Hello',
    });
    return mailsAfter(world, 5);
  }
  const wantsMail = async user =>
    (await user.call(notificationRoutes.settings)).wantsMail;

  const [{headers}] = await announce();
  const url = headers['list-unsubscribe'].slice(1, -1);
  const oneClick = {
    method: 'POST',
    body: new URLSearchParams('List-Unsubscribe=One-Click'),
  };
  expect(headers['list-unsubscribe-post']).toBe(String(oneClick.body));

  expect((await fetch(url)).status).toBe(200);
  expect((await fetch(url.replace(player.id, host.id), oneClick)).status).toBe(
    404,
  );
  expect(await Promise.all([host, player].map(wantsMail))).toEqual([
    true,
    true,
  ]);

  expect((await fetch(url, oneClick)).status).toBe(200);
  expect(await announce()).toEqual([]);
  await player.call(notificationRoutes.setMail, {wantsMail: true});
  expect(await announce()).toHaveLength(1);
});
