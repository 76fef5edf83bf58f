const babelJest = require('babel-jest');

// Jest caches each project's output separately, so it would transform every file twice. The only
// difference between the iOS and Android output is the inlined value of process.env.EXPO_OS.
const outputsBySource = new Map();

/** Returns babel-jest's transformer, which then shares its output with the other project's. */
function createTransformer(babelOptions) {
  const transformer = babelJest.createTransformer(babelOptions);
  return {
    ...transformer,
    process(sourceText, sourcePath, options) {
      const platform = sourceText.includes('EXPO_OS') ? babelOptions.caller.platform : 'any';
      const key = [platform, options.instrument, sourcePath, sourceText].join('\n');
      if (!outputsBySource.has(key)) {
        outputsBySource.set(key, transformer.process(sourceText, sourcePath, options));
      }
      return outputsBySource.get(key);
    },
  };
}

module.exports = { createTransformer };
