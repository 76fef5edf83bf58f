const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

// Lets Metro see the app one directory up. It replaces no module.
module.exports = { ...getDefaultConfig(__dirname), watchFolders: [path.dirname(__dirname)] };
