import {reportRoutes} from '@hitoase/contract/reports';
import {hostEvent} from '../harness/events';
import {approvedPicture} from '../harness/images';
import {report} from '../harness/reports';
import {codeOf, expect, test} from '../harness/serverTest';
import {say, startChat} from '../harness/teams';
import {hostTournament} from '../harness/tournaments';

test('you can report what you can see, once', async ({world}) => {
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
