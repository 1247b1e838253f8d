import {createWordCheck} from '../../server/src/platform/words/wordCheck';
import {hostEvent} from '../harness/events';
import {expect, refusalOf, test} from '../harness/serverTest';
import {formTeam, say} from '../harness/teams';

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
