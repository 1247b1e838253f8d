module.exports = api => ({
  presets: ['module:@react-native/babel-preset', 'nativewind/babel'],
  plugins: [
    // zod uses `export * as`, which React Native's preset leaves alone.
    '@babel/plugin-transform-export-namespace-from',
    ...inlineSettings(api.caller(caller => caller?.platform)),
  ],
});

/** Metro names the phone that it bundles for; Jest names none. */
function inlineSettings(platform) {
  const values = {
    'process.env.PUBLIC_URL': process.env.PUBLIC_URL,
    'process.env.DEV_SERVER_URL': process.env.DEV_SERVER_URL,
    // Expo's modules expect these from Expo's own Babel preset. Its `fetch`
    // needs streams that only its own Metro set-up supplies.
    'process.env.EXPO_OS': platform,
    'process.env.EXPO_PUBLIC_USE_RN_FETCH': '1',
  };
  return platform ? [['transform-define', values]] : [];
}
