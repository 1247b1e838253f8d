import {teamRoutes} from '@hitoase/contract/teams';
import sharp from 'sharp';
import {uploadImage} from '../../dev/uploadImage';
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
  expectStatus,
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

test('the viewer scrolls a long screenshot at the full width', async ({
  world,
  openApp,
}) => {
  const aki = await world.signUp();
  const long = await drawPicture().resize(400, 2800).toBuffer();
  const image = await uploadImage(world.url, aki, long);
  await expectStatus(aki, image, 'approved');
  const {id} = await hostEvent(aki, {photoIds: [image.id]});
  const page = await openApp(aki, {path: `/events/${id}`});
  const {width, height} = page.viewportSize();

  await button(page, 'Open photo 1').click();
  const box = () => page.getByRole('dialog').locator('img').boundingBox();
  await expect.poll(box).toMatchObject({width, height: width * 7});

  await page.mouse.move(width / 2, height / 2);
  await page.mouse.wheel(0, 5000);
  await expect.poll(box).toMatchObject({y: height - width * 7});
});
