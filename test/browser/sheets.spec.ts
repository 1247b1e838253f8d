import {button, expect, test} from '../harness/browserTest';

test('a sheet opens again however it was closed, and leaves with its screen', async ({
  world,
  openApp,
}) => {
  const page = await openApp(await world.signUp(), {path: '/settings'});
  const sheet = page.getByRole('dialog', {name: 'Language'});
  await button(page, 'Change password').click();
  await page.goBack();

  // Closes it before it has been laid out, as the server's news can.
  await page.evaluate(`new MutationObserver((_, observer) => {
    const close = document.querySelector('[role=dialog] [aria-label=Close]');
    if (close) {
      observer.disconnect();
      close.click();
      window.closedEarly = true;
    }
  }).observe(document.body, {childList: true, subtree: true})`);
  await button(page, /^Language/).click();
  await expect.poll(() => page.evaluate('window.closedEarly')).toBe(true);
  await expect(sheet).toHaveCount(0);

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
