const buildAppConfig = require('../app.config.js');

// The dev entry point finds its backend on the host that served the bundle.
module.exports = () => buildAppConfig({ assetsDirectory: '../assets', serverUrl: null });
