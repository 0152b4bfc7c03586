// The rules and the store run once in plain Node; all that touches the phone runs as iOS and Android.
const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const PURE = ['<rootDir>/src/(journal|store)/**/*.test.js', '<rootDir>/plugins/*.test.js'];
const PHONE = ['<rootDir>/src/!(journal|store)/**/*.test.js', '<rootDir>/test/flows/*.test.js'];

const phone = (platform) => ({
  preset: `jest-expo/${platform}`,
  testMatch: PHONE,
  resolver: 'react-native-worklets/jest/resolver',
  // Components are tested as the React Compiler leaves them, since that is what phones run.
  transform: {
    '\\.js$': [
      'babel-jest',
      { caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true } },
    ],
  },
  // Metro takes this entry from source; jest would take a build whose gestures are not worklets.
  moduleNameMapper: {
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  // Yoga ships only as ES modules.
  transformIgnorePatterns: transformIgnorePatterns.map((each) =>
    each.replace('(?!(', '(?!(yoga-layout|'),
  ),
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/phoneMocks.js'],
});

module.exports = {
  testTimeout: 240_000,
  projects: [
    { displayName: 'rules', testEnvironment: 'node', testMatch: PURE },
    phone('ios'),
    phone('android'),
  ],
};
