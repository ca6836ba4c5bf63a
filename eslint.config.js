const typescriptParser = require('@typescript-eslint/parser');
const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const simpleImportSort = require('eslint-plugin-simple-import-sort');

/** A feature imports only features of earlier layers, so there is no cycle. */
const FEATURE_LAYERS = [
  ['railroads', 'photos', 'legal'],
  ['tracks'],
  ['auth'],
  ['follows', 'proposals'],
  ['sightings'],
  ['alerts'],
  ['watchlist', 'badges', 'messages', 'giveaways'],
  ['roster', 'ads'],
  ['logging'],
  ['map', 'gallery', 'logbook', 'moderation', 'sign-in'],
  ['profile', 'settings'],
  ['shell'],
];

const featureZones = FEATURE_LAYERS.flatMap((layer, layerIndex) =>
  layer.map((feature) => ({
    target: `./src/features/${feature}`,
    from: './src/features',
    except: [feature, ...FEATURE_LAYERS.slice(0, layerIndex).flat()],
  }))
);

const LUCIDE_ROOT = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/<name>: the root adds 2 MB.',
};

const UI_KIT_PATTERN = '@gluestack-*';

function restrictImports(files, patterns) {
  return {
    files,
    ignores: ['**/*.test.*'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { paths: [LUCIDE_ROOT], patterns },
      ],
    },
  };
}

module.exports = defineConfig([
  globalIgnores([
    'server',
    '**/dist',
    '**/.expo',
    'dev/public',
    'src/core/api/generated',
  ]),
  expoConfig,
  prettierConfig,
  {
    files: ['**/*.mts'],
    languageOptions: { parser: typescriptParser },
  },
  {
    plugins: { 'simple-import-sort': simpleImportSort },
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'simple-import-sort/imports': 'error',
      // tsc checks these, and far faster.
      'import/default': 'off',
      'import/export': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['{src,dev}/**/*.{ts,tsx}', 'index.tsx'],
    ignores: ['**/*.test.*'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/consistent-type-assertions': [
        'error',
        { assertionStyle: 'never' },
      ],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: './src', from: ['./dev', './test', './e2e'] },
            { target: './src/core', from: ['./src/features', './src/native'] },
            { target: './src/features', from: './src/native' },
            ...featureZones,
          ],
        },
      ],
    },
  },
  restrictImports(['src/**/*.{ts,tsx}'], [UI_KIT_PATTERN]),
  restrictImports(['src/core/{components,theme}/**/*.{ts,tsx}'], []),
  restrictImports(
    ['src/features/*/domain/**/*.ts'],
    [
      UI_KIT_PATTERN,
      'react',
      'react-native*',
      'expo*',
      'axios',
      '**/presentation/*',
      '**/data/*',
    ]
  ),
]);
