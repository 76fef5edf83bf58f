const { version } = require('./package.json');

const NAVY = '#0B0E1E';

// Asset paths stay relative because this config is embedded in the web bundle.
module.exports = ({ assetsDirectory = './assets' }) => ({
  name: 'Crossbench',
  slug: 'crossbench',
  scheme: 'crossbench',
  version,
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: `${assetsDirectory}/icon.png`,
  ios: { supportsTablet: true },
  android: {
    adaptiveIcon: {
      foregroundImage: `${assetsDirectory}/adaptive-icon.png`,
      backgroundColor: NAVY,
    },
  },
  web: { output: 'single', favicon: `${assetsDirectory}/mark.png` },
  plugins: [
    [
      'expo-splash-screen',
      { image: `${assetsDirectory}/splash.png`, imageWidth: 160, backgroundColor: NAVY },
    ],
  ],
  extra: { apiBaseUrl: process.env.PUBLIC_URL && `${process.env.PUBLIC_URL}/api` },
});
