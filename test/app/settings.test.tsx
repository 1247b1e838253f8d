import AsyncStorage from '@react-native-async-storage/async-storage';
import {focusManager} from '@tanstack/react-query';
import {
  act,
  fireEventAsync,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {reportCrash} from '../../src/services/crashReports';
import {forgetSession} from '../../src/services/session';
import {keepDraft} from '../../src/store/outbox';
import {draftOf, setScoreDraft} from '../../src/store/scoreDrafts';
import {renderApp} from '../harness/renderApp';

const answer = ({url}) =>
  url === '/me/notification-settings'
    ? {mutedKinds: ['event-reminder'], mutedTeamIds: []}
    : undefined;

async function openFromProfile(row) {
  await fireEventAsync.press(await screen.findByLabelText('Profile'));
  await fireEventAsync.press(await screen.findByText(row));
}

test('a withdrawn tracking choice takes effect at once', async () => {
  const {crashReporter} = await renderApp({tracking: 'allowed'});
  await openFromProfile('Settings');

  await fireEventAsync.press(
    await screen.findByLabelText('Send crash reports'),
  );
  reportCrash(new Error('after withdrawing'));

  expect(crashReporter.setEnabled.mock.calls).toEqual([[true], [false]]);
  expect(crashReporter.record).not.toHaveBeenCalled();
});

test("a refused permission leads to the phone's settings", async () => {
  const {notifier} = await renderApp({answer});
  notifier.isAllowed.mockResolvedValueOnce(false);
  await openFromProfile('Notification settings');

  await fireEventAsync.press(await screen.findByText('Open phone settings'));
  expect(notifier.openSettings).toHaveBeenCalled();
  await act(async () =>
    [false, true].forEach(inFront => focusManager.setFocused(inFront)),
  );

  await waitFor(() =>
    expect(screen.queryByText('Open phone settings')).toBeNull(),
  );
});

test('a muted kind shows no banner, and signing out clears the rest and all drafts', async () => {
  const {socket, notifier} = await renderApp({answer});
  await screen.findByText('No events yet – host one');
  const cancelled = {id: 'n2', kind: 'event-cancelled'};

  await act(async () => {
    socket.receive('notification:new', {id: 'n1', kind: 'event-reminder'});
    socket.receive('notification:new', cancelled);
  });
  expect(notifier.show.mock.calls).toEqual([[cancelled]]);

  keepDraft('typed-chat', 'See you');
  setScoreDraft('typed-match', draftOf({version: 1}));
  await act(() => forgetSession());
  expect(notifier.clear).toHaveBeenCalledTimes(1);
  const kept = await AsyncStorage.getMany(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(kept)).not.toContain('typed-');
});
