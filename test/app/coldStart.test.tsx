import {act, screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {eventForm} from '../harness/events';
import {renderApp} from '../harness/renderApp';

const event = eventForm({
  id: 'e1',
  status: 'open',
  joinedCount: 0,
  photos: [],
  entrants: [],
});
const answer = ({url}) => (url === '/events/e1' ? event : undefined);

test.each(['hitoase://events/e1', 'https://hitoase.example/open/events/e1'])(
  'started by %s, the app opens that event',
  async url => {
    Linking.getInitialURL.mockResolvedValueOnce(url);

    await renderApp({answer});

    expect(await screen.findByText(event.description)).toBeOnTheScreen();
  },
);

test('a link that reaches the running app opens its event', async () => {
  Linking.addEventListener.mockClear();
  await renderApp({answer});
  await screen.findByLabelText(/^Inbox/);

  await act(async () =>
    Linking.addEventListener.mock.calls.forEach(([, hear]) =>
      hear({url: 'https://hitoase.example/open/events/e1'}),
    ),
  );

  expect(await screen.findByText(event.description)).toBeOnTheScreen();
});

test('started by a tapped notification, the app opens its event', async () => {
  await renderApp({answer, tappedNotification: {id: 'n1', eventId: 'e1'}});

  expect(await screen.findByText(event.description)).toBeOnTheScreen();
});
