// Dependencies of expo-notifications declare these, and Gradle would merge them into the manifest.
const PUSH_PERMISSION = 'com.google.android.c2dm.permission.RECEIVE';
const INSTALL_REFERRER_PERMISSION =
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE';
const LAUNCHER_BADGE_PERMISSIONS = [
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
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

// NetInfo declares this for Wi-Fi details, which it skips without the permission.
const WIFI_STATE_PERMISSION = 'android.permission.ACCESS_WIFI_STATE';

module.exports = {
  android: {
    blockedPermissions: [
      PUSH_PERMISSION,
      INSTALL_REFERRER_PERMISSION,
      ...LAUNCHER_BADGE_PERMISSIONS,
      WIFI_STATE_PERMISSION,
    ],
  },
};
