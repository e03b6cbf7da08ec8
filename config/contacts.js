// The plugin declares write access too, and the app only reads.
module.exports = {
  android: { blockedPermissions: ['android.permission.WRITE_CONTACTS'] },
  plugins: ['expo-contacts'],
};
