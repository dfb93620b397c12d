// These packages publish untranspiled or ES module code.
const TRANSPILED_PACKAGES = [
  '.*expo.*',
  '.*react-native.*',
  '@react-navigation',
  '@reduxjs',
  'react-redux',
  'immer',
  'd3-.*',
  'internmap',
  'standard-navigation',
];

module.exports = {
  testTimeout: 60_000,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/*.test.{ts,tsx}', `<rootDir>/test/${platform}/*.test.ts`],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`/node_modules/(?!(${TRANSPILED_PACKAGES.join('|')})/)`],
  })),
};
