import {spawnSync} from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {
  findReleaseProblems,
  readSettings,
  toXcconfig,
} from '../../phones/settings';

let root;
beforeEach(() => {
  root = fs.mkdtempSync(path.join(os.tmpdir(), 'hitoase-phones-'));
});
afterEach(() => fs.rmSync(root, {recursive: true}));

function write(file, text) {
  fs.mkdirSync(path.dirname(path.join(root, file)), {recursive: true});
  fs.writeFileSync(path.join(root, file), text);
}

const lacking = (platform, environment = {}) =>
  findReleaseProblems(platform, root, environment).map(
    problem => problem.split(' ')[0],
  );

function configure() {
  write(
    'phones/.env',
    `PUBLIC_URL=https://Play.Example/
BUILD_NUMBER=7
GOOGLE_MAPS_IOS_KEY=a
APPLE_TEAM_ID=b
GOOGLE_MAPS_ANDROID_KEY=c
ANDROID_KEYSTORE_FILE=upload.jks
ANDROID_KEY_ALIAS=d
ANDROID_KEYSTORE_PASSWORD=e
ANDROID_KEY_PASSWORD=f
`,
  );
  write('upload.jks', 'key');
  write('android/app/google-services.json', '{}');
  write('ios/GoogleService-Info.plist', '<plist/>');
  write('ios/Settings.xcconfig', `${toXcconfig(readSettings(root, {}))}\n`);
}

test('a release names every setting that the example leaves blank', () => {
  const example = fs.readFileSync('phones/.env.example', 'utf8');
  write('phones/.env', example);
  expect(new Set([...lacking('android'), ...lacking('ios')])).toEqual(
    new Set([
      ...example.match(/^\w+(?==)/gm),
      'android/app/google-services.json',
      'ios/GoogleService-Info.plist',
      'ios/Settings.xcconfig',
    ]),
  );
});

test('a release with every setting goes ahead, on a tidied address', () => {
  configure();
  expect([...lacking('android'), ...lacking('ios')]).toEqual([]);
  expect(readSettings(root, {})).toMatchObject({
    PUBLIC_URL: 'https://play.example',
    linkHost: 'play.example',
    buildNumber: 7,
  });
});

test.each([
  ['android', {PUBLIC_URL: 'http://play.example'}, 'PUBLIC_URL'],
  ['android', {PUBLIC_URL: 'play.example'}, 'PUBLIC_URL'],
  ['android', {BUILD_NUMBER: '1.2'}, 'BUILD_NUMBER'],
  ['android', {ANDROID_KEYSTORE_FILE: 'lost.jks'}, 'lost.jks'],
  ['ios', {PUBLIC_URL: 'https://moved.example'}, 'ios/Settings.xcconfig'],
])('a release for %s stops at %j', (platform, environment, named) => {
  configure();
  expect(lacking(platform, environment)).toEqual([named]);
});

test('a shipped bundle may hold nothing from dev/ or test/', () => {
  const check = sources => {
    write('server/dist/main.js.map', JSON.stringify({sources}));
    const script = path.resolve('.ci/checkShipped.js');
    return spawnSync('node', [script, 'server/dist/main.js'], {
      cwd: root,
      encoding: 'utf8',
    });
  };
  expect(check(['../src/main.ts', '../../contract/test/a.ts']).status).toBe(0);
  expect(check(['../../dev/seed/seed.ts'])).toMatchObject({
    status: 1,
    stderr: 'server/dist/main.js holds dev/seed/seed.ts\n',
  });
});

test('saved chats stay out of backups and transfers', () => {
  const read = file => fs.readFileSync(file, 'utf8');
  const manifest = read('android/app/src/main/AndroidManifest.xml');
  const [, rules] = manifest.match(/dataExtractionRules="@(.+)"/);

  expect(manifest).toContain('allowBackup="false"');
  expect(read(`android/app/src/main/res/${rules}.xml`)).toMatch(
    /<device-transfer>[^]*<exclude domain="database"/,
  );
  expect(read('ios/Hitoase/Info.plist')).toMatch(
    /RCTAsyncStorageExcludeFromBackup<\/key>\s*<true/,
  );
});

test("the Podfile overrides the CLI's old architecture before a podspec is read", () => {
  expect(fs.readFileSync('ios/Podfile', 'utf8')).toMatch(
    /^ENV\['RCT_NEW_ARCH_ENABLED'\] = '1'$[^]*^target /m,
  );
});

test("the Gemfile refuses a Ruby that is too old for Expo's scripts", () => {
  expect(fs.readFileSync('Gemfile', 'utf8')).toMatch(/^ruby '>= 3\./m);
});
