import {button, expect, test} from '../harness/browserTest';

test('a sheet opens again after a tap outside it, and leaves with its screen', async ({
  world,
  openApp,
}) => {
  const page = await openApp(await world.signUp(), {path: '/settings'});
  const sheet = page.getByRole('dialog', {name: 'Language'});
  await button(page, 'Change password').click();
  await page.goBack();

  await button(page, /^Language/).click();
  await expect(sheet).toBeInViewport({ratio: 0.9});
  // The backdrop takes taps only once it has faded in.
  await expect(async () => {
    await page.mouse.click(200, 20);
    await expect(sheet).toBeHidden({timeout: 1000});
  }).toPass();

  await button(page, /^Language/).click();
  await expect(sheet).toBeInViewport({ratio: 0.9});
  await page.goForward();
  await expect(sheet).toBeHidden();
});
