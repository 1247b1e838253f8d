import {upcomingMatches} from '@hitoase/contract/matches';
import times from 'lodash/times';
import {expectAccessible} from '../harness/accessibility';
import {button, confirm, expect, shown, test} from '../harness/browserTest';
import {daysAhead} from '../harness/events';
import {hostTournament} from '../harness/tournaments';

const playoffs = (format, ...sizes) => sizes.map(size => ({format, size}));
const longNames = count =>
  times(count, n => `世田谷区民フットサルクラブ連合チーム${n + 1}`);

async function openCup(world, {courts, ...form}) {
  const cup = await hostTournament(await world.signUp(), {
    format: 'league',
    maxTeams: 32,
    drawn: true,
    ...form,
  });
  if (courts) {
    await cup.call('fillTimetable', {
      startsAt: daysAhead(3, '10:00'),
      matchMinutes: 10,
      courts,
      referees: true,
    });
  }
  return {...cup, ...(await cup.call('openSpectatorLink'))};
}

test('a viewer shares the link, and a spectator follows until it is off', async ({
  world,
  openApp,
}) => {
  const aki = await world.signUp();
  const {id, play, call} = await hostTournament(aki, {
    format: 'league',
    accepted: ['A', 'B', '<i>C</i>'],
  });
  const organiser = await openApp(aki, {path: `/tournaments/${id}`});
  const viewer = await openApp(await world.signUp(), {
    path: `/tournaments/${id}`,
  });
  await button(organiser, 'Manage tournament').click();
  await button(organiser, /^Spectator link/).click();
  await button(organiser, 'Switch the link on').click();
  await button(viewer, 'More').click();
  await button(viewer, /^Spectator link/).click();
  await expect(viewer.getByRole('img', {name: /QR code/})).toBeVisible();
  await expect(button(viewer, 'Switch the link off')).toBeHidden();
  const path = await shown(viewer, /\/watch\//).textContent();

  const spectator = await openApp(undefined, {
    path,
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await expect(shown(spectator, 'No fixtures yet')).toBeVisible();
  await button(spectator, 'Share').click();
  await button(spectator, 'Copy link').click();
  await expect(button(spectator, 'Copied')).toBeVisible();
  expect(await spectator.evaluate('navigator.clipboard.readText()')).toBe(path);
  await button(spectator, 'Close').click();

  const leader = spectator.getByRole('row').nth(1);
  await call('draw');
  await play('<i>C</i> 2-1 B');
  await expect(leader).toHaveAccessibleName('1 <i>C</i> 1 1 0 0 +1 3');

  const {db} = world.context;
  const {first} = db;
  db.first = query => {
    if (!query.text.includes('spectator_token is not null')) {
      return first(query);
    }
    db.first = first;
    return Promise.reject(new Error('The database hiccuped.'));
  };
  await play('A 5-0 B');
  await expect(leader).toHaveAccessibleName(/^1 A/);

  await button(organiser, 'Switch the link off').click();
  await expect(shown(organiser, 'Switch the link off?')).toBeVisible();
  await confirm(organiser, 'Switch the link off');
  await expect(shown(spectator, 'This link is switched off')).toBeVisible();
  await expect(shown(viewer, 'This link is switched off')).toBeVisible();
});

test('the page remembers my team, and follows its match point by point', async ({
  world,
  openApp,
}) => {
  const {url, call, play, matchOf} = await openCup(world, {
    format: 'knockout',
    guests: 'ABCD',
    courts: 2,
  });
  const page = await openApp(undefined, {path: url});
  await button(page.locator('.bracket'), 'A').click();
  await expect(page.getByRole('dialog').getByRole('article')).toHaveText([
    /Match 1/,
  ]);
  await page.getByRole('switch', {name: 'My team'}).check();

  await page.reload();
  const next = page.locator('#my-next');
  await expect(next).toContainText(/Your next match.*10:00 · Court 1/);
  await expect(page.locator('.bracket .mine')).toHaveText('A');

  const {id} = await matchOf('A', 'D');
  for (const tick of [1, 2]) {
    await call('scorePoint', {id, tick, homeScore: tick, awayScore: 0});
    await expect(next).toContainText(`In playA${tick}D0`);
  }
  await expect(shown(page, /^Live$/)).toBeVisible();
  await expectAccessible(page);

  await play('A 2-0 D');
  await expect(next).toContainText('Winner of match 2');
});

test('a page whose socket is barred still follows the score', async ({
  world,
  openApp,
}) => {
  const {url, call, play, matchOf} = await openCup(world, {guests: 'AB'});
  const {id} = await matchOf('A', 'B');
  await call('scorePoint', {id, tick: 1, homeScore: 2, awayScore: 1});
  const page = await openApp(undefined, {path: '/blank'});
  // The handshake is refused, as a proxy would refuse it.
  await page.addInitScript(`WebSocket = class extends WebSocket {
    constructor(url) { super(url.replace('=websocket', '=barred')); }
  }`);
  await page.goto(url);

  await expect(page.locator('.playing').first()).toContainText('A2B1');
  await play('A 3-1 B');
  await expect(shown(page, 'Champion').first()).toBeVisible();
});

test("a long caption doesn't break an earlier set's score in two", async ({
  world,
  openApp,
}) => {
  const {url, call} = await openCup(world, {
    guests: longNames(3),
    rules: {scoring: {kind: 'sets', bestOf: 3}},
    courts: 1,
  });
  const [{id}] = (await call('read')).matches;
  const sets = times(2, () => ({home: 21, away: 17}));
  await call('scorePoint', {id, tick: 1, sets});
  const page = await openApp(undefined, {path: url});

  const lines = await shown(page, '21–17')
    .first()
    .evaluate(score => {
      const text = score.ownerDocument.createRange();
      text.selectNodeContents(score);
      return text.getClientRects().length;
    });
  expect(lines).toBe(1);
});

test('the big screen fits wide, upright and on a phone, cuts no name twice, and turns its pages', async ({
  world,
  openApp,
}) => {
  const plans = [
    {guests: longNames(32), drawn: false},
    {
      guests: longNames(16),
      courts: 4,
      rules: {groups: 2},
      venue: '体育館'.repeat(20),
    },
    {guests: longNames(16), format: 'knockout', rules: {thirdPlace: true}},
    {
      guests: longNames(32),
      format: 'knockout',
      courts: 2,
      rules: {consolation: true},
    },
    {guests: longNames(32), courts: 16},
  ];
  const displays = [
    {width: 390, height: 844, leastText: 14},
    {width: 1080, height: 1920, leastText: 28},
    {width: 1920, height: 1080, leastText: 28},
  ];
  const tv = await openApp(undefined, {path: '/blank'});
  await tv.clock.install();

  for (const plan of plans) {
    const {url, call} = await openCup(world, plan);
    await tv.goto(`${url}/screen`);
    for (const {id} of upcomingMatches((await call('read')).matches).slice(
      0,
      1,
    )) {
      await call('scorePoint', {id, tick: 1, homeScore: 12, awayScore: 10});
      await expect(tv.locator('.court.playing b')).toHaveText(['12', '10']);
    }
    await tv.evaluate('document.fonts.ready');
    for (const {leastText, ...size} of displays) {
      await tv.setViewportSize(size);
      const spilling = await tv
        .locator('main, .page, .card, h1, .name, footer p')
        .evaluateAll(boxes =>
          boxes
            .filter(
              box =>
                box.scrollWidth > box.clientWidth ||
                (!box.matches('h1, .name, p') &&
                  box.scrollHeight > box.clientHeight),
            )
            .map(box => box.textContent),
        );
      expect(spilling, `${size.width} wide`).toEqual([]);
      expect(
        await tv.evaluate(
          'parseFloat(getComputedStyle(document.querySelector("main")).fontSize)',
        ),
      ).toBeGreaterThanOrEqual(leastText);
    }
  }

  const countOnNextPage = locator => async () => {
    await tv.clock.fastForward(10_000);
    return locator.count();
  };
  await expect.poll(countOnNextPage(shown(tv, 'Court 16'))).toBe(1);
  await expect.poll(countOnNextPage(tv.getByRole('rowheader'))).toBe(32);
});

test('twelve entrants print on one sheet of A4', async ({world, openApp}) => {
  const plans = [
    {},
    {rules: {groups: 3, playoffs: playoffs('knockout', 4), thirdPlace: true}},
    {rules: {groups: 3, playoffs: playoffs('league', 3, 3, 3, 3)}},
    {rules: {groups: 2, playoffs: playoffs('knockout', 8, 4)}},
    {format: 'knockout', rules: {consolation: true, thirdPlace: true}},
  ];
  const page = await openApp(undefined, {path: '/blank', locale: 'ja'});

  for (const plan of plans) {
    const {url} = await openCup(world, {
      ...plan,
      guests: longNames(12),
      courts: 3,
    });
    await page.goto(url);
    const pdf = await page.pdf({preferCSSPageSize: true});
    expect(
      String(pdf).match(/\/Type \/Page\b/g),
      JSON.stringify(plan),
    ).toHaveLength(1);
  }
});
