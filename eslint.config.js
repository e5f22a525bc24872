const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const MISSING_IN_HERMES = 'Hermes does not implement this, although Node and Chromium do.';

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '**/*.gen.ts', 'server', '.data', 'screenshots', 'test-results']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommended],
    // tsc checks imports; these rules would parse every dependency again.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'index.ts'],
    ignores: ['**/*.test.*'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'no-restricted-globals': ['error', { name: 'crypto', message: MISSING_IN_HERMES }],
      'no-restricted-properties': [
        'error',
        ...['supportedValuesOf', 'RelativeTimeFormat', 'DisplayNames', 'ListFormat', 'Segmenter', 'PluralRules'].map(
          (property) => ({ object: 'Intl', property, message: MISSING_IN_HERMES }),
        ),
        ...['formatToParts', 'formatRange', 'toSorted', 'groupBy'].map((property) => ({
          property,
          message: MISSING_IN_HERMES,
        })),
      ],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message: 'Import from lucide-react-native/icons/<name>; the root adds 2.7 MB to the bundle.',
            },
            { name: 'date-fns', message: 'Import from date-fns/<function>; Metro does not tree-shake.' },
          ],
          patterns: [
            {
              regex: '^(@test/|(\\.\\.?/)+(dev|test|e2e)/)',
              message: 'The app receives its stand-ins from the entry point.',
            },
          ],
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
