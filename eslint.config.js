const { readdirSync } = require('node:fs');
const { join } = require('node:path');

const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

/** The directories that each production layer may import, besides itself. */
const ALLOWED_IMPORTS = {
  app: ['components', 'constants', 'contexts', 'hooks', 'store', 'services', 'domain'],
  components: ['constants', 'contexts', 'hooks', 'services', 'domain'],
  hooks: ['contexts', 'store', 'services', 'domain'],
  contexts: ['store', 'services'],
  store: ['services', 'domain'],
  device: ['services', 'components', 'constants', 'domain'],
  services: [],
  domain: [],
  constants: [],
};
const LAYERS = Object.keys(ALLOWED_IMPORTS);
const DIRECTORIES = [...LAYERS, 'dev', 'test', 'scripts'];
const UNIT_TESTS = ['**/*.test.{ts,tsx}'];

const DEVICE_PACKAGES = [
  'expo-*',
  '!expo-font',
  '!expo-linear-gradient',
  '!expo-status-bar',
  '@react-native-async-storage/*',
  '@react-native-community/datetimepicker',
];
const UI_PACKAGES = ['react', 'react-*', '@react-*', 'expo', 'expo-*', '@expo*'];

// Metro does not remove unused exports, so these root modules would be bundled whole.
const OVERSIZED_MODULES = [
  { name: 'date-fns', message: 'Import from date-fns/<function>.' },
  { name: 'zod', message: 'Import from zod/mini.' },
];

const layerZones = LAYERS.map((layer) => ({
  target: layer,
  from: DIRECTORIES.filter((name) => name !== layer && !ALLOWED_IMPORTS[layer].includes(name)),
}));

const featureZones = readdirSync(join(__dirname, 'app'), { withFileTypes: true })
  .filter((entry) => entry.isDirectory() && entry.name !== 'navigation')
  .map(({ name }) => ({
    target: `app/${name}`,
    from: 'app',
    except: [name, 'navigation/routes.ts'],
    message: 'Features do not import each other. Move shared code to components/ or hooks/.',
  }));

const entryZone = { target: 'index.tsx', from: ['dev', 'test', 'scripts'] };

function restrictPackages(group, message) {
  return {
    'no-restricted-imports': [
      'error',
      { paths: OVERSIZED_MODULES, patterns: [{ group, message }] },
    ],
  };
}

module.exports = defineConfig([
  { ignores: ['build/', '**/.expo/', 'android/', 'ios/'] },
  expoConfig,
  {
    settings: { 'import/internal-regex': '^@/' },
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'no-empty': 'error',
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      // tsc checks imported names, and this rule misreads Expo's re-exports.
      'import/namespace': 'off',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: ['test/**/*.js'], languageOptions: { globals: globals.jest } },
  {
    files: ['index.tsx', ...LAYERS.map((layer) => `${layer}/**/*.{ts,tsx}`)],
    ignores: UNIT_TESTS,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [entryZone, ...layerZones, ...featureZones] },
      ],
      'no-restricted-globals': ['error', '__DEV__'],
    },
  },
  {
    files: LAYERS.map((layer) => `${layer}/**/*.{ts,tsx}`),
    ignores: ['device/**', ...UNIT_TESTS],
    rules: restrictPackages(DEVICE_PACKAGES, 'Only device/ imports device packages.'),
  },
  {
    files: ['domain/**/*.ts', 'store/**/*.ts'],
    ignores: UNIT_TESTS,
    rules: restrictPackages(UI_PACKAGES, 'domain/ and store/ import neither React nor Expo.'),
  },
]);
