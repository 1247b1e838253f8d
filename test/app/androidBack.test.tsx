import {act, renderHook, screen} from '@testing-library/react-native';
import {BackHandler, Linking, Platform} from 'react-native';
import {useAndroidBack} from '../../src/hooks/useAndroidBack';
import {renderApp} from '../harness/renderApp';

const listeners = new Set();
/** As Android does, it asks the newest listener first. */
const pressBack = () => [...listeners].reverse().some(listener => listener());

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_, listener) => {
      listeners.add(listener);
      return {remove: () => listeners.delete(listener)};
    });
});

test('from a screen that a link started the app on, Back leads Home', async () => {
  Linking.getInitialURL.mockResolvedValueOnce('hitoase://notifications');
  await renderApp();
  await screen.findByText('Notifications');

  await act(async () => expect(pressBack()).toBe(true));

  expect(await screen.findByText('No events yet – host one')).toBeOnTheScreen();
});

test('Back closes what opened last, whatever has rendered since', () => {
  const closed = [];
  const open = name =>
    renderHook(() => useAndroidBack(true, () => closed.push(name)));
  const lower = open('lower');
  open('upper');
  lower.rerender();

  pressBack();

  expect(closed).toEqual(['upper']);
});
