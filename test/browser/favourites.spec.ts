import {favouriteRoutes} from '@hitoase/contract/favourites';
import {
  button,
  choose,
  confirm,
  expect,
  shown,
  test,
} from '../harness/browserTest';
import {hostEvent} from '../harness/events';

async function addFutsal(page) {
  await button(page, 'Add favourite').click();
  await choose(page, 'Sport', 'Futsal');
  await button(page, 'Save').click();
}

test('acceptance 3: a fourth favourite is refused', async ({
  world,
  openApp,
}) => {
  const user = await world.signUp();
  const saved = async () => (await user.call(favouriteRoutes.list)).items;
  for (const sport of ['golf', 'yoga', 'rugby']) {
    await user.call(favouriteRoutes.create, {
      region: 'tokyo',
      sport,
      gender: 'any',
    });
  }
  const page = await openApp(user, {path: '/profile'});
  await button(page, /^Favourites/).click();

  await addFutsal(page);

  await expect(shown(page, 'The limit is 3 favourites.')).toBeVisible();
  expect(await saved()).toHaveLength(3);

  await button(page, 'Back').click();
  await confirm(page, 'Discard');
  await page.getByRole('switch', {name: /Yoga/}).click();
  await button(page, /^Delete: Golf/).click();
  await confirm(page, 'Delete');
  await button(page, /^Rugby/).click();
  await choose(page, 'Prefecture', 'Chiba');
  await button(page, 'Save').click();
  await expect(button(page, /^Rugby Chiba/)).toBeVisible();
  expect(await saved()).toMatchObject([
    {sport: 'yoga', notify: false},
    {sport: 'rugby', notify: true},
  ]);
});

test('acceptance 4: a matching event sends one notification', async ({
  world,
  openApp,
}) => {
  const user = await world.signUp();
  const page = await openApp(user, {path: '/favourites'});
  await addFutsal(page);
  await expect(button(page, /^Futsal Tokyo · Any gender/)).toBeVisible();

  const {id} = await hostEvent(await world.signUp());

  await button(page, /A new event matches your favourite/).click();
  await expect(button(page, 'Join')).toBeVisible();
  await expect
    .poll(() => world.pushes.sentTo(user.id))
    .toMatchObject([{kind: 'favourite-match', eventId: id}]);
});
