function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/native/**/*.test.js'],
    setupFilesAfterEnv: ['<rootDir>/test/native/support/setup.js'],
    modulePathIgnorePatterns: ['<rootDir>/(dev/)?dist/'],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  maxWorkers: 2,
  // The first test of a cold run waits for Babel to transform React Native.
  testTimeout: 180_000,
};
