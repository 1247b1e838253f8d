import AxeBuilder from '@axe-core/playwright';
import {chromiumOptions} from '../../dev/chromium';
import {listenOnLoopback} from '../../dev/listenOnLoopback';
import {previewApp} from '../../dev/preview';
import {expect, test as serverTest} from './serverTest';

export {expect};

export const button = (within, name) =>
  within.getByRole('button', {name, exact: typeof name === 'string'});

/** Text on the screen in front; those behind it stay in the page. */
export const shown = (page, text) =>
  page.getByText(text).filter({visible: true});

export const input = (page, label) =>
  page.getByLabel(label, {exact: true}).filter({visible: true});

export const tab = (page, name) => page.getByRole('tab', {name});

/** All that the app has saved on this phone, as text. */
export const stored = async page =>
  JSON.stringify(await page.context().storageState({indexedDB: true}));

export const expectAccessible = async page =>
  expect((await new AxeBuilder({page}).analyze()).violations).toEqual([]);

/** Answers a confirmation sheet. */
export async function confirm(page, action) {
  await button(page.getByRole('dialog').last(), action).click();
}

/** The next such request reaches the server, but its answer never comes back. */
export const loseAnswer = (page, url) =>
  page.route(url, route => route.fetch().then(() => route.abort()), {times: 1});

/** Picks an option of a `SelectField`. */
export async function choose(page, label, option) {
  await button(page, new RegExp(`^${label}:`)).click();
  await page.getByRole('radio', {name: option, exact: true}).click();
  await expect(page.getByRole('dialog', {name: label})).toBeHidden();
}

/** Sets a `DateTimeField`, given as 2027-01-31T19:00. */
export async function pickTime(page, label, dayAndTime) {
  await button(page, new RegExp(`^${label}:`)).click();
  const sheet = page.getByRole('dialog', {name: label});
  await input(sheet, label).fill(dayAndTime);
  await button(sheet, 'Done').click();
  await expect(sheet).toBeHidden();
}

export const test = serverTest.extend({
  launchOptions: [chromiumOptions(), {scope: 'worker'}],

  /**
   * `openApp(actor?, {path, now, line, ...})` gives each user a phone of their own,
   * signed in if an actor is given. An error in any page's console fails the test.
   */
  openApp: async ({browser, world}, provide) => {
    const preview = await listenOnLoopback(previewApp('production', world.url));
    const phones = [];
    const errors = [];

    await provide(async (actor, {path = '/', now, line, ...options} = {}) => {
      const session = JSON.stringify({...actor?.tokens, userId: actor?.id});
      const phone = await browser.newContext({
        baseURL: preview.url,
        viewport: {width: 390, height: 844},
        reducedMotion: 'reduce',
        ...options,
      });
      phones.push(phone);
      if (line) {
        await phone.route('/settings.js', route =>
          route.fulfill({
            contentType: 'text/javascript',
            body: `SERVER_URL = '${line.url}';`,
          }),
        );
      }
      if (now) {
        // Playwright's own clock breaks the Date subclass that tells Japan time.
        await phone.addInitScript(
          shift => {
            const realNow = Date.now;
            Date.now = () => realNow() + shift;
          },
          Date.parse(now) - Date.now(),
        );
      }
      const page = await phone.newPage();
      page.on('pageerror', error => errors.push(error.stack));
      page.on('console', message => {
        // Chromium reports refusals and lost connections here too.
        if (
          message.type() === 'error' &&
          !/^(Failed to load resource|WebSocket connection)/.test(
            message.text(),
          )
        ) {
          errors.push(message.text());
        }
      });
      // `storageState` would open another window to do this.
      const signIn =
        actor &&
        (await page.addInitScript(
          `localStorage.session = ${JSON.stringify(session)}`,
        ));
      await page.goto(path);
      await signIn?.dispose();
      if (actor) {
        await button(page, /Don't allow|許可しない/).click();
      }
      return page;
    });

    await Promise.all(phones.map(phone => phone.close()));
    preview.http.close();
    expect(errors).toEqual([]);
  },
});
