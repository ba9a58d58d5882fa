import expoPreset from 'jest-expo/jest-preset.js';

// Keeps Node's fetch classes instead of jest-expo's stubs.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
// The zone of the simulated phone.
process.env.TZ = 'Europe/London';

const ES_MODULE_PACKAGES = ['p-limit', 'yocto-queue'];

export default {
  testTimeout: 120_000,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/{unit,screens}/*.test.{js,jsx}'],
    modulePathIgnorePatterns: ['<rootDir>/dev/package.json'],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/$1',
      // The compiled module lacks the worklet directives that Babel adds to its source.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    transformIgnorePatterns: expoPreset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`),
    ),
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/app/setUpJest.js'],
  })),
};
