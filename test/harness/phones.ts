// A tab that has run the app before starts it three times as fast, so tests hand theirs on.

/** What these do to a tab can't be undone. */
const LASTING = [
  'routeWebSocket',
  'newCDPSession',
  'newPage',
  'close',
  'install',
  'pauseAt',
];

function watchCalls(page, names, onCall) {
  for (const owner of [page, page.context(), page.clock]) {
    for (const name of names.filter(one => one in owner)) {
      const method = owner[name].bind(owner);
      owner[name] = (...values) => {
        const result = method(...values);
        onCall(result);
        return result;
      };
    }
  }
}

async function wipe({page, devTools, scripts}, origin) {
  const context = page.context();
  page
    .removeAllListeners('console')
    .removeAllListeners('pageerror')
    .removeAllListeners('request');
  await Promise.all([
    page.unrouteAll({behavior: 'ignoreErrors'}),
    context.unrouteAll({behavior: 'ignoreErrors'}),
    context.setOffline(false),
    context.clearCookies(),
    ...scripts.splice(0).map(async script => (await script).dispose()),
  ]);
  // A page of the same origin keeps the process, and with it the compiled app.
  await page.goto(`${origin}/blank`);
  await devTools.send('Storage.clearDataForOrigin', {
    origin,
    storageTypes: 'all',
  });
}

/** Hands out tabs with nothing stored, each in a browser context of its own. */
export function createPhones(browser, origin) {
  const idle = [];
  const inUse = [];

  async function create(options) {
    const context = await browser.newContext({baseURL: origin, ...options});
    const page = await context.newPage();
    const devTools = await context.newCDPSession(page);
    const phone = {
      page,
      devTools,
      options: JSON.stringify(options),
      scripts: [],
    };
    watchCalls(page, LASTING, () => (phone.isSpoilt = true));
    watchCalls(page, ['addInitScript'], script => phone.scripts.push(script));
    await page.goto(`${origin}/blank`);
    return phone;
  }

  return {
    async take({
      viewport = {width: 390, height: 844},
      colorScheme,
      reducedMotion = 'reduce',
      ...options
    }) {
      const index = idle.findIndex(
        one => one.options === JSON.stringify(options),
      );
      const phone =
        index < 0 ? await create(options) : idle.splice(index, 1)[0];
      inUse.push(phone);
      await phone.page.setViewportSize(viewport);
      await phone.page.emulateMedia({colorScheme, reducedMotion, media: null});
      return phone.page;
    },
    putAllBack: () =>
      Promise.all(
        inUse.splice(0).map(async phone => {
          if (phone.isSpoilt) {
            await phone.page.context().close();
          } else {
            await wipe(phone, origin);
            idle.push(phone);
          }
        }),
      ),
  };
}
