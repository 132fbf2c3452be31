const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/testing/**', 'tests/**'];
const DEV = ['@packhorn/dev', '@packhorn/dev/*', '**/dev/**', '**/testing/**'];
const BACKEND = [
  '@packhorn/backend/*',
  '**/backend/**',
  'firebase-admin',
  'firebase-admin/*',
  'firebase-functions/*',
];
const FRONTEND = ['@/*', '**/frontend/**', 'react', 'react-*', 'expo', 'expo-*', 'firebase/*'];
const ROUTES = ['**/app/**'];
const SHELL = ['**/shell/**'];
const FEATURES = ['**/features/**'];

function forbidImports(files, ...groups) {
  const pattern = { group: groups.flat(), message: 'Imports go one way; see docs/architecture.md.' };
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [pattern] }] },
  };
}

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', '.run/', 'test-results/', '**/expo-env.d.ts'] },
  expoConfig,
  {
    // The type checker and the test runners already report these, and they dominate the lint time.
    rules: Object.fromEntries(
      [
        'namespace',
        'default',
        'named',
        'export',
        'no-unresolved',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'CallExpression[callee.object.name=/\\dArray$/][callee.property.name="from"] > NewExpression',
          message: 'On Hermes, TypedArray.from returns an empty array for an iterable. Spread it first.',
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  {
    files: TEST_FILES,
    // Jest mock factories need `require`, and Playwright fixtures call a function named `use`.
    rules: { '@typescript-eslint/no-require-imports': 'off', 'react-hooks/rules-of-hooks': 'off' },
  },
  forbidImports(['domain/**'], DEV, BACKEND, FRONTEND),
  forbidImports(['backend/**'], DEV, FRONTEND),
  forbidImports(['frontend/**'], DEV, BACKEND),
  forbidImports(['frontend/src/features/**'], DEV, BACKEND, ROUTES, SHELL),
  forbidImports(['frontend/src/components/**'], DEV, BACKEND, ROUTES, SHELL, FEATURES),
  forbidImports(['frontend/src/platform/**'], DEV, BACKEND, ROUTES, SHELL, FEATURES, ['**/components/**']),
]);
