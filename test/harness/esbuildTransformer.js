const {transformSync} = require('esbuild');

exports.process = (source, file) =>
  transformSync(source, {
    loader: file.endsWith('.ts') ? 'ts' : 'tsx',
    format: 'cjs',
    jsx: 'automatic',
    jsxImportSource: 'react-native-css-interop',
  });
