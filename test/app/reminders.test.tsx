import {act, waitFor} from '@testing-library/react-native';
import {eventForm} from '../harness/events';
import {renderApp} from '../harness/renderApp';

test("reminders follow the schedule, and the server's is shown only in their place", async () => {
  let event = eventForm({
    id: 'e1',
    status: 'open',
    myEntry: {status: 'joined'},
  });
  const {socket, notifier} = await renderApp({
    answer: ({url}) =>
      url === '/me/schedule' ? {items: [event], nextCursor: null} : undefined,
  });
  const scheduled = () => notifier.setReminders.mock.lastCall[0];
  const hear = notification =>
    act(async () => socket.receive('notification:new', notification));
  await waitFor(() => expect(scheduled()).toHaveLength(2));
  expect(scheduled()[0]).toMatchObject({
    eventId: 'e1',
    title: 'Coming up: Friday night futsal',
  });

  notifier.scheduledIds.mockImplementation(async () =>
    scheduled().map(({id}) => id),
  );
  await hear({id: 'n1', kind: 'event-reminder', eventId: 'e1'});
  await hear({id: 'n2', kind: 'event-reminder', eventId: 'joined-late'});
  expect(notifier.show.mock.calls).toMatchObject([[{id: 'n2'}]]);

  event = {...event, status: 'cancelled'};
  await hear({id: 'n3', kind: 'event-cancelled', eventId: 'e1'});
  await waitFor(() => expect(scheduled()).toEqual([]));
});
