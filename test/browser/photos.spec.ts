import {teamRoutes} from '@hitoase/contract/teams';
import sharp from 'sharp';
import {
  button,
  choose,
  expect,
  input,
  shown,
  test,
} from '../harness/browserTest';
import {hostEvent} from '../harness/events';
import {
  decide,
  drawPicture,
  pendingPicture,
  pickPictures,
} from '../harness/images';

test('a transparent logo named .jpg takes the place of a removed photo, on white', async ({
  world,
  openApp,
}) => {
  const aki = await world.signUp();
  const page = await openApp(aki, {path: '/new-team'});
  await input(page, 'Team name').fill('Ueno Pandas');
  await choose(page, 'Sport', 'Futsal');
  await pickPictures(button(page, 'Add photo'), 'reject.jpg');
  await expect(shown(page, /^Removed$/)).toBeVisible();

  const buffer = await drawPicture().ensureAlpha(0).png().toBuffer();
  page.once('filechooser', chooser =>
    chooser.setFiles({name: 'logo.jpg', mimeType: 'image/jpeg', buffer}),
  );
  await button(page, 'Add photo').click();
  await expect(shown(page, /^Approved$/)).toBeVisible();
  await button(page, 'Save').click();
  await expect(button(page, 'Save')).toBeHidden();

  const [{photo}] = (await aki.call(teamRoutes.mine)).items;
  const served = sharp(await (await fetch(photo.url)).arrayBuffer());
  expect(new Set(await served.raw().toBuffer())).toEqual(new Set([255]));
});

test('the list of events gains and loses a photo with no refresh', async ({
  world,
  openApp,
}) => {
  const aki = await world.signUp();
  const image = await pendingPicture(world, aki);
  const {title} = await hostEvent(aki, {photoIds: [image.id]});
  const page = await openApp(await world.signUp());
  const photo = page.locator(`img[src*="${image.id}"]`);
  await expect(shown(page, title)).toBeVisible();
  await expect(photo).toHaveCount(0);

  await decide(world, image, 'approve');
  await expect(photo).toHaveCount(1);

  await decide(world, image, 'take-down');
  await expect(photo).toHaveCount(0);
});
