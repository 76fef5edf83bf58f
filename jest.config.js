// These need no transform, and are nearly a quarter of the source that the preset selects.
const PREBUILT_FILE_PATTERNS = ['/Libraries/Renderer/implementations/', '/expo/virtual/streams'];

function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/native/**/*.test.js'],
    setupFilesAfterEnv: ['<rootDir>/test/native/support/setup.js'],
    modulePathIgnorePatterns: ['<rootDir>/(dev/)?dist/'],
    transformIgnorePatterns: [...preset.transformIgnorePatterns, ...PREBUILT_FILE_PATTERNS],
    // Looking up a global is slow in Jest's sandbox, and React reads these for every element.
    sandboxInjectedGlobals: ['Array', 'Error', 'Map', 'Math', 'Object', 'Set', 'Symbol'],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // `npm test` runs two other test runners beside this one.
  maxWorkers: 1,
  // The first test of a cold run waits for Babel to transform React Native.
  testTimeout: 180_000,
};
