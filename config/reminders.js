const { withAndroidManifest, withEntitlementsPlist } = require('expo/config-plugins');

const MOMENT_SOUNDS = ['chime', 'bell', 'marimba', 'pulse'];

// Without these, expo-notifications uses inexact alarms on Android 12+, which can be an hour late.
const PERMISSIONS_BY_SETTING = {
  USE_EXACT_ALARM: [
    { 'android:name': 'android.permission.USE_EXACT_ALARM' },
    { 'android:name': 'android.permission.SCHEDULE_EXACT_ALARM', 'android:maxSdkVersion': '32' },
  ],
  SCHEDULE_EXACT_ALARM: [{ 'android:name': 'android.permission.SCHEDULE_EXACT_ALARM' }],
};

function getExactAlarmPermissions() {
  const setting = process.env.EXACT_ALARM_PERMISSION || 'USE_EXACT_ALARM';
  if (Object.hasOwn(PERMISSIONS_BY_SETTING, setting)) return PERMISSIONS_BY_SETTING[setting];
  const choices = Object.keys(PERMISSIONS_BY_SETTING).join(' or ');
  throw new Error(`EXACT_ALARM_PERMISSION must be ${choices}, but is "${setting}".`);
}

function withExactAlarms(config) {
  return withAndroidManifest(config, (modConfig) => {
    const { manifest } = modConfig.modResults;
    const otherPermissions = (manifest['uses-permission'] ?? []).filter(
      ({ $ }) => !$['android:name'].endsWith('_EXACT_ALARM'),
    );
    manifest['uses-permission'] = [
      ...otherPermissions,
      ...getExactAlarmPermissions().map((attributes) => ({ $: attributes })),
    ];
    return modConfig;
  });
}

// expo-notifications always adds the APNs entitlement, and the app receives no push.
function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
}

module.exports = {
  ios: { entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true } },
  // Mods run in reverse order, so the first plugin sees the changes made by the later ones.
  plugins: [
    withoutPushEntitlement,
    withExactAlarms,
    'expo-background-task',
    [
      'expo-notifications',
      {
        icon: './assets/notification-icon.png',
        color: '#086F91',
        sounds: MOMENT_SOUNDS.map((name) => `./assets/sounds/moment_${name}.wav`),
      },
    ],
  ],
};
