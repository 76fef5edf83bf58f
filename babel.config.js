module.exports = {
  // FlexSearch uses import.meta, which neither Hermes nor a classic web script can parse.
  presets: [['babel-preset-expo', { unstable_transformImportMeta: true }]],
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
