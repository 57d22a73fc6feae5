const { transform } = require('jest-expo/jest-preset');

const UNCOMPILED_PACKAGES =
  'react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@rnmapbox|@gorhom|lucide-react-native';

module.exports = {
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver.js',
  roots: ['<rootDir>/test'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
  moduleNameMapper: {
    '^#rules/(.*)$': '<rootDir>/../rules/$1',
    // rules/ lies outside the app, and would otherwise pick the server's copies.
    '^(zod|luxon|libphonenumber-js)$': '<rootDir>/node_modules/$1',
  },
  modulePaths: ['<rootDir>/node_modules'],
  transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: [
    `/node_modules/(?!(${UNCOMPILED_PACKAGES}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
  testTimeout: 90_000,
};
