const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

/** A layer may import only the layers after it. */
const LAYERS = ['screens', 'components', 'workflows', 'store', 'engine', 'services', 'domain'];

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/{acceptance,screenshots,support}/**'];

const DEVICE_PACKAGES = {
  group: [
    'expo',
    'expo-*',
    '!expo-font',
    '!expo-status-bar',
    '@react-native-community/datetimepicker',
    'react-native-zip-archive',
    'bracket-camera',
    'cloud-drive',
    'hdr-engine',
    'watch-connection',
  ],
  message: 'Only src/platform imports device packages. Use a service from src/services.',
};
const NODE_MODULES = { group: ['node:*'], message: 'The app runs on Hermes, which has no Node modules.' };
const ICON_INDEX = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: 'The index bundles every icon. Import from lucide-react-native/icons/<name>.',
};
const REACT_PACKAGES = {
  regex: '^react(-native.*)?$',
  message: 'This layer does not depend on React.',
};

function restrictImports(files, patterns) {
  return { files, ignores: TEST_FILES, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

function toSourcePaths(names) {
  return names.map((name) => `./src/${name}`);
}

const layerZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `./src/${layer}`,
    from: toSourcePaths(LAYERS.slice(0, index + 1)),
  })),
  { target: toSourcePaths(LAYERS.slice(2)), from: toSourcePaths(['ui', 'navigation']) },
  { target: './src/ui', from: toSourcePaths([...LAYERS, 'navigation']) },
  { target: toSourcePaths([...LAYERS, 'ui', 'navigation', 'App.tsx']), from: './src/platform' },
  { target: ['./src', './index.ts'], from: ['./dev', './test', './scripts'] },
];

module.exports = defineConfig([
  globalIgnores([
    '**/.expo',
    '.jest-inline-modules',
    'android',
    'build',
    'dev/data',
    'dist',
    'ios',
    'modules/hdr-engine/build*',
    'test-results',
  ]),
  expoConfig,
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    // `tsc` checks these, without parsing every imported package again.
    rules: {
      'import/default': 'off',
      'import/export': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  {
    files: ['index.ts', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: layerZones }],
      'no-restricted-globals': ['error', 'Buffer', 'document', 'localStorage', 'process', 'window'],
      'no-restricted-properties': ['error', { property: 'toSorted', message: 'Hermes lacks toSorted.' }],
    },
  },
  restrictImports(['dev/**'], [ICON_INDEX]),
  restrictImports(['src/**'], [DEVICE_PACKAGES, NODE_MODULES, ICON_INDEX]),
  restrictImports(['src/{workflows,engine,domain}/**'], [DEVICE_PACKAGES, NODE_MODULES, REACT_PACKAGES]),
  restrictImports(['src/platform/**'], [NODE_MODULES]),
]);
