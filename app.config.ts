import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APPLICATION_ID = 'app.lapwing.security';

const ACCENT_COLOR = '#00a67c';
const DARK_BACKGROUND_COLOR = '#0f172a';
const LIGHT_BACKGROUND_COLOR = '#f5f3ef';

// Several plugins write the same iOS usage text, so each text is declared once.
const cameraPermission = 'Lapwing takes a photo of anyone who enters a wrong PIN three times.';
const faceIDPermission = 'Lapwing uses Face ID to unlock the app and stop alarms.';
const microphonePermission =
  'Lapwing listens for three claps to find your phone. No sound is saved.';
const motionPermission = 'Lapwing sounds an alarm when your phone is moved.';
const photosPermission = 'Lapwing moves the photos and videos you choose into your vault.';

const HINDI_USAGE_TEXTS = {
  NSCameraUsageDescription: 'Lapwing तीन बार गलत पिन डालने वाले की फ़ोटो लेता है।',
  NSFaceIDUsageDescription: 'Lapwing ऐप अनलॉक करने और अलार्म रोकने के लिए Face ID इस्तेमाल करता है।',
  NSLocationWhenInUseUsageDescription:
    'Lapwing को आपकी लोकेशन सिर्फ़ वाई-फ़ाई नेटवर्क का नाम पढ़ने के लिए चाहिए।',
  NSMicrophoneUsageDescription:
    'Lapwing आपका फ़ोन ढूँढने के लिए तीन तालियों की आवाज़ सुनता है। कोई आवाज़ सेव नहीं होती।',
  NSMotionUsageDescription: 'आपका फ़ोन हिलाए जाने पर Lapwing अलार्म बजाता है।',
  NSPhotoLibraryAddUsageDescription:
    'आप जो फ़ोटो और वीडियो वॉल्ट से निकालते हैं, Lapwing उन्हें आपकी लाइब्रेरी में वापस रखता है।',
  NSPhotoLibraryUsageDescription: 'Lapwing आपके चुने हुए फ़ोटो और वीडियो आपके वॉल्ट में ले जाता है।',
};

/** Libraries declare these for step counting, push messages, install tracking and icon badges. */
const UNUSED_PERMISSIONS = [
  'android.permission.ACTIVITY_RECOGNITION',
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

const config: ExpoConfig = {
  name: 'Lapwing',
  slug: 'lapwing',
  version,
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icons/icon.png',
  locales: { hi: { ios: HINDI_USAGE_TEXTS } },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptive-icon.png',
      monochromeImage: './assets/icons/monochrome-icon.png',
      backgroundColor: ACCENT_COLOR,
    },
    allowBackup: false,
    blockedPermissions: UNUSED_PERMISSIONS,
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: '1',
    entitlements: { 'com.apple.developer.networking.wifi-info': true },
    // Without it, pressing the side button would silence a sounding alarm.
    infoPlist: { UIBackgroundModes: ['audio'] },
  },
  plugins: [
    // Plugins edit a file in reverse order, so this one follows expo-notifications.
    './plugins/withoutRemotePush.ts',
    // Its background option would add a second foreground service on Android.
    ['expo-audio', { microphonePermission, enableBackgroundPlayback: false }],
    ['expo-build-properties', { android: { minSdkVersion: 29 } }],
    ['expo-camera', { cameraPermission, microphonePermission, barcodeScannerEnabled: false }],
    ['expo-image-picker', { cameraPermission, microphonePermission, photosPermission }],
    ['expo-local-authentication', { faceIDPermission }],
    ['expo-localization', { supportedLocales: ['en', 'hi'] }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Lapwing needs your location only to read the Wi-Fi network’s name.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: motionPermission,
      },
    ],
    [
      'expo-media-library',
      {
        photosPermission,
        savePhotosPermission: 'Lapwing puts the photos and videos you unhide back in your library.',
        granularPermissions: ['photo', 'video'],
        isAccessMediaLocationEnabled: true,
      },
    ],
    ['expo-notifications', { icon: './assets/icons/notification-icon.png', color: ACCENT_COLOR }],
    ['expo-secure-store', { faceIDPermission, configureAndroidBackup: false }],
    ['expo-sensors', { motionPermission }],
    [
      'expo-splash-screen',
      {
        image: './assets/icons/splash-icon.png',
        imageWidth: 160,
        backgroundColor: LIGHT_BACKGROUND_COLOR,
        dark: { backgroundColor: DARK_BACKGROUND_COLOR },
      },
    ],
    // `supportsBackgroundPlayback: false` would remove the audio mode from UIBackgroundModes.
    'expo-video',
    'react-native-quick-crypto',
    './plugins/withAlarmSounds.ts',
    './plugins/withBackupExclusion.ts',
    './plugins/withConfigChanges.ts',
    './plugins/withFeedCheck.ts',
    './plugins/withLapwingActivity.ts',
    './plugins/withOfflineRelease.ts',
    './plugins/withPhotoPermission.ts',
  ],
};

export default config;
