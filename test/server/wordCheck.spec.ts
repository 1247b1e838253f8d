import {accountRoutes} from '@hitoase/contract/accounts';
import {eventRoutes} from '@hitoase/contract/events';
import {teamRoutes} from '@hitoase/contract/teams';
import {tournamentRoutes} from '@hitoase/contract/tournaments';
import {createWordCheck} from '../../server/src/platform/words/wordCheck';
import {hostEvent} from '../harness/events';
import {expect, refusalOf, test} from '../harness/serverTest';
import {formTeam, say} from '../harness/teams';
import {hostTournament} from '../harness/tournaments';

test.use({serverParts: {wordCheck: createWordCheck('bad.example')}});

test('public text is refused at its field, naming the word or the host', async ({
  world,
}) => {
  const aki = await world.signUp();

  expect(
    await refusalOf(hostEvent(aki, {venueName: 'ﾊﾟﾊﾟ 活の会場'})),
  ).toMatchObject({
    status: 400,
    code: 'invalid-input',
    fields: {venueName: "“パパ活” can't be used here. Please reword it."},
  });
  expect(
    await refusalOf(hostEvent(aki, {venueName: 'See www.bad.example'})),
  ).toMatchObject({
    fields: {venueName: "Links to bad.example can't be used here."},
  });
});

test('every name, note and description that strangers read is checked', async ({
  world,
}) => {
  const aki = await world.signUp();
  const event = await hostEvent(aki);
  const team = await formTeam(aki);
  const tournament = await hostTournament(aki);
  const named = expect.stringContaining('闇バイト');

  for (const [route, {id}, fields] of [
    [accountRoutes.signUp, {}, 'nickname'],
    [accountRoutes.update, {}, 'nickname'],
    [teamRoutes.create, {}, 'name'],
    [teamRoutes.update, team, 'name'],
    [eventRoutes.edit, event, 'title venueName levelNote ageNote description'],
    [eventRoutes.cancel, event, 'reason'],
    [tournamentRoutes.create, {}, 'name venue levelNote description'],
  ]) {
    for (const field of fields.split(' ')) {
      const refusal = await refusalOf(
        aki.call(route, {id, [field]: '闇バイト募集'}),
      );
      expect(refusal.fields, route.path).toMatchObject({[field]: named});
    }
  }
  const guests = {id: tournament.id, names: ['Ants', '闇ばいと']};
  expect(
    await refusalOf(aki.call(tournamentRoutes.addGuests, guests)),
  ).toMatchObject({fields: {names: named}});
});

test('private messages are not read', async ({world}) => {
  const aki = await world.signUp();
  const {conversationId} = await formTeam(aki);

  const answer = await say(
    await world.connect(aki),
    conversationId,
    '闇バイトに注意',
  );

  expect(answer).toMatchObject({text: '闇バイトに注意'});
});
