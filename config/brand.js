const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

// The full name would be truncated under the icon.
const LAUNCHER_LABEL = 'Countdown';

function withAndroidLauncherLabel(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(manifestConfig.modResults);
    activity.$['android:label'] = LAUNCHER_LABEL;
    return manifestConfig;
  });
}

module.exports = {
  icon: './assets/icon.png',
  primaryColor: '#086F91',
  ios: {
    icon: { light: './assets/icon.png', dark: './assets/icon-dark.png' },
    infoPlist: { CFBundleDisplayName: LAUNCHER_LABEL },
  },
  android: {
    adaptiveIcon: {
      backgroundImage: './assets/adaptive-background.png',
      foregroundImage: './assets/adaptive-foreground.png',
      monochromeImage: './assets/adaptive-monochrome.png',
    },
  },
  plugins: [
    withAndroidLauncherLabel,
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 176,
        backgroundColor: '#F5F4F0',
        dark: { image: './assets/splash-icon.png', backgroundColor: '#1A1A1A' },
      },
    ],
  ],
};
