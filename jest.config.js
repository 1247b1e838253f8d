module.exports = {
  projects: [
    {
      displayName: 'rules',
      testMatch: [
        '<rootDir>/{contract,scanner,server,src,translations}/**/*.test.ts',
      ],
      transform: {'\\.[jt]s$': '<rootDir>/test/harness/esbuildTransformer.js'},
      transformIgnorePatterns: ['node_modules/(?!supercluster|kdbush)'],
      // Jest's sandbox is slow to look up a global.
      sandboxInjectedGlobals: [
        'Array',
        'Boolean',
        'Infinity',
        'Math',
        'Number',
        'Object',
      ],
    },
    {
      displayName: 'app',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-worklets/jest/resolver',
      testMatch: ['<rootDir>/test/app/**/*.test.tsx'],
      setupFiles: [
        'react-native-gesture-handler/jestSetup',
        '<rootDir>/test/harness/librarySetup.js',
      ],
      transform: {
        // These hold no Flow, so they can do without Babel, which is far slower.
        'node_modules/(@react-navigation|@shopify|iconsax|react-native-(reanimated|svg|screens|gesture-handler)).*\\.[jt]s$':
          '<rootDir>/test/harness/esbuildTransformer.js',
      },
      transformIgnorePatterns: [
        'node_modules/(?!@?react-native|@react-navigation|@notifee|@gorhom|@shopify|@iconify|expo-|iconsax|nativewind|supercluster|kdbush|standard-navigation)',
      ],
    },
  ],
  // Jest would leave one core idle.
  maxWorkers: '100%',
  testSequencer: '<rootDir>/test/harness/sequencer.js',
  testTimeout: 60_000,
};
