import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {reportCrash} from '../../src/services/crashReports';
import {queryClient} from '../../src/services/queryClient';
import {renderApp, textOutsideText} from '../harness/renderApp';

const emptyHome = () => screen.findByText('No events yet – host one');

test('declining tracking never touches the crash reporter', async () => {
  const {crashReporter} = await renderApp({tracking: 'unasked'});

  reportCrash(new Error('before the question'));
  fireEvent.press(await screen.findByText("Don't allow"));
  await emptyHome();
  reportCrash(new Error('after declining'));

  expect(crashReporter.setEnabled).not.toHaveBeenCalled();
  expect(crashReporter.record).not.toHaveBeenCalled();
});

test('allowing tracking switches the crash reporter on', async () => {
  const {crashReporter} = await renderApp({tracking: 'unasked'});

  fireEvent.press(await screen.findByText('Allow'));
  await emptyHome();

  expect(crashReporter.setEnabled.mock.calls).toEqual([[true]]);
});

test('a notification that comes by socket and by push shows once', async () => {
  const device = await renderApp();
  await emptyHome();
  const notification = {
    id: 'n1',
    kind: 'waitlist-promoted',
    title: "You're in!",
  };

  await act(async () => {
    device.socket.receive('notification:new', notification);
    device.deliverPush(notification);
  });

  expect(device.notifier.show.mock.calls).toEqual([[notification]]);
});

test('a new badge waits until the scoreboard is left', async () => {
  const badge = {code: 'debut', isNew: true, earnedAt: '2027-01-01T00:00:00Z'};
  const answers = {
    '/me/badges': {items: [badge]},
    '/tournaments/t1': {error: {code: 'not-found'}},
  };
  const celebration = () =>
    screen.queryByText('New badge', {includeHiddenElements: true});
  Linking.getInitialURL.mockResolvedValueOnce(
    'hitoase://tournaments/t1/scoreboard/m1',
  );
  await renderApp({answer: ({url}) => answers[url]});
  await screen.findByText('Not available');
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  expect(celebration()).toBeNull();

  fireEvent.press(screen.getByLabelText('Back'));

  await waitFor(() => expect(celebration()).not.toBeNull());
});

test('a server error offers a retry', async () => {
  let broken = true;
  await renderApp({
    answer: () =>
      broken ? {error: {code: 'server-error', message: 'Oops.'}} : undefined,
  });
  const retry = await screen.findByText('Try again');

  broken = false;
  fireEvent.press(retry);

  expect(await emptyHome()).toBeOnTheScreen();
});

test.each([
  ['Home', 'No events yet – host one'],
  ['Profile', 'No teams yet'],
])("a phone can draw a new user's %s", async (tab, text) => {
  await renderApp({});

  fireEvent.press(await screen.findByLabelText(tab));
  await screen.findByText(text);

  expect([screen.toJSON()].flat().flatMap(textOutsideText)).toEqual([]);
});
