const buildAppConfig = require('../app.config.js');

module.exports = () => buildAppConfig({ assetsDirectory: '../assets' });
