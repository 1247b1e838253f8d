module.exports = {
  projects: [
    {
      displayName: 'rules',
      testMatch: [
        '<rootDir>/{contract,scanner,server,src,translations}/**/*.test.ts',
      ],
      transform: {
        '\\.[jt]s$': ['babel-jest', {configFile: './babel.config.js'}],
      },
      transformIgnorePatterns: ['node_modules/(?!supercluster|kdbush)'],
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
      transformIgnorePatterns: [
        'node_modules/(?!@?react-native|@react-navigation|@notifee|@gorhom|@shopify|@iconify|expo-|iconsax|nativewind|supercluster|kdbush|standard-navigation)',
      ],
    },
  ],
  // Jest would leave one core idle.
  maxWorkers: '100%',
  testTimeout: 60_000,
};
