// Packages that publish ES modules or untranspiled source, by name prefix.
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  'color',
  'react-error-boundary',
  'standard-navigation',
  'stemmer',
];
const transformIgnorePatterns = [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`];

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/native/**/*.test.{ts,tsx}'],
    setupFilesAfterEnv: ['<rootDir>/test/native/setup.ts'],
    transformIgnorePatterns,
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/test/native/'],
      transformIgnorePatterns,
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
