// Expo's and React Native's own JavaScript runs here, over stand-ins for their native modules.
import {File, Paths} from 'expo-file-system';
import {requireNativeModule} from 'expo-modules-core';
import {NativeModules, Platform} from 'react-native';
import {compressPhoto} from '../../src/device/native/compressPhoto';
import {keepAwake} from '../../src/device/native/keepAwake';
import {photoStore} from '../../src/device/native/photoStore';

jest.mock('expo', () => require('expo-modules-core'));
jest.mock('expo-modules-core', () => {
  global.expo = {SharedObject: class {}};
  const tags = new Set();
  const image = {
    width: 400,
    height: 300,
    saveAsync: async () => ({uri: 'file:///small'}),
    release() {},
  };
  const modules = {
    // The stand-in that Expo ships for its own Jest preset.
    FileSystem: require('../../node_modules/expo-file-system/mocks/FileSystem'),
    ExpoKeepAwake: {
      tags,
      activate: tag => tags.add(tag),
      deactivate: tag => tags.delete(tag),
    },
    ExpoImageManipulator: {
      manipulate: () => ({renderAsync: async () => image, release() {}}),
    },
  };
  return {requireNativeModule: name => modules[name]};
});

afterEach(() => jest.restoreAllMocks());

test("an unsent photo outlasts the picker's copy, until it is removed", async () => {
  const picked = new File(Paths.cache, 'picked.jpg');
  picked.write('pixels');

  await photoStore.save('p1', picked.uri);
  picked.delete();

  const kept = new File(await photoStore.uriOf('p1'));
  expect(await kept.text()).toBe('pixels');
  photoStore.remove('p1');
  photoStore.remove('p1');
  expect(kept.exists).toBe(false);
});

describe('the share sheet', () => {
  const open = jest.fn();
  NativeModules.RNShare = {
    open,
    getConstants: () => ({}),
    isBase64File: async () => false,
  };

  test.each(['ios', 'android'])(
    'on %s gets the latest .ics file, and may be dismissed',
    async os => {
      jest.replaceProperty(Platform, 'OS', os);
      open.mockResolvedValue({success: false});
      const {shareFile} = require('../../src/device/native/shareFile');

      await shareFile({name: 'event.ics', type: 'text/calendar', text: os});

      const [{url, urls = [url], ...options}] = open.mock.lastCall;
      expect(await new File(urls[0]).text()).toBe(os);
      expect(options).toMatchObject({
        type: 'text/calendar',
        showAppsToView: true,
      });
    },
  );
});

test('the screen stays on until the last that asked lets go', () => {
  const {tags} = requireNativeModule('ExpoKeepAwake');
  const [first, second] = [keepAwake(), keepAwake()];

  first();
  expect(tags.size).toBe(1);
  second();
  expect(tags.size).toBe(0);
});

describe("with a phone's blobs", () => {
  const {Blob, FileReader, Response} = global;
  const readAsDataURL = jest.fn();
  beforeAll(() => {
    NativeModules.FileReaderModule = {readAsDataURL};
    for (const name of ['Blob', 'FileReader']) {
      global[name] = require(`react-native/Libraries/Blob/${name}`).default;
    }
    global.Response = require('whatwg-fetch').Response;
  });
  afterAll(() => void Object.assign(global, {Blob, FileReader, Response}));

  test.each([
    ['JPEG', 'image/jpeg', '\xff\xd8\xff\xe0'],
    ['HEIC', 'image/jpeg', '\0\0\0\x18ftypheic'],
    ['PNG', 'image/webp', '\x89PNG'],
  ])('12 bytes of a %s make it %s', async (_, type, start) => {
    const original = Object.create(global.Blob.prototype);
    original.data = {blobId: 'b1', offset: 0, size: 8_000_000};
    jest
      .spyOn(global, 'fetch')
      .mockResolvedValue(new global.Response(original));
    readAsDataURL.mockClear().mockResolvedValue(`data:;base64,${btoa(start)}`);

    expect(await compressPhoto('file:///picked')).toMatchObject({type});
    expect(readAsDataURL.mock.calls).toMatchObject([[{offset: 0, size: 12}]]);
  });
});
