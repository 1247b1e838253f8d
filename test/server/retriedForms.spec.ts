import {randomUUID} from 'node:crypto';
import {eventRoutes} from '@hitoase/contract/events';
import {favouriteRoutes} from '@hitoase/contract/favourites';
import {teamRoutes} from '@hitoase/contract/teams';
import {tournamentRoutes} from '@hitoase/contract/tournaments';
import {changeFavourite} from '../../server/src/features/favourites/service';
import {createOrEdit} from '../../server/src/platform/createOrEdit';
import {creationForm as form} from '../harness/creationForm';
import {signUpMany} from '../harness/events';
import {codeOf, expect, test} from '../harness/serverTest';

test('a form sent again with its client id makes no second record', async ({
  world,
}) => {
  const [aki, ren] = await signUpMany(world, 2);

  for (const {create} of [
    eventRoutes,
    teamRoutes,
    tournamentRoutes,
    favouriteRoutes,
  ]) {
    const [first, again, rens] = await Promise.all(
      [aki, aki, ren].map(user => user.call(create, form)),
    );

    expect(again).toEqual(first);
    expect(rens.id).not.toBe(first.id);
  }

  const another = aki.call(favouriteRoutes.create, {
    ...form,
    clientId: randomUUID(),
  });
  expect(await codeOf(another)).toBe('favourite-exists');
});

test('a mended form with the same client id edits the first record', async ({
  world,
}) => {
  const [aki] = await signUpMany(world, 1);

  for (const [{create}, mended] of [
    [eventRoutes, {title: 'Mended', feeYen: 0}],
    [teamRoutes, {name: 'Mended', sport: 'golf'}],
    [favouriteRoutes, {sport: 'golf'}],
    [tournamentRoutes, {name: 'Mended', format: 'knockout'}],
  ]) {
    const first = await aki.call(create, form);

    expect(await aki.call(create, {...form, ...mended})).toMatchObject({
      id: first.id,
      ...mended,
    });
    expect(await aki.call(create, form)).toEqual({
      ...first,
      ...('revision' in first && {revision: 2}),
    });
  }
});

test('a form that arrives after its mended retry changes nothing', async ({
  world,
}) => {
  const [aki] = await signUpMany(world, 1);

  for (const {create} of [
    eventRoutes,
    teamRoutes,
    tournamentRoutes,
    favouriteRoutes,
  ]) {
    const sportAfter = async (attempt, sport) =>
      (await aki.call(create, {...form, attempt, sport})).sport;

    expect(await sportAfter(2, 'golf')).toBe('golf');
    expect(await sportAfter(1, 'futsal')).toBe('golf');
    expect(await sportAfter(4, 'tennis')).toBe('tennis');
    expect(await sportAfter(3, 'golf')).toBe('tennis');
  }
});

test('a retry that is overtaken just before its edit changes nothing', async ({
  world,
}) => {
  const [aki] = await signUpMany(world, 1);
  const send = (attempt, sport) =>
    aki.call(favouriteRoutes.create, {...form, attempt, sport});
  await send(1, 'futsal');

  await createOrEdit(world.context, {
    kind: 'favourite',
    userId: aki.id,
    form: {clientId: form.clientId, attempt: 2},
    create: () => Promise.reject(new Error('A second record')),
    async edit(guarded, id) {
      await send(3, 'tennis');
      await changeFavourite(guarded, aki.id, {id, sport: 'golf'});
    },
  });

  expect((await aki.call(favouriteRoutes.list, {})).items).toMatchObject([
    {sport: 'tennis'},
  ]);
});

test('a field that the mended form leaves out is cleared', async ({world}) => {
  const [aki] = await signUpMany(world, 1);
  await aki.call(eventRoutes.create, {...form, ageNote: 'Over 40'});

  expect(
    await aki.call(eventRoutes.create, {...form, ageNote: undefined}),
  ).toMatchObject({ageNote: null});
});

test('an unchanged form undoes nothing that was done to its record since', async ({
  world,
}) => {
  const [aki] = await signUpMany(world, 1);
  const {id} = await aki.call(eventRoutes.create, form);
  await aki.call(eventRoutes.edit, {id, title: 'From the tablet'});
  await aki.call(eventRoutes.cancel, {id});

  expect(await aki.call(eventRoutes.create, form)).toMatchObject({
    id,
    title: 'From the tablet',
    status: 'cancelled',
  });
});

test('a mended form cannot change the sport of a team that has entered a tournament', async ({
  world,
}) => {
  const [aki] = await signUpMany(world, 1);
  const {id: teamId} = await aki.call(teamRoutes.create, form);
  const {id} = await aki.call(tournamentRoutes.create, form);
  await aki.call(tournamentRoutes.enter, {id, teamId});

  expect(
    await codeOf(aki.call(teamRoutes.create, {...form, sport: 'golf'})),
  ).toBe('team-sport-fixed');
});
