const reactNative = require('@react-native/eslint-config/flat');
const {defineConfig, globalIgnores} = require('eslint/config');
const typescript = require('typescript-eslint');

const tests = ['test/**', '**/*.test.{ts,tsx}', 'playwright.config.ts'];

module.exports = defineConfig(
  globalIgnores(['**/dist', '**/.cache', 'android', 'ios', 'test-results']),
  reactNative,
  {
    rules: {
      curly: 'error',
      'eslint-comments/require-description': 'error',
      // `void` marks a promise that nobody needs to wait for.
      'no-void': 'off',
      'react/no-unstable-nested-components': ['error', {allowAsProps: true}],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: {parserOptions: {projectService: true}},
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        {allowExpressions: true},
      ],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        {allowInterfaces: 'with-single-extends'},
      ],
      // Stand-ins answer at once behind interfaces that are asynchronous.
      '@typescript-eslint/require-await': 'off',
      // Nothing here but the error boundary uses `this`.
      '@typescript-eslint/unbound-method': 'off',
    },
  },
  {
    files: ['App.tsx', 'src/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        ...['iconsax-react-nativejs', 'date-fns'].map(name => ({
          name,
          allowTypeImports: true,
          message: 'Import each part by its own path: Metro shakes no trees.',
        })),
      ],
    },
  },
);
