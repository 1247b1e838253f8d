import AsyncStorage from '@react-native-async-storage/async-storage';
import {act, fireEventAsync, screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {forgetSession, keepSession} from '../../src/services/session';
import {keepDraft, useOutbox} from '../../src/store/outbox';
import {setScoreDraft, useScoreDrafts} from '../../src/store/scoreDrafts';
import {renderApp, session} from '../harness/renderApp';

const emptyHome = () => screen.findByText('No events yet – host one');

/** As the phone hands a link to the running app. */
const openLink = path =>
  act(async () =>
    Linking.addEventListener.mock.lastCall[1]({url: `hitoase://${path}`}),
  );

test.each([
  ['nobody is signed in', null],
  ['the sign-in has ended', session],
])('a link that comes when %s opens after sign-in', async (_, stored) => {
  await renderApp({stored});
  await screen.findByText(/Create an account|No events yet/);
  await openLink('settings/email');
  await act(async () => stored && forgetSession('Sign in again.'));
  await screen.findByText('Create an account');

  await act(() =>
    keepSession({...session, userId: `next to ${stored?.userId}`}),
  );
  await fireEventAsync.press(await screen.findByText('Allow'));

  expect(await screen.findByLabelText('New e-mail')).toBeOnTheScreen();
});

test('an invite code that comes while signed in is not kept for later', async () => {
  await renderApp();
  await emptyHome();
  await openLink('sign-up/K7MQ4XTP');

  await act(() => forgetSession());

  expect(await screen.findByText('Forgot your password?')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Invite code')).toBeNull();
});

test('crash reports are on only while the person who allowed them is signed in', async () => {
  const {crashReporter} = await renderApp({tracking: 'allowed'});
  await emptyHome();

  await act(() => forgetSession());
  await act(() => keepSession({...session, userId: 'another'}));
  await screen.findByText('May we receive crash reports?');
  expect(crashReporter.setEnabled).toHaveBeenLastCalledWith(false);

  await act(() => forgetSession());
  await act(() => keepSession(session));
  await emptyHome();
  expect(crashReporter.setEnabled).toHaveBeenLastCalledWith(true);
});

test('a consent left on a phone where nobody is signed in is withdrawn', async () => {
  const {crashReporter} = await renderApp({tracking: 'allowed', stored: null});
  await screen.findByText('Create an account');

  expect(crashReporter.setEnabled).toHaveBeenLastCalledWith(false);
  expect(await AsyncStorage.getItem('preferences')).not.toContain('allowed');
});

test.each([
  ['waits for its writer', 'Sign in again.', session.userId, ['Hello', {}]],
  ['never reaches someone else', 'Sign in again.', 'another', []],
  ['is erased by signing out', undefined, session.userId, []],
])('what is unsent when a sign-in ends %s', async (_, reason, userId, kept) => {
  await renderApp();
  await emptyHome();
  await act(async () => {
    keepDraft('chat', 'Hello');
    setScoreDraft('match', {});
  });

  await act(() => forgetSession(reason));
  await act(() => keepSession({...session, userId}));

  const {drafts} = useOutbox.getState();
  const {match} = useScoreDrafts.getState();
  expect([drafts.chat, match].filter(Boolean)).toEqual(kept);
});
