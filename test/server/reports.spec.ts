import {reportRoutes} from '@hitoase/contract/reports';
import {hostEvent} from '../harness/events';
import {approvedPicture} from '../harness/images';
import {signInModerator, report} from '../harness/reports';
import {block} from '../harness/safety';
import {codeOf, expect, test} from '../harness/serverTest';
import {say, startChat} from '../harness/teams';
import {hostTournament} from '../harness/tournaments';

test('you can report what you can see, once while the report is open', async ({
  world,
}) => {
  const {id, aki, ren, akis} = await startChat(world);
  const stranger = await world.signUp();
  const [shown, unused] = [
    await approvedPicture(world, aki),
    await approvedPicture(world, aki),
  ];
  const event = await hostEvent(aki, {photoIds: [shown.id]});
  const message = await say(akis, id, 'Cheap shoes');
  const cup = await hostTournament(aki);

  for (const [type, target] of Object.entries({
    event,
    message,
    user: aki,
    image: shown,
  })) {
    expect(await report(ren, type, target, {note: ' Again! '})).toMatchObject({
      reporterId: ren.id,
      targetType: type,
      targetId: target.id,
      reason: 'spam',
      note: 'Again!',
      status: 'open',
      resolvedAt: null,
    });
    expect(await codeOf(report(ren, type, target))).toBe('already-reported');
    expect(await codeOf(report(aki, type, target))).toBe('report-own');
  }
  expect((await report(ren, 'event', cup)).targetId).toBe(cup.eventId);
  expect(await codeOf(report(stranger, 'message', message))).toBe('not-found');
  expect(await codeOf(report(stranger, 'image', unused))).toBe('not-found');
  expect(await codeOf(report(stranger, 'user', event))).toBe('not-found');
  expect(await codeOf(world.call(reportRoutes.create, {}))).toBe(
    'unauthenticated',
  );
});

test('what someone sent before blocking you can be reported unseen', async ({
  world,
}) => {
  const {id, aki, ren, akis, rens} = await startChat(world);
  const {id: imageId} = await approvedPicture(world, aki);
  await say(akis, id, 'You are useless', {imageId});
  await say(rens, id, 'Said in reply');
  const last = await say(akis, id, 'Have a nice day');
  await block(aki, ren);
  world.clock.advance({minutes: 1});
  const later = await say(akis, id, 'Said after the block');

  expect((await ren.call(reportRoutes.vanished)).items).toEqual([
    {
      id: last.id,
      count: 2,
      lastAt: last.createdAt,
      teamName: expect.any(String),
    },
  ]);
  expect(await codeOf(report(ren, 'message', later))).toBe('not-found');
  const filed = await report(ren, 'message', last);

  const moderatorConsole = await signInModerator(world);
  const page = await moderatorConsole.read(`reports/${filed.id}`);
  expect(page).toMatch(/You are useless.+Have a nice day.+record Aki.+Suspend/);
  expect(page).not.toContain('Said');
  expect(
    (await moderatorConsole.get(`/console/images/${imageId}/full`)).status,
  ).toBe(200);
});

test("a tournament's report holds the guests' names, which its organiser typed", async ({
  world,
}) => {
  const cup = await hostTournament(await world.signUp());
  await cup.call('addGuests', {names: ['Rude name', 'Owls']});

  const {id} = await report(await world.signUp(), 'event', cup);

  expect(await (await signInModerator(world)).read(`reports/${id}`)).toContain(
    'Rude name / Owls',
  );
});
