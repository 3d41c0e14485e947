const { withEntitlementsPlist, withGradleProperties } = require('expo/config-plugins');
const { version } = require('../package.json');
const { withMendedBackgroundTask } = require('./plugins/backgroundTask');

const { GOOGLE_MAPS_ANDROID_KEY, GOOGLE_MAPS_IOS_KEY, HAIL_API_URL, HAIL_BILLING } = process.env;
const APP_ID = process.env.HAIL_APP_ID ?? 'com.hailreportmap.app';
const NAME = 'Hail Report Map';

// Android's default of 6 MB is too little for the saved map and twenty saved histories.
const withRoomierStorage = (config) =>
  withGradleProperties(config, (gradle) => {
    const key = 'AsyncStorage_db_size_in_MB';
    const others = gradle.modResults.filter((line) => line.key !== key);
    return { ...gradle, modResults: [...others, { type: 'property', key, value: '32' }] };
  });

// expo-notifications asks for remote push, and every notification of ours is local.
const withoutRemotePush = (config) =>
  withEntitlementsPlist(config, (plist) => {
    delete plist.modResults['aps-environment'];
    return plist;
  });

const config = {
  name: NAME,
  slug: 'hail-report-map',
  version,
  icon: './assets/icon.png',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: '#101010' },
    // Without it, expo-sensors asks Android 12 and later for only 5 samples a second.
    permissions: ['android.permission.HIGH_SAMPLING_RATE_SENSORS'],
    blockedPermissions: [
      'android.permission.ACTIVITY_RECOGNITION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  experiments: { reactCompiler: true },
  plugins: [
    [
      'react-native-maps',
      {
        iosGoogleMapsApiKey: GOOGLE_MAPS_IOS_KEY,
        androidGoogleMapsApiKey: GOOGLE_MAPS_ANDROID_KEY,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: `${NAME} uses your location to center the map and to show the hail history, risk and forecast where you are.`,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
      },
    ],
    ['expo-sensors', { motionPermission: `${NAME} uses the motion sensor to measure roof pitch.` }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-notifications', { icon: './assets/notification-icon.png' }],
    'expo-background-task',
    // Without scenes, an app that is built with the iOS 27 SDK stops at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-splash-screen',
      {
        image: './assets/mark-light.png',
        imageWidth: 200,
        backgroundColor: '#FFFFFF',
        dark: { image: './assets/mark.png', backgroundColor: '#101010' },
      },
    ],
  ],
  extra: {
    apiUrl: HAIL_API_URL,
    billingMode: HAIL_BILLING,
    hasGoogleMapsKey: {
      ios: Boolean(GOOGLE_MAPS_IOS_KEY),
      android: Boolean(GOOGLE_MAPS_ANDROID_KEY),
    },
  },
};

module.exports = withMendedBackgroundTask(withoutRemotePush(withRoomierStorage(config)));
