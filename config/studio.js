module.exports = {
  android: { blockedPermissions: ['android.permission.READ_MEDIA_VISUAL_USER_SELECTED'] },
  plugins: [['expo-media-library', { granularPermissions: [] }]],
};
