import {button, expect, input, test} from '../harness/browserTest';
import {startChat} from '../harness/teams';

const lines = count => Array(count).fill('一行').join('\n');

/** Types, and gives the box's height and how much of the text is out of sight. */
async function type(box, text) {
  await box.fill(text);
  return box.evaluate(({offsetHeight, scrollHeight, clientHeight}) => ({
    height: offsetHeight,
    hidden: scrollHeight - clientHeight,
  }));
}

test('a multiline box grows with its text', async ({world, openApp}) => {
  const {id, aki} = await startChat(world);
  const page = await openApp(aki, {path: `/chats/${id}`});
  const message = input(page, 'Message');

  expect(await type(message, `${lines(3)}\n`)).toMatchObject({hidden: 0});
  expect(await type(message, lines(20))).toMatchObject({height: 128});
  await button(page, 'Send').click();
  await expect(message).toHaveCSS('height', '44px');

  await page.goto('/new-event');
  expect(await type(input(page, 'Description'), lines(12))).toMatchObject({
    hidden: 0,
  });
});
