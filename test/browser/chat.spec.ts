import {chatRoutes} from '@hitoase/contract/chat';
import {notificationRoutes} from '@hitoase/contract/notifications';
import {
  button,
  confirm,
  expect,
  input,
  shown,
  stored,
  test,
} from '../harness/browserTest';
import {banners, inboxTab, log, write} from '../harness/chatPage';
import {decide, pickPictures, scanWithDoubts} from '../harness/images';
import {say, startChat, textsOf, unreadOf} from '../harness/teams';

/** From the top of the screen down; the list recycles its rows in any order. */
const inOrder = bubbles =>
  bubbles.evaluateAll(all =>
    all
      .sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)
      .map(({textContent}) => textContent),
  );

test('acceptance 7: a removed member loses the chat at once', async ({
  world,
  openApp,
}) => {
  const {id, aki, ren, akis} = await startChat(world);
  await say(akis, id, 'Secret tactics');
  const owner = await openApp(aki, {path: '/profile'});
  const member = await openApp(ren, {path: '/inbox'});
  await button(member, /^Ueno Pandas/).click();
  await expect(log(member)).toContainText('Secret tactics');
  await expect.poll(() => stored(member)).toContain('Secret tactics');

  await button(owner, /^Ueno Pandas/).click();
  await button(owner, 'Remove Ren').click();
  await confirm(owner, 'Remove member');

  await expect(shown(member, "You're no longer in this team.")).toBeVisible();
  await expect(shown(member, 'No chats yet')).toBeVisible();
  await expect(shown(owner, '1 member')).toBeVisible();
  await expect.poll(() => stored(member)).not.toContain('Secret tactics');
  await member.goto(`/chats/${id}`);
  await expect(shown(member, 'Not available')).toBeVisible();
});

test('acceptance 8: a muted chat sends no push but counts as unread', async ({
  world,
  openApp,
}) => {
  const {id, aki, ren} = await startChat(world);
  const poster = await openApp(aki, {path: `/chats/${id}`});
  const member = await openApp(ren, {path: '/inbox'});
  await button(member, /^Ueno Pandas,/).click();
  await button(member, 'Mute').click();
  await expect(button(member, 'Unmute')).toBeVisible();
  await button(member, 'Back').click();

  await write(poster, 'Quietly');

  await expect(inboxTab(member)).toHaveAccessibleName('Inbox, 1 unread');
  await button(member, /1 unread, Muted, Aki: Quietly/).click();
  await button(member, 'Unmute').click();
  await expect(button(member, 'Mute')).toBeVisible();
  expect(await banners(member).count()).toBe(0);
  await write(poster, 'While reading');
  await expect(log(member)).toContainText('While reading');
  await expect.poll(() => unreadOf(ren)).toBe(0);
  await button(member, 'Back').click();
  await write(poster, 'Aloud');

  await expect(banners(member).last()).toContainText('Aki: Aloud');
  expect(await banners(member).count()).toBe(1);
  await expect
    .poll(() => world.pushes.sentTo(ren.id).map(({body}) => body))
    .toEqual(['Aki: While reading', 'Aki: Aloud']);
});

test('offline keeps the draft, and a reconnect brings what was missed', async ({
  world,
  openApp,
}) => {
  const {id, ren, akis} = await startChat(world);
  await say(akis, id, 'Note 0');
  const page = await openApp(ren, {path: `/chats/${id}`});
  await expect(shown(page, 'Live')).toBeVisible();
  await input(page, 'Message').fill('On my way');

  await page.context().setOffline(true);
  await expect(shown(page, 'Reconnecting')).toBeVisible();
  await expect(shown(page, "You're offline")).toBeVisible();
  await expect(button(page, 'Send')).toBeDisabled();
  await world.pool.query('update messages set hidden = true');
  const missed = ['Note 1', 'Note <script>', "Note '; --"];
  for (const text of missed) {
    await say(akis, id, text);
  }
  const catchUp = page.waitForRequest(/messages\?after=1$/);
  await page.context().setOffline(false);

  await catchUp;
  await expect.poll(() => inOrder(shown(log(page), /^Note/))).toEqual(missed);
  await page.reload();
  await expect(input(page, 'Message')).toHaveValue('On my way');
});

test('a chat is named offline, and ends at the newest of many missed messages', async ({
  world,
  openApp,
}) => {
  const {id, ren, akis} = await startChat(world);
  await say(akis, id, 'Note 0');
  const page = await openApp(ren, {path: '/inbox'});
  await expect(button(page, /^Ueno Pandas/)).toBeVisible();
  await page.context().setOffline(true);
  await button(page, /^Ueno Pandas/).click();
  await expect(button(page, /^Ueno Pandas\s*Reconnecting/)).toBeVisible();
  await page.context().setOffline(false);
  await expect(log(page)).toContainText('Note 0');

  await page.context().setOffline(true);
  await expect(shown(page, 'Reconnecting')).toBeVisible();
  for (let count = 1; count <= 70; count++) {
    await say(akis, id, `Note ${count}`);
  }
  await page.context().setOffline(false);

  await expect(shown(log(page), 'Note 70')).toBeInViewport();
});

test('the Enter that confirms a conversion sends nothing', async ({
  world,
  openApp,
}) => {
  const {id, ren} = await startChat(world);
  const page = await openApp(ren, {path: `/chats/${id}`});
  const keyboard = await page.context().newCDPSession(page);
  await input(page, 'Message').focus();

  await keyboard.send('Input.imeSetComposition', {
    text: 'むずかしい',
    selectionStart: 5,
    selectionEnd: 5,
  });
  await keyboard.send('Input.dispatchKeyEvent', {
    type: 'rawKeyDown',
    key: 'Enter',
    windowsVirtualKeyCode: 229,
  });
  await keyboard.send('Input.insertText', {text: 'むずかしい'});
  await expect(input(page, 'Message')).toHaveValue('むずかしい');

  await page.keyboard.insertText('ですね');
  await page.keyboard.press('Enter');
  await expect(log(page)).toContainText('Sent');
  await expect(input(page, 'Message')).toHaveValue('');
  expect(await textsOf(ren, id)).toEqual(['むずかしいですね']);
});

test('older messages page in without the list jumping', async ({
  world,
  openApp,
}) => {
  const {id, ren, akis} = await startChat(world);
  for (let count = 1; count <= 80; count++) {
    await say(akis, id, `Note ${count}`);
  }
  await ren.call(chatRoutes.markRead, {id, seq: 80});
  const page = await openApp(ren, {path: `/chats/${id}`});
  const note = count => shown(log(page), new RegExp(`^Note ${count}$`));
  await expect(note(80)).toBeInViewport();
  const asked = new Promise(resolve => page.route(/cursor=/, resolve));

  await log(page).hover();
  await expect(async () => {
    await page.mouse.wheel(0, -5000);
    await expect(note(31)).toBeInViewport({timeout: 500});
  }).toPass();
  await note(31).hover();
  const {y} = await note(31).boundingBox();
  await (await asked).continue();

  await expect(note(30)).toBeInViewport();
  await expect
    .poll(async () => (await note(31).boundingBox()).y)
    .toBeCloseTo(y, -0.5);
  await say(akis, id, 'Note 81');
  await expect(button(page, 'Go to the newest message')).toHaveText('1');
  await button(page, 'Go to the newest message').click();
  await expect(note(81)).toBeInViewport();
});

test('a photo reaches the others only once it is approved', async ({
  world,
  openApp,
}) => {
  const {id, aki, ren} = await startChat(world);
  const sender = await openApp(aki, {path: `/chats/${id}`});
  const other = await openApp(ren, {path: `/chats/${id}`});
  scanWithDoubts(world);

  await pickPictures(
    button(sender, 'Send a photo'),
    'reject.jpg',
    'unsure.jpg',
  );
  await expect(banners(sender)).toHaveCount(1);
  await expect
    .poll(async () => (await world.pool.query('select from images')).rowCount)
    .toBe(2);
  await expect.poll(() => textsOf(aki, id)).toEqual([null]);
  await expect(button(log(sender), 'Photo')).toHaveText([
    'A moderator decides within 24 hours · only you see this',
  ]);
  await expect(shown(other, 'Say hello')).toBeVisible();

  const {items} = await aki.call(chatRoutes.messages, {id});
  await decide(world, items[0].image, 'approve');

  await expect(log(other).locator('img')).toHaveJSProperty('complete', true);
  await expect(shown(sender, 'only you see this')).toBeHidden();

  await ren.call(notificationRoutes.muteKind, {
    kind: 'image-rejected',
    muted: true,
  });
  const settings = other.waitForResponse(/notification-settings$/);
  await other.reload();
  await settings;
  await expect(shown(other, /^Live$/)).toBeVisible();
  await pickPictures(button(other, 'Send a photo'), 'reject.jpg');
  await expect(
    shown(other.getByRole('alert'), 'Your photo was removed'),
  ).toBeVisible();
  await expect(banners(other)).toHaveCount(0);
});
