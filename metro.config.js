const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {withNativeWind} = require('nativewind/metro');
const {readSettings} = require('./phones/settings');

process.env.PUBLIC_URL = readSettings().PUBLIC_URL ?? '';

module.exports = withNativeWind(
  // Babel writes the server's address into the bundle, so it keys the cache.
  mergeConfig(getDefaultConfig(__dirname), {
    cacheVersion: `${process.env.PUBLIC_URL} ${process.env.DEV_SERVER_URL}`,
  }),
  {input: './global.css', inlineRem: 16, disableTypeScriptGeneration: true},
);
