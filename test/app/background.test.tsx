import {act, waitFor} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {chatKeys} from '../../src/hooks/chat/chatCache';
import {queryClient} from '../../src/services/queryClient';
import {useConnection} from '../../src/store/connection';
import {queueDraft} from '../../src/store/outbox';
import {
  addPoints,
  setScoreboard,
  useScoreboards,
} from '../../src/store/scoreboards';
import {eventForm} from '../harness/events';
import {renderApp} from '../harness/renderApp';

beforeEach(() => {
  AppState.addEventListener.mockClear();
  useConnection.setState({inBackground: false});
});

const become = state =>
  act(async () =>
    AppState.addEventListener.mock.calls.forEach(
      ([event, hear]) => event === 'change' && hear(state),
    ),
  );

test('the socket closes in the background, and only there', async () => {
  const {socket} = await renderApp();

  await become('inactive');
  expect(socket.connected).toBe(true);
  await become('background');
  await act(async () => socket.receive('disconnect', 'io server disconnect'));
  expect(socket.connected).toBe(false);
  await become('active');
  expect(socket.connected).toBe(true);
});

test('points that are on their way are all sent before it closes', async () => {
  const answers = [];
  const {socket} = await renderApp({
    answer: ({url}) =>
      url.startsWith('/matches/m1')
        ? new Promise(resolve => answers.push(() => resolve({live: {}})))
        : undefined,
  });
  const sets = [{home: 1, away: 0}];
  setScoreboard('m1', {matchId: 'm1', sets, earlier: [], tick: 1, sentTick: 0});
  await waitFor(() => expect(answers).toHaveLength(1));
  addPoints('m1', 'home', 1);

  await become('background');
  await act(async () => answers[0]());
  await waitFor(() => expect(answers).toHaveLength(2));
  await act(async () => answers[1]());

  await waitFor(() => expect(socket.connected).toBe(false));
  expect(useScoreboards.getState().m1.sentTick).toBe(2);
});

test("a push in the background takes away a cancelled event's reminders", async () => {
  let items = [
    eventForm({id: 'e1', status: 'open', myEntry: {status: 'joined'}}),
  ];
  const {notifier, deliverPush} = await renderApp({
    answer: ({url}) =>
      url === '/me/schedule' ? {items, nextCursor: null} : undefined,
  });
  const scheduled = () => notifier.setReminders.mock.lastCall[0];
  await waitFor(() => expect(scheduled()).toHaveLength(2));
  await become('background');
  expect(scheduled()).toHaveLength(2);

  items = [];
  deliverPush({id: 'n1', kind: 'event-cancelled', eventId: 'e1'});

  await waitFor(() => expect(scheduled()).toEqual([]));
});

test('chats load afresh afterwards, since a photo may have been hidden', async () => {
  await renderApp();
  const key = chatKeys.thread('c1');
  const thread = {messages: [], loadedAt: Date.now()};
  queryClient.setQueryData(key, thread, {updatedAt: 1000});

  await become('background');

  expect(queryClient.getQueryState(key)).toMatchObject({
    data: {loadedAt: 0},
    dataUpdatedAt: 1000,
  });
});

test('a message that missed the socket is sent on return', async () => {
  const device = await renderApp();
  device.createUuid = () => 'u1';
  const send = jest
    .spyOn(device.socket, 'emitWithAck')
    .mockReturnValue(new Promise(() => {}));
  await become('background');

  await act(async () => queueDraft('c1', 'Nearly there'));
  expect(send).not.toHaveBeenCalled();
  await become('active');

  expect(send.mock.lastCall[1]).toMatchObject({text: 'Nearly there'});
});
