const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

const PURE = [
  'script',
  'project',
  'game',
  'game-state',
  'found',
  'typing',
  'undeclared',
  'slips',
  'lint',
  'problems',
  'refactor',
  'editing',
  'play',
  'stub',
  'text',
  'godot',
  'model',
];

module.exports = defineConfig([
  { ignores: ['dist', 'dist-phones', 'test-results', '.expo', 'android', 'ios', 'lib/storage/migrations'] },
  expo,
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'with-single-extends' }],
    },
  },
  {
    files: ['*.config.js', '__tests__/**'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['hooks/**', 'store/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(@|\\.\\.)/(app|components)/',
              message: 'Screens call hooks and stores, never the other way round.',
            },
          ],
        },
      ],
    },
  },
  {
    files: PURE.map((folder) => `lib/${folder}/**`),
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex:
                '^(react|expo|@expo|@react|zustand|drizzle)|^@/(app|components|hooks|store)/|(^@/lib|\\.\\.)/(storage|files)/',
              message: 'The language and its features are plain TypeScript: no React, Expo or storage.',
            },
          ],
        },
      ],
    },
  },
]);
