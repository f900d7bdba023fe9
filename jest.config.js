const expoPreset = require('jest-expo/jest-preset');

// Packages that ship only ES modules or untranspiled React Native source.
const TRANSFORMED_PACKAGES = [
  '@expo',
  '@gorhom',
  '@react-native',
  '@react-navigation',
  '@shopify',
  'd3-',
  'expo',
  'fast-check',
  'internmap',
  'lucide-react-native',
  'nanoid',
  'pngjs',
  'pure-rand',
  'react-native',
  'standard-navigation',
  'tinybase',
];

const FAIL_ON_CONSOLE = '<rootDir>/test/support/jest/failOnConsole.ts';

const sharedConfig = {
  modulePathIgnorePatterns: ['<rootDir>/(android|build|dev/data|ios|modules/hdr-engine/build)'],
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
  // Global lookups are slow in Jest's sandbox, and the simulated sensor calls Math for every pixel.
  sandboxInjectedGlobals: ['Math'],
};

module.exports = {
  // With an empty cache, a screen test transforms much of React Native before its first render.
  testTimeout: 300_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      testMatch: ['**/*.test.ts'],
      transform: {
        '\\.m?[jt]sx?$': ['babel-jest', { caller: { name: 'metro', platform: 'web', isServer: true } }],
      },
      setupFilesAfterEnv: [FAIL_ON_CONSOLE],
    },
    {
      ...sharedConfig,
      displayName: 'react-native',
      preset: 'jest-expo',
      testMatch: ['**/*.test.tsx'],
      testEnvironment: '<rootDir>/test/support/jest/skiaEnvironment.js',
      resolver: '<rootDir>/test/support/jest/resolver.js',
      transform: { '\\.mjs$': expoPreset.transform['\\.[jt]sx?$'] },
      setupFiles: [
        'react-native-gesture-handler/jestSetup.js',
        'react-native-skia/jestSetup.js',
        '@shopify/flash-list/jestSetup.js',
      ],
      setupFilesAfterEnv: [FAIL_ON_CONSOLE, '<rootDir>/test/support/jest/setUpReactNative.ts'],
    },
  ],
};
