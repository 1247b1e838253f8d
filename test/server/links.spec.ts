import {randomUUID} from 'node:crypto';
import {eventRoutes} from '@hitoase/contract/events';
import {sharePath} from '@hitoase/contract/links';
import {tournamentRoutes} from '@hitoase/contract/tournaments';
import {
  eventWithEntrants,
  hostEvent,
  hostTournamentEvent,
} from '../harness/events';
import {expect, test} from '../harness/serverTest';

async function landingPage(world, path, language = 'en') {
  const headers = {'Accept-Language': language};
  return (await fetch(`${world.url}/open/${path}`, {headers})).text();
}

test("a bare id's page opens the app and tells nothing of its subject", async ({
  world,
}) => {
  const {id} = await hostEvent(await world.signUp());
  const unknownId = randomUUID();

  const page = await landingPage(world, `events/${id}`);

  expect(page).toContain(`href="hitoase://events/${id}"`);
  expect(await landingPage(world, `events/${unknownId}`)).toBe(
    page.replaceAll(id, unknownId),
  );
});

const openGraph = (page, name) =>
  new RegExp(`property="og:${name}" content="(.*?)"`).exec(page)?.[1];

test('a link made by Share shows the event, and no person', async ({world}) => {
  const event = await eventWithEntrants(world, 1, {title: '<b>"Futsal"</b>'});

  const page = await landingPage(world, sharePath('events', event));

  expect(openGraph(page, 'title')).toBe(
    '&lt;b&gt;&quot;Futsal&quot;&lt;/b&gt;',
  );
  expect(openGraph(page, 'description')).toMatch(
    /^Futsal · .* 19:00 – 21:00 · Komazawa Gymnasium · ¥1,200 · 1 place left$/,
  );
  expect(page).not.toMatch(/<b>|Player/);
  expect(page).toContain(`href="hitoase://events/${event.id}"`);
  expect(page).toContain(`href="${world.context.site.appStoreUrl}"`);
  const image = await fetch(openGraph(page, 'image'));
  expect(image.headers.get('content-type')).toBe('image/png');
  expect(await landingPage(world, sharePath('events', event), '*')).toContain(
    '残り1枠',
  );

  await event.host.call(eventRoutes.join, {id: event.id});
  expect(await landingPage(world, sharePath('events', event))).toContain(
    'Waitlist open',
  );
  await event.host.call(eventRoutes.cancel, {id: event.id});
  expect(await landingPage(world, sharePath('events', event))).toContain(
    'Cancelled',
  );
});

test("a tournament's link shows its event and opens the tournament", async ({
  world,
}) => {
  const host = await world.signUp();
  const {tournamentId: id} = await hostTournamentEvent(host);
  await host.call(tournamentRoutes.edit, {
    id,
    rules: {playoffs: [{format: 'knockout', size: 2}]},
  });
  const tournament = await host.call(tournamentRoutes.read, {id});

  const page = await landingPage(world, sharePath('tournaments', tournament));

  expect(openGraph(page, 'title')).toBe('Winter Cup');
  expect(page).toContain('Room for 4 teams');
  expect(page).toContain('League + play-offs');
  expect(page).toContain(`href="hitoase://tournaments/${id}"`);
});

test('a wrong key, a hidden event and a suspended host show nothing', async ({
  world,
}) => {
  const host = await world.signUp();
  const [event, other] = [await hostEvent(host), await hostEvent(host)];
  const showsEvent = async link =>
    (await landingPage(world, sharePath('events', link))).includes('Komazawa');
  expect(await showsEvent(event)).toBe(true);

  for (const shareKey of [other.shareKey, '%00', 'a&share=b']) {
    const page = await landingPage(
      world,
      sharePath('events', {...event, shareKey}),
    );
    expect(openGraph(page, 'title')).toBe('Someone shared an event with you');
  }
  await world.pool.query('update events set hidden = true where id = $1', [
    event.id,
  ]);
  expect(await showsEvent(event)).toBe(false);
  await world.pool.query(`update users set status = 'suspended'`);
  expect(await showsEvent(other)).toBe(false);
});

test('each kind of link is worded, and markup in one stays out of the page', async ({
  world,
}) => {
  expect(await landingPage(world, 'tournaments/1', 'ja')).toContain('大会');
  expect(await landingPage(world, 'team-invites/1')).toContain('join a team');
  expect(await landingPage(world, 'sign-up/K7MQ4XTP')).toContain(
    '<strong>K7MQ4XTP',
  );
  expect(await landingPage(world, '"><script>')).toContain(
    'href="hitoase://%22%3E%3Cscript%3E"',
  );
});
