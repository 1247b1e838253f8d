import {randomUUID} from 'node:crypto';
import {eventRoutes} from '@hitoase/contract/events';
import {teamRoutes} from '@hitoase/contract/teams';
import {tournamentRoutes} from '@hitoase/contract/tournaments';
import {eventForm} from '../harness/events';
import {expect, test} from '../harness/serverTest';

test('a form sent again with its client id makes no second record', async ({
  world,
}) => {
  const [aki, ren] = [await world.signUp(), await world.signUp()];
  const form = eventForm({
    clientId: randomUUID(),
    name: 'Winter',
    venue: 'Komazawa',
    format: 'league',
    maxTeams: 4,
  });

  for (const {create} of [eventRoutes, teamRoutes, tournamentRoutes]) {
    const [first, again, rens] = await Promise.all(
      [aki, aki, ren].map(user => user.call(create, form)),
    );

    expect(again).toEqual(first);
    expect(rens.id).not.toBe(first.id);
  }
});
