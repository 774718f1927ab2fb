const path = require('node:path');

const { withGradleProperties } = require('expo/config-plugins');

const APP_ID = process.env.APP_ID || 'app.offshoot.mobile';
const PAGE_COLOR = '#090A0B';
const LINK_PATH_PREFIXES = ['/map/', '/p/', '/invite/'];

const webUrl = process.env.EXPO_PUBLIC_WEB_URL;
const webHost = webUrl ? new URL(webUrl).host : undefined;

/**
 * Absolute, because dev/ reuses this configuration from another directory.
 * @param {string} fileName
 */
function getAssetPath(fileName) {
  return path.join(__dirname, 'assets', fileName);
}

/**
 * Android limits AsyncStorage to 6 MB by default, which a few large maps exceed.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
function withLargerAsyncStorage(expoConfig) {
  return withGradleProperties(expoConfig, (gradleConfig) => {
    gradleConfig.modResults.push({ type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '256' });
    return gradleConfig;
  });
}

/** @type {import('expo/config').ExpoConfig} */
const config = {
  name: 'Offshoot',
  slug: 'offshoot',
  scheme: 'offshoot',
  version: '1.0.0',
  orientation: 'default',
  userInterfaceStyle: 'dark',
  backgroundColor: PAGE_COLOR,
  icon: getAssetPath('icon.png'),
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    associatedDomains: webHost ? [`applinks:${webHost}`, `webcredentials:${webHost}`] : [],
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    // A restored backup would give two devices the same sync queue id.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: getAssetPath('adaptive-icon.png'), backgroundColor: PAGE_COLOR },
    intentFilters: webHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: LINK_PATH_PREFIXES.map((pathPrefix) => ({ scheme: 'https', host: webHost, pathPrefix })),
          },
        ]
      : [],
  },
  web: { output: 'single', favicon: getAssetPath('favicon.png'), themeColor: PAGE_COLOR },
  plugins: [
    'expo-router',
    'expo-font',
    '@react-native-community/datetimepicker',
    ...(process.env.SENTRY_PROJECT ? ['@sentry/react-native/expo'] : []),
    [
      'expo-splash-screen',
      { image: getAssetPath('splash.png'), imageWidth: 160, backgroundColor: PAGE_COLOR },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Offshoot uses your photos when you attach one to a topic.',
        cameraPermission: 'Offshoot uses the camera when you take a photo for a topic.',
        microphonePermission: false,
      },
    ],
    [
      'expo-media-library',
      {
        photosPermission: 'Offshoot uses your photos when you attach one to a topic.',
        savePhotosPermission: 'Offshoot adds to your photos when you save a picture or an exported map.',
        granularPermissions: [],
      },
    ],
  ],
};

module.exports = withLargerAsyncStorage(config);
