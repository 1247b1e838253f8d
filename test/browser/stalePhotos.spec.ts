import {accountRoutes} from '@hitoase/contract/accounts';
import {teamRoutes} from '@hitoase/contract/teams';
import {button, expect, test} from '../harness/browserTest';
import {hostEvent} from '../harness/events';
import {approvedPicture, pendingPicture} from '../harness/images';
import {signInModerator, report} from '../harness/reports';

const pictures = (within, {id}) => within.locator(`img[src*="${id}"]`);

test('a hidden photo leaves an open form, profile card and viewer', async ({
  world,
  openApp,
}) => {
  const [aki, ren] = [await world.signUp('Aki'), await world.signUp('Ren')];
  const image = await approvedPicture(world, aki);
  await aki.call(accountRoutes.update, {avatarId: image.id});
  const {id} = await hostEvent(aki, {photoIds: [image.id]});
  const [form, card, viewer] = await Promise.all([
    openApp(aki, {path: `/events/${id}/edit`}),
    openApp(ren, {path: `/events/${id}`}),
    openApp(ren, {path: `/events/${id}`}),
  ]);
  await button(card, /Aki/).click();
  await button(viewer, /photo 1/i).click();
  for (const within of [
    form,
    card.getByRole('dialog'),
    viewer.getByRole('dialog'),
  ]) {
    await expect(pictures(within, image)).toHaveCount(1);
  }

  const moderatorConsole = await signInModerator(world);
  await moderatorConsole.rule(await report(ren, 'image', image), 'hide');

  for (const page of [form, card, viewer]) {
    await expect(pictures(page, image)).toHaveCount(0);
  }
  await expect(viewer.getByRole('dialog')).toBeHidden();
});

test('withdrawing a waiting avatar or team photo keeps the approved one', async ({
  world,
  openApp,
}) => {
  const aki = await world.signUp();
  const approved = await approvedPicture(world, aki);
  const waiting = await pendingPicture(world, aki);
  const {id} = await aki.call(teamRoutes.create, {name: 'Owls', sport: 'golf'});
  for (const image of [approved, waiting]) {
    await aki.call(accountRoutes.update, {avatarId: image.id});
    await aki.call(teamRoutes.update, {id, photoId: image.id});
  }
  const page = await openApp(aki, {path: `/teams/${id}/edit`});

  await button(page, 'Remove photo').click();
  await expect(pictures(page, approved)).toHaveCount(1);
  await button(page, 'Save').click();
  await expect
    .poll(() => aki.call(teamRoutes.read, {id}))
    .toMatchObject({photo: {id: approved.id}});

  await page.goto('/profile');
  await button(page, 'Change profile photo').click();
  await button(page, /^Withdraw the new photo/).click();
  await expect
    .poll(() => aki.call(accountRoutes.me))
    .toMatchObject({avatar: {id: approved.id}});
});
