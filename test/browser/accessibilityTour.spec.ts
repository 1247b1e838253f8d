// The longest tests. Files run in order of name, so these start first.
import {PASSWORD} from '../../dev/seed/people';
import {translator} from '../../translations/translator';
import {violationsOf} from '../harness/accessibility';
import {button, expect, input, test} from '../harness/browserTest';
import {appointModerator} from '../harness/console';
import {setTourScene} from '../harness/tourScene';
import * as tour from '../harness/tourStops';

async function inspect(page, place) {
  const skeletons = page.locator('[role=progressbar]:visible');
  await expect(skeletons).toHaveCount(0);
  const serious = (await violationsOf(page))
    .filter(({impact}) => ['serious', 'critical'].includes(impact))
    .flatMap(({id, nodes}) => nodes.map(({html}) => `${id}: ${html}`));
  expect.soft(serious, place).toEqual([]);
}

/** As the browser's own buttons do, which spares loading the app again. */
const goTo = (page, path) =>
  page.evaluate(`history.pushState(null, '', '${path}');
    dispatchEvent(new PopStateEvent('popstate'))`);

async function visit(page, t, stops) {
  const sheet = page.getByRole('dialog');
  const failure = new RegExp(`${t('states.gone')}|${t('states.failed')}`);
  for (const [screen, path, ...taps] of stops) {
    if (path) {
      await goTo(page, path);
      await inspect(page, screen);
      await expect(page).toHaveURL(path);
    }
    for (const key of taps) {
      const name = new RegExp(`(^| )${t(key)}($|[ :])`);
      const tab = page.getByRole('tab', {name});
      await button(page, name).or(tab).first().click();
      await expect(sheet.nth(1)).toBeHidden();
      await inspect(page, `${screen}, ${key}`);
    }
    await expect(page.getByRole('heading', {name: failure})).toBeHidden();
    if (await sheet.isVisible()) {
      await button(sheet, t('actions.close')).click();
      await expect(sheet).toBeHidden();
    }
  }
}

async function signIn(page, t, {email}) {
  await input(page, t('account.email')).fill(email);
  await input(page, t('account.password')).fill(PASSWORD);
  await button(page, t('signIn.title')).click();
}

for (const [locale, colorScheme] of [
  ['en', 'light'],
  ['ja', 'dark'],
]) {
  const t = translator.getFixedT(locale);

  test.describe(`${locale}, ${colorScheme}`, () => {
    test.use({locale, colorScheme});

    test('every screen, sheet and page is accessible and logs no error', async ({
      world,
      openApp,
    }) => {
      test.slow();
      const scene = await setTourScene(world);
      const phone = await openApp();
      await visit(phone, t, tour.signedOutStops);
      await signIn(phone, t, scene.aki);
      await expect(button(phone, t('tracking.decline'))).toBeVisible();
      await inspect(phone, 'TrackingChoice');
      await visit(phone, t, tour.signedInStops(scene));

      const moderatorConsole = await openApp(undefined, {
        baseURL: world.url,
        path: '/console',
        viewport: {width: 1280, height: 800},
      });
      await inspect(moderatorConsole, 'Console sign-in');
      await signIn(moderatorConsole, t, await appointModerator(world));
      await expect(moderatorConsole).toHaveURL('/console/reports');
      for (const path of tour.serverPages(scene, locale)) {
        expect((await moderatorConsole.goto(path)).status(), path).toBe(200);
        await inspect(moderatorConsole, path);
      }
    });
  });
}
