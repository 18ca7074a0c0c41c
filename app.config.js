const { version } = require('./package.json');

const BOARD_BLACK = '#0B0B0D';
const APP_ID = 'app.liftline';

// The Maps SDKs crash without a key. With an invalid one, they only load no tiles.
const PLACEHOLDER_MAPS_KEY = 'not-configured';

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Liftline',
  slug: 'liftline',
  scheme: 'liftline',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  updates: { enabled: false },
  ios: { bundleIdentifier: APP_ID, config: { usesNonExemptEncryption: false } },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: BOARD_BLACK,
    },
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/mark.png',
        imageWidth: 220,
        backgroundColor: BOARD_BLACK,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Liftline uses your location to find nearby stations and toilets. It never leaves your phone.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'react-native-maps',
      {
        iosGoogleMapsApiKey:
          process.env.GOOGLE_MAPS_IOS_API_KEY || PLACEHOLDER_MAPS_KEY,
        androidGoogleMapsApiKey:
          process.env.GOOGLE_MAPS_ANDROID_API_KEY || PLACEHOLDER_MAPS_KEY,
      },
    ],
  ],
};
