const preset = require('jest-expo/jest-preset');

// The sheet and toast libraries ship code that Node cannot run as it is.
const transformIgnorePatterns = preset.transformIgnorePatterns.map((pattern) =>
  pattern.replace('(?!(', '(?!(@gorhom|@backpackapp-io|'),
);

/** Tests run as iOS. `.android.test` files run as Android instead, and `.both.test` files as both. */
const project = (platform, testRegex) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: undefined,
  testRegex,
  roots: ['<rootDir>/__tests__'],
  transform: {
    '\\.[jt]sx?$': ['babel-jest', { caller: { name: 'metro', bundler: 'metro', platform } }],
  },
  transformIgnorePatterns,
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.js'],
});

module.exports = {
  testTimeout: 120_000,
  projects: [
    project('ios', '(?<!\\.android)\\.test\\.js$'),
    project('android', '\\.(android|both)\\.test\\.js$'),
  ],
};
