const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

// The app's own default config: Metro sees the app one directory up, and both entry points share
// one transform cache. It replaces no module.
module.exports = getDefaultConfig(path.dirname(__dirname));
