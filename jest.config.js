// Packages that publish ES modules or untranspiled source, by name prefix.
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  'react-error-boundary',
  'standard-navigation',
  'stemmer',
];
const transformIgnorePatterns = [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`];
// Jest 29 cannot resolve the subpath patterns in chrono-node's `exports`; Node can.
const moduleNameMapper = { '^chrono-node/en$': require.resolve('chrono-node/en') };

function createPlatformProject(platform) {
  const otherPlatform = platform === 'ios' ? 'android' : 'ios';
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/native/**/*.test.{ts,tsx}'],
    testPathIgnorePatterns: [`\\.${otherPlatform}\\.test\\.`],
    setupFilesAfterEnv: ['<rootDir>/test/native/setup.ts'],
    transformIgnorePatterns,
    moduleNameMapper,
  };
}

module.exports = {
  // The default leaves one core idle, which is half of a two-core machine.
  maxWorkers: '100%',
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/test/native/'],
      transformIgnorePatterns,
      moduleNameMapper,
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
