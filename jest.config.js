const expoPreset = require('jest-expo/jest-preset');

const [nodeModulesPattern, ...otherIgnorePatterns] = expoPreset.transformIgnorePatterns;
const ESM_ONLY_PACKAGES = 'uuid|stemmer';

const sharedConfig = {
  transformIgnorePatterns: [
    nodeModulesPattern.replace('(?!(', `(?!(${ESM_ONLY_PACKAGES}|`),
    ...otherIgnorePatterns,
  ],
};

// Pure code has no platform behavior, so it runs once, without the React Native environment.
const PURE_DIRECTORIES = ['<rootDir>/src/domain', '<rootDir>/scripts'];

function createPlatformProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.js'],
    testPathIgnorePatterns: ['/node_modules/', ...PURE_DIRECTORIES],
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/setupMocks.js'],
    setupFilesAfterEnv: ['<rootDir>/test/setupProperties.js', '<rootDir>/test/setupTests.js'],
  };
}

module.exports = {
  testTimeout: 60000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'logic',
      testMatch: PURE_DIRECTORIES.map((directory) => `${directory}/**/*.test.js`),
      setupFilesAfterEnv: ['<rootDir>/test/setupProperties.js'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
