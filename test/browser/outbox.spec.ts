import {chatRoutes} from '@hitoase/contract/chat';
import {expectAccessible} from '../harness/accessibility';
import {
  button,
  confirm,
  expect,
  input,
  shown,
  stored,
  test,
} from '../harness/browserTest';
import {log, passMinutes, write} from '../harness/chatPage';
import {
  decide,
  holdScans,
  pickPictures,
  scanWithDoubts,
} from '../harness/images';
import {startLine} from '../harness/line';
import {say, startChat, textsOf} from '../harness/teams';

/** Ren has the team's chat open, on a line that the test can break. */
async function openChat(world, openApp) {
  const {id, aki, ren} = await startChat(world);
  const line = await startLine(world.url);
  const page = await openApp(ren, {path: '/inbox', line});
  await button(page, /^Ueno Pandas/).click();
  await expect(shown(page, /^Live$/)).toBeVisible();
  await expect(shown(page, 'Say hello')).toBeVisible();
  return {id, aki, line, page, arrived: () => textsOf(aki, id)};
}

async function sendPhoto(page, caption, fileName = 'court.jpg') {
  await input(page, 'Message').fill(caption);
  await pickPictures(button(page, 'Add a photo'), fileName);
  await expect(button(page, 'Remove photo')).toBeVisible();
  await button(page, 'Send').click();
}

test('messages written on a bad line arrive by themselves, once and in order', async ({
  world,
  openApp,
}) => {
  const {line, page, arrived} = await openChat(world, openApp);

  line.loseAnswers();
  await write(page, 'Who is in?');
  await expect.poll(arrived).toEqual(['Who is in?']);
  line.cut();
  await write(page, 'Meet at 7');
  await write(page, 'Oops');
  await write(page, 'Sorry, make it 8');
  await button(page, /^Waiting/)
    .nth(2)
    .click();
  await confirm(page, 'Delete');
  await button(page, 'Back').click();
  await expect(button(page, /^Ueno Pandas, Waiting to send/)).toBeVisible();
  line.mend();

  await expect(button(page, /^Ueno Pandas, You: Sorry/)).toBeVisible();
  expect(await arrived()).toEqual([
    'Who is in?',
    'Meet at 7',
    'Sorry, make it 8',
  ]);
});

test('a chat whose messages never loaded can be written in', async ({
  world,
  openApp,
}) => {
  const {id, aki, ren, akis} = await startChat(world);
  await say(akis, id, 'See https://example.jp/緑が丘');
  const line = await startLine(world.url);
  const page = await openApp(ren, {path: '/inbox', line});
  await expect(button(page, /^Ueno Pandas/)).toBeVisible();

  line.cut();
  await button(page, /^Ueno Pandas/).click();
  await expect(shown(page, "That didn't work")).toBeVisible();
  await write(page, 'Running late');
  line.mend();

  await expect.poll(() => textsOf(aki, id)).toContain('Running late');
  await expect(log(page).getByRole('link')).toHaveText(/緑が丘$/);
  await expectAccessible(page);
});

test('a photo outlasts a restart, and later text waits for its check', async ({
  world,
  openApp,
}) => {
  const {id, aki, line, page, arrived} = await openChat(world, openApp);
  const scans = holdScans(world);
  const filesKept = () =>
    page.evaluate(
      async () => (await (await caches.open('unsent-photos')).keys()).length,
    );
  await expect.poll(() => stored(page)).toContain('syncedSeq');

  line.cut();
  await sendPhoto(page, 'This gate');
  await write(page, 'See you there');
  await page.goto('/inbox');
  await expect(button(page, /^Ueno Pandas, Waiting to send/)).toBeVisible();
  expect(await filesKept()).toBe(1);
  line.mend();

  await button(page, /^Ueno Pandas/).click();
  await expect(shown(page, /^Checking/)).toBeVisible();
  await expect.poll(() => scans).toHaveLength(1);
  expect(await arrived()).toEqual([]);
  scans[0]('approve');

  await expect.poll(arrived).toEqual(['This gate', 'See you there']);
  const {items} = await aki.call(chatRoutes.messages, {id});
  expect(items).toMatchObject([{image: {status: 'approved'}}, {image: null}]);
  await expect.poll(filesKept).toBe(0);
});

test('neither a moderator nor a refusal holds up later messages', async ({
  world,
  openApp,
}) => {
  const {page, arrived} = await openChat(world, openApp);
  const scans = holdScans(world);
  // With the clock stopped, only a verdict ends the wait for a check.
  await page.evaluate(now => (Date.now = () => now), Date.now());

  await sendPhoto(page, 'In doubt');
  await expect.poll(() => scans).toHaveLength(1);
  await sendPhoto(page, 'Turned down');
  await write(page, 'Later');
  scans[0]('unsure');
  await expect.poll(() => scans).toHaveLength(2);
  scans[1]('reject');

  await expect.poll(arrived).toEqual(['Later']);
  await expect(shown(log(page), /didn't pass the check/)).toBeVisible();
  await button(page, 'Try again').click();
  await expect.poll(arrived).toEqual(['Later', 'Turned down']);
});

test('a caption comes back when a moderator rejects its photo', async ({
  world,
  openApp,
}) => {
  const {id, page, arrived} = await openChat(world, openApp);
  scanWithDoubts(world);
  await sendPhoto(page, 'Meet at this gate', 'unsure.jpg');
  await write(page, 'Later');
  await expect.poll(arrived).toEqual(['Later']);
  await page.goto('/blank');

  const {rows} = await world.pool.query('select id from images');
  await decide(world, rows[0], 'reject');
  await page.goto(`/chats/${id}`);

  await button(log(page), 'Try again').click();
  await expect.poll(arrived).toEqual(['Later', 'Meet at this gate']);
});

test('a message that has waited long asks first, and keeps its turn', async ({
  world,
  openApp,
}) => {
  const {line, page, arrived} = await openChat(world, openApp);

  line.loseAnswers();
  await write(page, 'Who is in?');
  await expect.poll(arrived).toEqual(['Who is in?']);
  line.cut();
  await write(page, 'Meet at 7');
  await passMinutes(page, 11);
  await write(page, 'Sorry, make it 8');
  line.mend();

  await expect(shown(page, 'Still send this message?')).toBeVisible();
  expect(await arrived()).toEqual(['Who is in?']);
  await button(page, 'Send now').click();
  await expect
    .poll(arrived)
    .toEqual(['Who is in?', 'Meet at 7', 'Sorry, make it 8']);
});

test('a message that meets a server error is tried again', async ({
  world,
  openApp,
}) => {
  const {page, arrived} = await openChat(world, openApp);
  world.context.log.level = 'silent';
  await world.pool.query(
    'alter table messages add constraint down check (false)',
  );

  await write(page, 'Running late');
  await expect(button(page, /^Waiting/)).toBeVisible();
  await world.pool.query('alter table messages drop constraint down');

  await expect(shown(log(page), /^Sent/)).toBeVisible();
  expect(await arrived()).toEqual(['Running late']);
});
