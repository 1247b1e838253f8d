const {transformSync} = require('esbuild');

exports.process = (source, file) =>
  transformSync(source, {
    loader: file.endsWith('.ts') ? 'ts' : 'tsx',
    format: 'cjs',
    sourcefile: file,
    sourcemap: !file.includes('node_modules') && 'inline',
    jsx: 'automatic',
    jsxImportSource: 'react-native-css-interop',
  });
