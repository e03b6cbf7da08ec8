const { version } = require('../package.json');

const APP_ID = 'app.countdownmemory';
/** Must increase with each upload to a store. */
const BUILD_NUMBER = 2;

module.exports = {
  name: 'Countdown Memory',
  slug: 'countdown-memory',
  version,
  scheme: 'countdownmemory',
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  experiments: { reactCompiler: true },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(BUILD_NUMBER),
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    versionCode: BUILD_NUMBER,
    blockedPermissions: [
      'android.permission.CAMERA',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    // An app built with the iOS 27 SDK terminates at launch without the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    './config/plugins/with-config-changes',
    ['expo-localization', { supportedLocales: ['en', 'zh-Hans'], supportsRTL: false }],
    ['expo-image-picker', { microphonePermission: false }],
    [
      'expo-audio',
      {
        microphonePermission: false,
        recordAudioAndroid: false,
        enableBackgroundRecording: false,
        enableBackgroundPlayback: false,
      },
    ],
  ],
};
