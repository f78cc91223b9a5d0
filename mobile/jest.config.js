const expoPreset = require('jest-expo/jest-preset');

const [expoIgnorePattern, ...otherIgnorePatterns] = expoPreset.transformIgnorePatterns;
const ESM_ONLY_PACKAGES = ['@noble', '@scure', '@gorhom', '@shopify'].join('|');

const sharedConfig = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transformIgnorePatterns: [
    expoIgnorePattern.replace('(?!(', `(?!(${ESM_ONLY_PACKAGES}|`),
    ...otherIgnorePatterns,
  ],
};

const createScreenProject = (platform) => ({
  ...sharedConfig,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/**/*.test.tsx'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup-properties.ts', '<rootDir>/test/setup-screens.tsx'],
});

module.exports = {
  // A file's first test also compiles the routes, which is slow without a cache.
  testTimeout: 240_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      ...sharedConfig,
      displayName: 'logic',
      testEnvironment: 'node',
      roots: ['<rootDir>', '<rootDir>/../dev/scripts'],
      testMatch: ['**/*.test.ts'],
      setupFilesAfterEnv: ['<rootDir>/test/setup-properties.ts'],
    },
    createScreenProject('ios'),
    createScreenProject('android'),
  ],
};
