const { availableParallelism } = require('node:os');

// The host's zone differs from every operator zone in the tests, so code that
// reads it fails on every machine. Workers inherit the variable.
process.env.TZ = 'Asia/Taipei';

const createAppProject = platform => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  testMatch: ['<rootDir>/{src,__tests__}/**/*.test.{ts,tsx}'],
  haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
  // Metro compiles these packages from src/; their precompiled builds are not fully workletized.
  moduleNameMapper: {
    '^react-native-gesture-handler$': 'react-native-gesture-handler/src',
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    '^react-native-draggable-flatlist$': 'react-native-draggable-flatlist/src',
  },
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
  ],
  setupFilesAfterEnv: ['<rootDir>/jest.setup.js'],
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|@shopify/flash-list|standard-navigation))',
  ],
});

const toolingProject = {
  displayName: 'tooling',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/dev/**/*.test.ts'],
};

module.exports = {
  // With an empty cache, the first test of a worker also transforms lazily loaded modules.
  testTimeout: 120_000,
  // The default leaves one core idle, and has no upper limit.
  maxWorkers: Math.min(availableParallelism(), 4),
  // A worker's heap grows by about 200 MB with each whole-app test file.
  workerIdleMemoryLimit: '1GB',
  projects: [...['ios', 'android'].map(createAppProject), toolingProject],
};
