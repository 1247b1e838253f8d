import {chatRoutes} from '@hitoase/contract/chat';
import {teamRoutes} from '@hitoase/contract/teams';
import {button, expect, shown, stored, test} from '../harness/browserTest';
import {inboxTab, log, passMinutes} from '../harness/chatPage';
import {hostEvent, signUpMany} from '../harness/events';
import {startLine} from '../harness/line';
import {say, startChat, unreadOf} from '../harness/teams';

const note = (page, count) => shown(log(page), new RegExp(`^Note ${count}$`));

async function sayNotes({id, akis}, from, to) {
  for (let count = from; count <= to; count++) {
    await say(akis, id, `Note ${count}`);
  }
}

test('a chat opens at its first unread message', async ({world, openApp}) => {
  const chat = await startChat(world);
  await sayNotes(chat, 1, 100);
  await chat.ren.call(chatRoutes.markRead, {id: chat.id, seq: 30});
  const page = await openApp(chat.ren, {path: `/chats/${chat.id}`});

  await expect(shown(page, 'Unread messages')).toBeInViewport();
  // The page above it loads by itself, and must not take its place.
  await expect.poll(() => stored(page)).toContain('Note 29');
  await expect(note(page, 31)).toBeInViewport();
  await button(page, 'Go to the newest message').click();
  await expect(note(page, 100)).toBeInViewport();

  // The second time, the saved copy lacks the unread messages.
  await page.goto('/blank');
  await sayNotes(chat, 101, 140);
  await page.goto(`/chats/${chat.id}`);

  await expect(shown(page, 'Unread messages')).toBeInViewport();
  await expect(note(page, 101)).toBeInViewport();
});

test("a reconnect keeps the reader's place", async ({world, openApp}) => {
  const chat = await startChat(world);
  await sayNotes(chat, 1, 80);
  const line = await startLine(world.url);
  const page = await openApp(chat.ren, {path: `/chats/${chat.id}`, line});
  await expect.poll(() => unreadOf(chat.ren)).toBe(0);
  const toNewest = button(page, 'Go to the newest message');
  await expect(toNewest).toHaveText(/^6\d$/);
  const below = Number(await toNewest.textContent());
  const place = await note(page, 5).boundingBox();

  line.cut();
  await sayNotes(chat, 81, 85);
  await passMinutes(page, 31);
  line.mend();

  await expect(toNewest).toHaveText(String(below + 5));
  expect(await note(page, 5).boundingBox()).toEqual(place);
});

test('messages read during a cut count as read, even after a restart', async ({
  world,
  openApp,
}) => {
  const chat = await startChat(world);
  const line = await startLine(world.url);
  const page = await openApp(chat.ren, {path: '/inbox', line});
  await button(page, /^Ueno Pandas,/).click();
  await expect(shown(page, 'Say hello')).toBeVisible();
  await button(page, 'Back').click();
  await sayNotes(chat, 1, 2);
  await expect(inboxTab(page)).toHaveAccessibleName('Inbox, 2 unread');

  line.cut();
  await button(page, /^Ueno Pandas, 2 unread/).click();
  await expect(note(page, 2)).toBeVisible();
  await button(page, 'Back').click();
  await expect(inboxTab(page)).toHaveAccessibleName('Inbox');
  await page.reload();
  expect(await unreadOf(chat.ren)).toBe(2);
  line.mend();

  await expect.poll(() => unreadOf(chat.ren)).toBe(0);
});

test('a chat shows what was restored or hidden while the app was closed', async ({
  world,
  openApp,
}) => {
  const chat = await startChat(world);
  await sayNotes(chat, 1, 4);
  await world.pool.query('update messages set hidden = seq = 1');
  const page = await openApp(chat.ren, {path: `/chats/${chat.id}`});
  await expect.poll(() => stored(page)).toContain('Note 3');

  await page.goto('/blank');
  await world.pool.query('update messages set hidden = seq > 2');
  await page.goto(`/chats/${chat.id}`);

  await expect(note(page, 1)).toBeVisible();
  await expect(shown(log(page), /^Note/)).toHaveCount(2);
});

test('the Inbox pages as it scrolls, also during a refresh', async ({
  world,
  openApp,
}) => {
  const {id, aki, rens} = await startChat(world);
  for (let count = 1; count <= 45; count++) {
    await aki.call(teamRoutes.create, {name: `Team ${count}`, sport: 'futsal'});
  }
  const page = await openApp(aki, {path: '/inbox'});
  await button(page, /^Team 42,/).hover();
  await expect.poll(() => stored(page)).toContain('activeAt');
  const refresh = new Promise(resolve =>
    page.route(/conversations$/, resolve, {times: 1}),
  );
  await say(rens, id, 'Hello');
  await refresh;
  const scrollTo = target =>
    expect(async () => {
      await page.mouse.wheel(0, 5000);
      await expect(target).toBeInViewport({timeout: 500});
    }).toPass({timeout: 15_000});

  await scrollTo(button(page, 'Show more'));
  await (await refresh).continue();

  await scrollTo(button(page, /^Team 1,/));
});

test('a direct chat names its event while that can be seen', async ({
  world,
  openApp,
}) => {
  const [host, asker] = await signUpMany(world, 2);
  const {id: eventId} = await hostEvent(host);
  const {id} = await asker.call(chatRoutes.openDirect, {eventId});
  await say(await world.connect(asker), id, 'Can I borrow shoes?');
  const another = await hostEvent(host, {title: 'Sunday golf'});
  await asker.call(chatRoutes.openDirect, {eventId: another.id});
  const page = await openApp(host, {path: '/inbox'});

  await button(page, /^Player 1.*Friday night futsal/).click();
  await button(
    page,
    /^Started from the event on .*Friday night futsal/,
  ).click();
  await expect(shown(page, 'Bring indoor shoes.')).toBeVisible();

  await world.pool.query('update events set hidden = true');
  expect((await asker.call(chatRoutes.read, {id})).event).toBeNull();
});
