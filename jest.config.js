const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@gorhom',
  '@shopify',
  'csv-stringify',
  'uuid',
];

module.exports = {
  testTimeout: 120_000,
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    testEnvironment: '<rootDir>/test/phone/environment.js',
    testMatch: ['<rootDir>/test/phone/*.test.tsx', `<rootDir>/test/phone/${platform}/*.test.tsx`],
    setupFilesAfterEnv: ['<rootDir>/test/phone/setup.ts'],
    transform: { '\\.[jt]sx?$': ['babel-jest', { caller: { name: 'metro', bundler: 'metro', platform } }] },
    transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/$1',
      // The entry that Metro bundles. Worklets of the CommonJS build capture all of react-native.
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
      // The mock that expo-router's testing library installs lacks functions that the app's libraries call.
      '^react-native-worklets$': 'react-native-worklets/src/mock',
    },
  })),
};
