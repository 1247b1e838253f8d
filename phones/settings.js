// The settings of the phone builds, as Metro, Gradle and Xcode all read them.
const fs = require('node:fs');
const path = require('node:path');
const {parseEnv} = require('node:util');
const {version} = require('../package.json');

const root = path.join(__dirname, '..');

const releaseNeeds = {
  android: {
    names: [
      'GOOGLE_MAPS_ANDROID_KEY',
      'ANDROID_KEYSTORE_FILE',
      'ANDROID_KEY_ALIAS',
      'ANDROID_KEYSTORE_PASSWORD',
      'ANDROID_KEY_PASSWORD',
    ],
    firebaseFile: 'android/app/google-services.json',
  },
  ios: {
    names: ['GOOGLE_MAPS_IOS_KEY', 'APPLE_TEAM_ID'],
    firebaseFile: 'ios/GoogleService-Info.plist',
  },
};

/** Google Maps ends the app on an empty key; on a wrong one the map is blank. */
const NO_MAPS_KEY = 'unset';

function readIfPresent(folder, file) {
  const fullPath = path.resolve(folder, file);
  return fs.existsSync(fullPath) ? fs.readFileSync(fullPath, 'utf8') : '';
}

function readSettings(folder = root, environment = process.env) {
  const given = {
    ...parseEnv(readIfPresent(folder, 'phones/.env')),
    ...environment,
  };
  const names = Object.values(releaseNeeds).flatMap(needs => needs.names);
  const server = URL.canParse(given.PUBLIC_URL)
    ? new URL(given.PUBLIC_URL)
    : undefined;
  return {
    ...Object.fromEntries(names.map(name => [name, given[name]])),
    PUBLIC_URL: server?.origin,
    BUILD_NUMBER: given.BUILD_NUMBER,
    // These always have a value, so that a debug build needs no settings.
    version,
    buildNumber: Number(given.BUILD_NUMBER) || 1,
    linkHost: server?.hostname || 'hitoase.invalid',
    androidMapsKey: given.GOOGLE_MAPS_ANDROID_KEY || NO_MAPS_KEY,
    iosMapsKey: given.GOOGLE_MAPS_IOS_KEY || NO_MAPS_KEY,
  };
}

/** The text of ios/Settings.xcconfig, which `pod install` writes. */
const toXcconfig = (settings = readSettings()) =>
  [
    `MARKETING_VERSION = ${settings.version}`,
    `CURRENT_PROJECT_VERSION = ${settings.buildNumber}`,
    `DEVELOPMENT_TEAM = ${settings.APPLE_TEAM_ID ?? ''}`,
    `LINK_HOST = ${settings.linkHost}`,
    `MAPS_KEY = ${settings.iosMapsKey}`,
  ].join('\n');

/** A sentence for each thing that keeps a release from being built. */
function findReleaseProblems(platform, folder = root, environment) {
  const settings = readSettings(folder, environment);
  const {names, firebaseFile} = releaseNeeds[platform];
  const keystore = platform === 'android' && settings.ANDROID_KEYSTORE_FILE;
  const xcconfig = readIfPresent(folder, 'ios/Settings.xcconfig').trim();
  return [
    !settings.PUBLIC_URL?.startsWith('https://') &&
      'PUBLIC_URL in phones/.env must be an address like https://hitoase.example',
    !/^[1-9]\d*$/.test(settings.BUILD_NUMBER) &&
      'BUILD_NUMBER in phones/.env must be a whole number',
    ...names.map(
      name => !settings[name] && `${name} is missing from phones/.env`,
    ),
    ...[firebaseFile, keystore].map(
      file => file && !readIfPresent(folder, file) && `${file} is missing`,
    ),
    platform === 'ios' &&
      xcconfig !== toXcconfig(settings) &&
      'ios/Settings.xcconfig is out of date: run pod install',
  ].filter(Boolean);
}

module.exports = {readSettings, toXcconfig, findReleaseProblems};
