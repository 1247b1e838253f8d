import AsyncStorage from '@react-native-async-storage/async-storage';
import {configure, renderAsync} from '@testing-library/react-native';
import axios, {AxiosError} from 'axios';
import {App} from '../../App';
import {queryClient} from '../../src/services/queryClient';
import {MemorySocket} from './memorySocket';

// The default of one second is too short for a screen on a busy machine.
configure({asyncUtilTimeout: 15_000});

export const session = {userId: 'ab12', accessToken: 'a1', refreshToken: 'r1'};

const emptyPage = {items: [], nextCursor: null};
const me = {
  id: session.userId,
  nickname: 'Aki',
  region: 'tokyo',
  language: 'en',
};
const usualAnswers = {
  '/me': me,
  '/me/notification-settings': {mutedKinds: [], mutedTeamIds: []},
};

/** Answers each request with `answer(config)`: a body, or {error} to refuse. */
export function answerRequests(answer) {
  axios.defaults.adapter = async config => {
    const data =
      (await answer(config)) ?? usualAnswers[config.url] ?? emptyPage;
    if (data.error) {
      throw new AxiosError('Refused', undefined, config, null, {data});
    }
    return {data};
  };
}

/** A phone throws on these, where a browser shows them. */
export const textOutsideText = node =>
  typeof node === 'string'
    ? [node]
    : (node.type !== 'Text' && node.children?.flatMap(textOutsideText)) || [];

export function createFakeDevice() {
  const socket = new MemorySocket();
  const pushHandlers = new Set();
  return {
    socket,
    deliverPush: notification =>
      pushHandlers.forEach(handler => handler(notification)),
    serverUrl: 'https://hitoase.example',
    openSocket: () => socket,
    watchNetwork: () => () => {},
    MapView: ({markers}) => markers?.[0]?.look,
    dateTimePicker: {Inline: () => null},
    keepAwake: () => () => {},
    locate: async () => null,
    tokenStorage: {
      read: async () => JSON.stringify(session),
      write: jest.fn(),
      clear: jest.fn(),
    },
    crashReporter: {setEnabled: jest.fn(), record: jest.fn()},
    notifier: {
      requestPermission: jest.fn(),
      isAllowed: jest.fn(async () => true),
      openSettings: jest.fn(),
      show: jest.fn(),
      clear: jest.fn(),
      setReminders: jest.fn(),
      scheduledIds: jest.fn(async () => []),
      onTap: () => () => {},
    },
    push: {
      identify: async () => ({token: 'device-1', platform: 'ios'}),
      abandonToken: () => {},
      gateway: {
        registerToken: jest.fn(),
        onReceive(handler) {
          pushHandlers.add(handler);
          return () => pushHandlers.delete(handler);
        },
      },
    },
  };
}

/** The whole app, signed in, on a fake device. */
export async function renderApp({
  tracking = 'declined',
  answer = () => {},
  tappedNotification,
  stored = session,
} = {}) {
  queryClient.clear();
  await AsyncStorage.clear();
  await AsyncStorage.setItem(
    'preferences',
    JSON.stringify({state: {tracking}, version: 0}),
  );
  answerRequests(answer);
  const device = createFakeDevice();
  device.tokenStorage.read = async () => JSON.stringify(stored);
  if (tappedNotification) {
    device.notifier.onTap = jest
      .fn(() => () => {})
      .mockImplementationOnce(handler => {
        handler(tappedNotification);
        return () => {};
      });
  }
  await renderAsync(<App device={device} />);
  return device;
}
