module.exports = {
  ignoreExportsUsedInFile: {interface: true, type: true},
  expo: false,
  workspaces: {
    '.': {
      entry: [
        '.ci/*.js',
        'bench/**/*.ts',
        'dev/{app,browser}/index.{js,tsx}',
        'phones/*.js',
        'test/harness/{*Process.ts,approvingScanner.mjs}',
        'test/**/*.{spec,setup}.ts',
      ],
      ignoreDependencies: [
        // The dev server, tests and benchmarks use the server's own copies.
        'esbuild',
        'eta',
        'express',
        'p-limit',
        'pg',
        'pino',
        'socket.io',
        'sql-template-tag',
        'zxing-wasm',
        // Tests have to use Jest's, NativeWind's and React Native's own copies.
        '@jest/test-sequencer',
        'react-native-css-interop',
        'whatwg-fetch',
        // Named in strings.
        /-loader$/,
        'babel-jest',
        'postcss',
      ],
    },
    server: {
      entry: ['src/{main,moderator,venues}.ts'],
      project: ['src/**'],
      // Served to browsers.
      ignoreDependencies: ['morphdom'],
    },
    scanner: {
      ignoreDependencies: [
        // TensorFlow requires it without declaring it.
        'long',
        // Named in strings.
        /^@tesseract\.js-data/,
      ],
    },
    contract: {includeEntryExports: true},
  },
};
