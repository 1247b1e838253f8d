import {randomUUID} from 'node:crypto';
import {hostEvent} from '../harness/events';
import {expect, test} from '../harness/serverTest';

async function landingPage(world, path, language = 'en') {
  const headers = {'Accept-Language': language};
  return (await fetch(`${world.url}/open/${path}`, {headers})).text();
}

test("a link's page opens the app and tells nothing of its subject", async ({
  world,
}) => {
  const {id} = await hostEvent(await world.signUp());
  const unknownId = randomUUID();

  const page = await landingPage(world, `events/${id}`);

  expect(page).toContain(`href="hitoase://events/${id}"`);
  expect(await landingPage(world, `events/${unknownId}`)).toBe(
    page.replace(id, unknownId),
  );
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
