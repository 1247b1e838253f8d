import express from 'express';
import {chromiumOptions} from '../../dev/chromium';
import {listenOnLoopback} from '../../dev/listenOnLoopback';
import {previewApp} from '../../dev/preview';
import {createPhones} from './phones';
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

/** Answers a confirmation sheet. */
export async function confirm(page, action) {
  await button(page.getByRole('dialog').last(), action).click();
}

/** The next write to this address reaches the server, but its answer never comes back. */
export function loseAnswer(page, url) {
  let writes = 0;
  return page.route(url, route =>
    route.request().method() !== 'GET' && ++writes === 1
      ? route.fetch().then(() => route.abort())
      : route.fallback(),
  );
}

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
  // A test's page is gone before V8's optimisers pay for themselves.
  launchOptions: [
    chromiumOptions(
      '--js-flags=--no-turbofan --no-maglev --min-semi-space-size=32',
    ),
    {scope: 'worker'},
  ],

  /** The app's address stays the same from test to test, and `serverUrl` says where its server is. */
  preview: [
    async ({browser}, provide) => {
      const app = express()
        .get('/blank', (_, response) =>
          response.send('<link rel="icon" href="data:,">'),
        )
        .use((...call) => previewApp('production', preview.serverUrl)(...call));
      const {http, url} = await listenOnLoopback(app);
      const preview = {serverUrl: '', phones: createPhones(browser, url)};
      await provide(preview);
      http.close();
    },
    {scope: 'worker'},
  ],

  /**
   * `openApp(actor?, {path, now, line, ...})` gives each user a phone of their own,
   * signed in if an actor is given. An error in any page's console fails the test.
   */
  openApp: async ({preview, world, locale, colorScheme}, provide) => {
    const errors = [];
    preview.serverUrl = world.url;

    await provide(async (actor, {path = '/', now, line, ...options} = {}) => {
      const page = await preview.phones.take({locale, colorScheme, ...options});
      if (line) {
        await page.context().route('/settings.js', route =>
          route.fulfill({
            contentType: 'text/javascript',
            body: `SERVER_URL = '${line.url}';`,
          }),
        );
      }
      if (now) {
        // Playwright's own clock breaks the Date subclass that tells Japan time.
        await page.context().addInitScript(
          shift => {
            const realNow = Date.now;
            Date.now = () => realNow() + shift;
          },
          Date.parse(now) - Date.now(),
        );
      }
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
      if (actor) {
        await page.evaluate(items => void Object.assign(localStorage, items), {
          session: JSON.stringify({...actor.tokens, userId: actor.id}),
          preferences: JSON.stringify({state: {tracking: 'declined'}}),
        });
      }
      await page.goto(path);
      if (actor) {
        await page.getByRole('heading').or(tab(page)).first().waitFor();
      }
      return page;
    });

    await preview.phones.putAllBack();
    expect(errors).toEqual([]);
  },
});
