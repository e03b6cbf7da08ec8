// Android recreates the activity, and with it the React tree, for a change that is not listed in
// `configChanges`. `density` is left out: React Native converts lengths to pixels when it sets a
// prop, so mounted views would keep the old ones.
const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

// React Native reports `fontScale` on resume, when the app also reads the locale again. The last
// three change with a SIM card or a hardware keyboard, and affect nothing on screen.
const HANDLED_CHANGES = ['fontScale', 'locale', 'layoutDirection', 'mcc', 'mnc', 'navigation'];

function addHandledChanges(config) {
  const activity = AndroidConfig.Manifest.getMainActivityOrThrow(config.modResults).$;
  const changes = new Set([...activity['android:configChanges'].split('|'), ...HANDLED_CHANGES]);
  activity['android:configChanges'] = [...changes].join('|');
  return config;
}

module.exports = function withConfigChanges(config) {
  return withAndroidManifest(config, addHandledChanges);
};
