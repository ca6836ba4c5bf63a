const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

// Worker processes inherit the time zone.
process.env.TZ = 'America/New_York';

/** Name prefixes of the packages that ship ES modules, JSX or Flow. */
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@gluestack',
  '@legendapp',
  '@gorhom',
  '@shopify/flash-list',
  'supercluster',
  'kdbush',
];

function createProject(displayName, preset) {
  const { maxWorkers, passWithNoTests, watchPlugins, ...options } = preset;
  const [, ...babelPluginPatterns] = preset.transformIgnorePatterns;
  return {
    ...options,
    displayName,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch: ['**/*.test.{ts,tsx}'],
    // A file such as picker.ios.test.tsx runs under that preset only.
    testPathIgnorePatterns: [
      `\\.${displayName === 'ios' ? 'android' : 'ios'}\\.test\\.`,
    ],
    resolver: 'react-native-reanimated/jest/resolver.js',
    moduleNameMapper: {
      '^@/(assets|test)/(.*)$': '<rootDir>/$1/$2',
      '^@gorhom/bottom-sheet$':
        '<rootDir>/node_modules/@gorhom/bottom-sheet/src/index.ts',
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
      ...preset.moduleNameMapper,
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
      ...babelPluginPatterns,
    ],
    setupFiles: [
      ...preset.setupFiles,
      'react-native-gesture-handler/jestSetup',
      '@shopify/flash-list/jestSetup',
    ],
    setupFilesAfterEnv: [
      '<rootDir>/test/jest-setup.ts',
      '<rootDir>/test/network-mocks.ts',
    ],
    testEnvironmentOptions: {
      ...preset.testEnvironmentOptions,
      globalsCleanup: 'off',
    },
    clearMocks: true,
  };
}

module.exports = {
  // The first test of a file also compiles the modules that it loads lazily.
  testTimeout: 60_000,
  // A worker with a 1 GB heap can exceed the default 500 ms without any open handle.
  workerGracefulExitTimeout: 5000,
  projects: [
    createProject('ios', iosPreset),
    createProject('android', androidPreset),
  ],
};
