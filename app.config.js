const path = require('node:path');
const { version } = require('./package.json');

const BRAND_COLOR = '#8324E0';
const APPLICATION_ID = 'app.kasauti.mobile';

// Absolute paths let dev/app.config.js reuse this configuration from another project root.
const getImagePath = (fileName) => path.join(__dirname, 'assets/images', fileName);

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Kasauti',
  slug: 'kasauti',
  scheme: 'kasauti',
  version,
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: BRAND_COLOR,
  icon: getImagePath('icon.png'),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: getImagePath('adaptive-icon.png'),
      monochromeImage: getImagePath('adaptive-icon.png'),
      backgroundColor: BRAND_COLOR,
    },
    // Without it, Android 12 and later deliver a scheduled reminder at an inexact time.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-font',
    ['expo-localization', { supportedLocales: ['en', 'hi'] }],
    ['expo-navigation-bar', { enforceContrast: false }],
    ['expo-notifications', { icon: getImagePath('notification-icon.png'), color: BRAND_COLOR }],
    [
      'expo-splash-screen',
      {
        image: getImagePath('splash-icon.png'),
        imageWidth: 112,
        backgroundColor: '#EEEEF2',
        dark: { backgroundColor: '#09090B' },
      },
    ],
  ],
  extra: { apiBaseUrl: process.env.API_BASE_URL },
};
