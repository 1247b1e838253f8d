import {discoveryRoutes} from '@hitoase/contract/discovery';
import {daysAhead, hostEvent} from '../harness/events';
import {expect, test} from '../harness/serverTest';

test('the list pages by start time, with each event once', async ({world}) => {
  const host = await world.signUp();
  for (let index = 0; index < 25; index++) {
    await hostEvent(host, {
      startsAt: daysAhead(3 - (index % 3), '19:00'),
    });
  }

  const first = await host.call(discoveryRoutes.list, {});
  const last = await host.call(discoveryRoutes.list, {
    cursor: first.nextCursor,
  });

  const events = [...first.items, ...last.items];
  const starts = events.map(({startsAt}) => startsAt);
  expect(new Set(events.map(({id}) => id)).size).toBe(25);
  expect(starts).toEqual(starts.toSorted());
  expect(last.nextCursor).toBeNull();
});
