const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const noImportCircles = require('./scripts/no-import-circles');

/** The folders of `lib` that are plain TypeScript, lowest first. */
const PURE = [
  'text',
  'script',
  'godot',
  'model',
  'project',
  'game',
  'stub',
  'game-state',
  'typing',
  'undeclared',
  'lint',
  'problems',
  'refactor',
  'found',
  'editing',
  'writing',
  'play',
];

/** Each may import only from those before it. */
const LAYERS = [
  ...[...PURE, 'storage', 'files'].map((folder) => `lib/${folder}`),
  'store',
  'hooks',
  'components',
  'app',
];

const zones = LAYERS.slice(0, -1).map((target, rank) => ({
  target,
  from: LAYERS.slice(rank + 1),
  message: `${target} imports only from the layers below it, which eslint.config.js lists.`,
}));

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
    files: ['{app,components,hooks,store,lib}/**/*.{ts,tsx}'],
    plugins: { project: { rules: { 'no-import-circles': noImportCircles } } },
    rules: { 'project/no-import-circles': 'error' },
  },
  {
    files: LAYERS.map((folder) => `${folder}/**`),
    rules: { 'import/no-restricted-paths': ['error', { zones }] },
  },
  {
    files: PURE.map((folder) => `lib/${folder}/**`),
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(react|expo|@expo|@react|zustand|drizzle)',
              message: 'The language and its features are plain TypeScript: no React, Expo or storage.',
            },
          ],
        },
      ],
    },
  },
]);
