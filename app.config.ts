import type { ExpoConfig } from 'expo/config';

const TEAL = '#0B4D64';
const NIGHT = '#0F0F1A';

const appId = process.env.APP_ID ?? 'org.docketwell.app';
const buildNumber = process.env.APP_BUILD_NUMBER ?? '1';

const config: ExpoConfig = {
  name: 'Docketwell',
  slug: 'docketwell',
  description: 'Legal cases and employee care',
  version: '1.0.0',
  scheme: 'docketwell',
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
  experiments: { reactCompiler: true },
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: appId,
    buildNumber,
    supportsTablet: true,
    googleServicesFile: process.env.FIREBASE_IOS_FILE,
  },
  android: {
    package: appId,
    versionCode: Number(buildNumber),
    googleServicesFile: process.env.FIREBASE_ANDROID_FILE,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-foreground.png',
      monochromeImage: './assets/adaptive-foreground.png',
      backgroundImage: './assets/adaptive-background.png',
    },
    // Libraries and Expo's template ask for these, and the app uses none of them.
    blockedPermissions: [
      'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  web: {
    output: 'single',
    lang: 'en',
    favicon: './assets/favicon.png',
    themeColor: TEAL,
  },
  plugins: [
    // First, since the plugin listed first has the last word.
    './plugins/withoutPush.ts',
    '@react-native-firebase/app',
    '@react-native-firebase/crashlytics',
    '@config-plugins/react-native-blob-util',
    '@config-plugins/react-native-pdf',
    '@react-native-community/datetimepicker',
    // Firebase's Swift packages do not link into static frameworks.
    ['expo-build-properties', { ios: { useFrameworks: 'dynamic' } }],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Docketwell uses the camera to photograph the papers and certificates that you attach.',
        photosPermission: 'Docketwell opens only the photos that you choose to attach.',
        microphonePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification.png', color: TEAL }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 120,
        backgroundColor: TEAL,
        dark: { image: './assets/splash.png', backgroundColor: NIGHT },
      },
    ],
  ],
};

export default config;
