const { withAndroidManifest, withEntitlementsPlist } = require('expo/config-plugins');

const MOMENT_SOUNDS = ['chime', 'bell', 'marimba', 'pulse'];

// Without these, expo-notifications uses inexact alarms on Android 12+, which can be an hour late.
const EXACT_ALARM_PERMISSIONS = [
  { 'android:name': 'android.permission.USE_EXACT_ALARM' },
  { 'android:name': 'android.permission.SCHEDULE_EXACT_ALARM', 'android:maxSdkVersion': '32' },
];

function withExactAlarms(config) {
  return withAndroidManifest(config, (modConfig) => {
    const { manifest } = modConfig.modResults;
    const names = EXACT_ALARM_PERMISSIONS.map((attributes) => attributes['android:name']);
    manifest['uses-permission'] = [
      ...(manifest['uses-permission'] ?? []).filter(({ $ }) => !names.includes($['android:name'])),
      ...EXACT_ALARM_PERMISSIONS.map((attributes) => ({ $: attributes })),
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
