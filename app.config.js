const { version } = require('./package.json');
const { applicationId } = require('./storeConfig.json');

const CAMERA_PERMISSION =
  'Stipple uses the camera for your before, after and check-in photos. They stay on this phone.';
const FACE_ID_PERMISSION = 'Stipple uses Face ID to unlock the app and to show your recovery code.';

module.exports = {
  name: 'Stipple',
  slug: 'stipple',
  scheme: 'stipple',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  platforms: ['ios', 'android'],
  icon: './assets/icon.png',

  ios: {
    bundleIdentifier: applicationId,
    buildNumber: '1',
    infoPlist: { RCTAsyncStorageExcludeFromBackup: true },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: [
        {
          // Backup and restore check for free space first.
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryDiskSpace',
          NSPrivacyAccessedAPITypeReasons: ['E174.1'],
        },
      ],
    },
  },

  android: {
    package: applicationId,
    versionCode: 1,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon-foreground.png',
      backgroundImage: './assets/adaptive-icon-background.png',
      monochromeImage: './assets/adaptive-icon-foreground.png',
    },
    permissions: [
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.health.READ_WEIGHT',
      'android.permission.health.WRITE_MINDFULNESS',
      'android.permission.health.WRITE_NUTRITION',
      'android.permission.health.WRITE_WEIGHT',
      'com.android.vending.BILLING',
    ],
    // The template and libraries declare these for features that the app does not use.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.READ_MEDIA_VIDEO',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },

  plugins: [
    // Mods run in reverse order, so this one must precede expo-notifications.
    './plugins/withoutPushEntitlement',
    './plugins/withoutAndroidBackup',
    // Five years of records take about 20 MB, and a restore holds two copies. The limit reserves no space.
    ['./plugins/withAsyncStorageSize', { sizeMb: 512 }],
    // Health Connect needs API level 26.
    ['expo-build-properties', { android: { minSdkVersion: 26 } }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 160,
        backgroundColor: '#FCFDFF',
        dark: { image: './assets/splash-dark.png', backgroundColor: '#070C16' },
      },
    ],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: '#0B6AEB', defaultChannel: 'reminders' },
    ],
    [
      'expo-calendar',
      {
        calendarPermission:
          'Stipple adds your scheduled routines to the calendar you choose and keeps those events up to date.',
        remindersPermission: false,
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_PERMISSION,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission:
          'Stipple copies the photos that you choose into your private log. They stay on this phone.',
        cameraPermission: CAMERA_PERMISSION,
        microphonePermission: false,
      },
    ],
    ['expo-local-authentication', { faceIDPermission: FACE_ID_PERMISSION }],
    ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: FACE_ID_PERMISSION }],
    [
      '@kingstinct/react-native-healthkit',
      {
        NSHealthShareUsageDescription:
          'Stipple reads your weight to chart it beside your doses. It stays on this phone.',
        NSHealthUpdateUsageDescription:
          'Stipple saves the weights, supplement nutrients and mindful minutes that you log.',
        background: false,
      },
    ],
    'react-native-health-connect',
  ],
};
