const { version } = require('./package.json');
const { resolveServerUrl } = require('./scripts/resolveServerUrl.js');

const DEFAULT_APPLICATION_ID = 'app.crossbench';
const NAVY = '#0B0E1E';
const VIOLET = '#7B61FF';
const BELL_SOUNDS = ['bell_single', 'bell_double', 'bell_silent'];

// The timer's bells need these, and no library declares the second.
const ADDED_PERMISSIONS = ['VIBRATE', 'SCHEDULE_EXACT_ALARM'];
// Libraries and Expo's project template declare these for features that the app does not use.
const UNUSED_PERMISSIONS = [
  'ACCESS_WIFI_STATE',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
  'READ_EXTERNAL_STORAGE',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_EXTERNAL_STORAGE',
];

const qualifyPermission = (name) => `android.permission.${name}`;

function buildIosConfig({ serverUrl, buildNumber }) {
  return {
    bundleIdentifier: process.env.APPLE_BUNDLE_ID || DEFAULT_APPLICATION_ID,
    buildNumber,
    supportsTablet: true,
    associatedDomains: serverUrl ? [`applinks:${serverUrl.hostname}`] : [],
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
  };
}

function buildAndroidConfig({ serverUrl, buildNumber, assetsDirectory }) {
  const appLinkFilter = serverUrl && {
    action: 'VIEW',
    autoVerify: true,
    category: ['BROWSABLE', 'DEFAULT'],
    data: [{ scheme: 'https', host: serverUrl.hostname }],
  };
  return {
    package: process.env.GOOGLE_PLAY_PACKAGE_NAME || DEFAULT_APPLICATION_ID,
    versionCode: Number(buildNumber),
    adaptiveIcon: {
      foregroundImage: `${assetsDirectory}/adaptive-icon.png`,
      backgroundColor: NAVY,
    },
    permissions: ADDED_PERMISSIONS.map(qualifyPermission),
    blockedPermissions: UNUSED_PERMISSIONS.map(qualifyPermission),
    intentFilters: appLinkFilter ? [appLinkFilter] : [],
  };
}

function buildPlugins(assetsDirectory) {
  return [
    [
      'expo-splash-screen',
      { image: `${assetsDirectory}/splash.png`, imageWidth: 160, backgroundColor: NAVY },
    ],
    ['expo-audio', { microphonePermission: false, recordAudioAndroid: false }],
    [
      'expo-notifications',
      {
        icon: `${assetsDirectory}/notification-icon.png`,
        color: VIOLET,
        sounds: BELL_SOUNDS.map((name) => `${assetsDirectory}/sounds/${name}.wav`),
      },
    ],
    'expo-background-task',
  ];
}

// Asset paths stay relative because this config is embedded in the web bundle.
module.exports = ({
  assetsDirectory = './assets',
  serverUrl = resolveServerUrl(process.env.PUBLIC_URL, process.argv.slice(2)),
}) => {
  const buildNumber = process.env.BUILD_NUMBER || '1';
  return {
    name: 'Crossbench',
    slug: 'crossbench',
    scheme: 'crossbench',
    version,
    orientation: 'default',
    userInterfaceStyle: 'automatic',
    icon: `${assetsDirectory}/icon.png`,
    ios: buildIosConfig({ serverUrl, buildNumber }),
    android: buildAndroidConfig({ serverUrl, buildNumber, assetsDirectory }),
    web: { output: 'single', favicon: `${assetsDirectory}/mark.png` },
    plugins: buildPlugins(assetsDirectory),
    extra: {
      apiBaseUrl: serverUrl ? `${serverUrl.origin}/api` : undefined,
      contactEmail: process.env.CONTACT_EMAIL || undefined,
    },
  };
};
