import {accountRoutes} from '@hitoase/contract/accounts';
import {teamRoutes} from '@hitoase/contract/teams';
import {expectAccessible} from '../harness/accessibility';
import {
  button,
  choose,
  confirm,
  expect,
  input,
  shown,
  stored,
  test,
} from '../harness/browserTest';
import {signInAsModerator} from '../harness/consolePage';
import {hostEvent} from '../harness/events';
import {approvedPicture, pickPictures, scanWithDoubts} from '../harness/images';

/** The address of each uploaded picture that has loaded. */
const loadedPictures = within =>
  within
    .locator('img')
    .evaluateAll(images =>
      images.filter(image => image.naturalWidth > 0).map(({src}) => src),
    );

test('a photo waits for its check, then appears and goes live', async ({
  world,
  openApp,
  page: moderatorConsole,
}) => {
  scanWithDoubts(world);
  const aki = await world.signUp('Aki');
  const {id} = await hostEvent(aki);
  const host = await openApp(aki, {path: `/events/${id}/edit`});
  const viewer = await openApp(await world.signUp(), {path: `/events/${id}`});

  await pickPictures(button(host, 'Add photo'), 'unsure.jpg', 'reject.jpg');

  await expect(shown(host, /^Removed$/)).toBeVisible();
  await expect(button(host, /Your photo was removed/)).toBeVisible();
  await expect(shown(host, /^In review$/)).toBeVisible();
  await expect(shown(host, /within 24 hours/)).toBeVisible();
  await expect.poll(() => loadedPictures(host)).toHaveLength(1);
  await button(host, 'Save').click();
  await expect(button(host, 'Save')).toBeHidden();
  // Afresh, so that the photo comes from the server and not from the picker.
  await host.goto(`/events/${id}`);
  await expect(button(host, 'Open photo 1')).toContainText('only you see this');
  await expect
    .poll(() => loadedPictures(button(host, 'Open photo 1')))
    .toHaveLength(1);
  await expect(shown(viewer, 'Bring indoor shoes.')).toBeVisible();
  await expect(button(viewer, /Open photo/)).toBeHidden();

  await signInAsModerator(world, moderatorConsole);
  await moderatorConsole.getByRole('link', {name: 'Flagged'}).click();
  const flagged = moderatorConsole.getByRole('article');
  await expect(flagged).toContainText('Event: Friday night futsal');
  await expect(flagged.locator('img')).toHaveCSS('filter', /blur/);
  await shown(moderatorConsole, 'Reveal').click();
  await expect(flagged.locator('img')).toHaveCSS('filter', 'none');
  await expectAccessible(moderatorConsole);
  await viewer.route('**/media/**', route => route.abort());
  await button(moderatorConsole, 'Approve').click();

  await expect(shown(host, /only you see this/)).toBeHidden();
  await button(viewer, 'Open photo 1').click();
  const fullScreen = viewer.getByRole('dialog', {name: 'Full-screen photo'});
  await expect(button(fullScreen, 'Try again')).toBeVisible();
  await button(fullScreen, 'Close').click();
  await viewer.unrouteAll();
  await button(viewer, 'Open photo 1').click();
  await expect.poll(() => loadedPictures(fullScreen)).toHaveLength(1);

  await moderatorConsole.getByRole('link', {name: 'Approved'}).click();
  await button(moderatorConsole, 'Take down').click();
  await confirm(moderatorConsole, 'Take down');

  await expect.poll(() => loadedPictures(viewer)).toEqual([]);
});

test('a form never saves without a photo that is on its way', async ({
  world,
  openApp,
}) => {
  const aki = await world.signUp();
  const page = await openApp(aki, {path: '/new-team'});
  const uploads = [];
  await page.route('**/media', route => uploads.push(route));
  await input(page, 'Team name').fill('Ueno Pandas');
  await choose(page, 'Sport', 'Futsal');
  const myTeams = async () => (await aki.call(teamRoutes.mine)).items;

  await pickPictures(button(page, 'Add photo'), '写真.JPG');
  await expect(
    page.getByRole('progressbar', {name: 'Uploading'}),
  ).toBeVisible();
  await button(page, 'Save').click();
  await expect.poll(() => uploads).toHaveLength(1);
  await uploads[0].abort();

  await expect(shown(page, 'Check the marked fields.')).toBeVisible();
  await expect(shown(page, "A photo didn't upload.")).toBeVisible();
  expect(await myTeams()).toEqual([]);

  await button(page, 'Try again').click();
  await button(page, 'Save').click();
  await expect.poll(() => uploads).toHaveLength(2);
  await uploads[1].continue();

  await expect.poll(myTeams).toMatchObject([{photo: {status: 'approved'}}]);
});

test('an avatar is picked on Profile, and removed there', async ({
  world,
  openApp,
}) => {
  const aki = await world.signUp();
  const page = await openApp(aki, {path: '/profile'});
  const picker = button(page, 'Change profile photo');
  const avatar = async () => (await aki.call(accountRoutes.me)).avatar;

  await pickPictures(picker, 'me.jpg');

  await expect.poll(avatar).toMatchObject({status: 'approved'});
  await expect.poll(() => loadedPictures(picker)).toHaveLength(1);

  await picker.click();
  await button(page, 'Remove photo').click();
  await button(
    page.getByRole('dialog', {name: /^Remove/}),
    'Remove photo',
  ).click();

  await expect.poll(avatar).toBeNull();
});

test('a list restored from the cache recovers from expired URLs', async ({
  world,
  openApp,
}) => {
  const aki = await world.signUp();
  const photo = await approvedPicture(world, aki);
  await hostEvent(aki, {photoIds: [photo.id]});
  const page = await openApp(await world.signUp());
  await expect.poll(() => loadedPictures(page)).toHaveLength(1);
  const [oldUrl] = await loadedPictures(page);
  await expect.poll(() => stored(page)).toContain(photo.id);

  world.clock.advance({hours: 2});
  await page.route(`${world.url}/events*`, route => route.abort());
  await page.reload();

  await expect
    .poll(() => loadedPictures(page))
    .toEqual([expect.not.stringContaining(oldUrl)]);
});
