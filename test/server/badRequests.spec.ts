import {eventForm} from '../harness/events';
import {expect, test} from '../harness/serverTest';

const event = changes => JSON.stringify(eventForm(changes));

const cases = [
  ['POST', '/events', '{"title": ', 400, 'not valid JSON'],
  ['POST', '/events', 'null', 400, 'not valid JSON'],
  ['POST', '/events', '[]', 400, 'title: This is required'],
  ['POST', '/events', event({title: 'a\0b'}), 400, 'title: Remove the NUL'],
  ['POST', '/events', event({title: 'a\ud800'}), 400, 'broken character'],
  ['POST', '/events', event({title: 'a'.repeat(3e5)}), 413, 'too large'],
  [
    'POST',
    '/events',
    event({startsAt: '0000-01-01T00:00:00Z'}),
    400,
    'startsAt',
  ],
  ['GET', '/events/42', undefined, 400, 'valid id'],
  ['GET', '/events/%00', undefined, 400, 'valid id'],
  ['GET', '/events/%E0', undefined, 400, 'address or encoding'],
  ['GET', '/events?cursor=%00', undefined, 400, 'cursor'],
  ['GET', '/events?date=2027-02-30', undefined, 400, 'date'],
  ['GET', '/nowhere', undefined, 404, "couldn't find"],
];

test('a bad request gets a 4xx that names the cause', async ({world}) => {
  const {tokens} = await world.signUp();
  const headers = {
    Authorization: `Bearer ${tokens.accessToken}`,
    'Content-Type': 'application/json',
  };

  for (const [method, path, body, status, cause] of cases) {
    const response = await fetch(world.url + path, {method, headers, body});
    const {error} = await response.json();
    expect([response.status, error.message]).toEqual([
      status,
      expect.stringContaining(cause),
    ]);
  }
});

test('a bad socket event is answered with an error', async ({world}) => {
  const socket = await world.connect(await world.signUp());

  socket.emit('room:join');
  const badRoom = await socket.emitWithAck('room:join', {type: 'user', id: 1});
  const unknown = await socket.emitWithAck('toString', {});

  expect(Object.keys(badRoom.error.fields)).toEqual(['type', 'id']);
  expect(unknown.error.code).toBe('not-found');
  await expect(world.connect({tokens: {}})).rejects.toThrow('sign in');
});
