module.exports = {
  // expo-screen-capture declares this permission for screenshot detection, which is unused.
  android: { blockedPermissions: ['android.permission.READ_MEDIA_IMAGES'] },
  plugins: ['expo-local-authentication'],
};
