const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

// A zone far from London exposes any use of the device's local time.
process.env.TZ = 'America/New_York';

const MODULE_ALIASES = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@dev/(.*)$': '<rootDir>/dev/$1',
  '^@tests/(.*)$': '<rootDir>/tests/$1',
};

// Packages that are published as untranspiled ES modules.
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'react-freeze',
  '@gorhom',
  '@shopify/flash-list',
  'supercluster',
  'kdbush',
  'flatqueue',
];

const sharedOptions = {
  modulePathIgnorePatterns: ['<rootDir>/dist/'],
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
    ...iosPreset.transformIgnorePatterns.slice(1),
  ],
};

function createNodeProject(displayName, testMatch) {
  return {
    ...sharedOptions,
    displayName,
    testMatch,
    moduleNameMapper: MODULE_ALIASES,
    setupFiles: ['<rootDir>/tests/support/seed-property-tests.ts'],
  };
}

function createPlatformProject(platform, preset) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{src,tests}/**/*.test.tsx'],
    resolver: '<rootDir>/tests/support/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/tests/support/mock-native-modules.js'],
    moduleNameMapper: {
      ...MODULE_ALIASES,
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
      // expo-router's testing library would install an incomplete Reanimated mock.
      '^react-native-reanimated/mock$':
        '<rootDir>/tests/support/real-reanimated.js',
      ...preset.moduleNameMapper,
    },
  };
}

module.exports = {
  // The first render in a file transforms the whole app.
  testTimeout: 180_000,
  projects: [
    createNodeProject('node', ['<rootDir>/{src,dev,tools}/**/*.test.ts']),
    createNodeProject('recordings', [
      '<rootDir>/tests/recordings/**/*.test.ts',
    ]),
    createPlatformProject('ios', iosPreset),
    createPlatformProject('android', androidPreset),
  ],
};
