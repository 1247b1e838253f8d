const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {withNativeWind} = require('nativewind/metro');

module.exports = withNativeWind(
  // Babel writes the server's address into the bundle, so it keys the cache.
  mergeConfig(getDefaultConfig(__dirname), {
    cacheVersion: String(process.env.PUBLIC_URL),
  }),
  {input: './global.css', inlineRem: 16, disableTypeScriptGeneration: true},
);
