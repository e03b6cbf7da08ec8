module.exports = {
  android: { blockedPermissions: ['android.permission.READ_MEDIA_VISUAL_USER_SELECTED'] },
  plugins: [
    [
      'expo-media-library',
      {
        photosPermission: false,
        savePhotosPermission: 'Countdown Memory saves the cards that you make to your photos.',
        granularPermissions: [],
      },
    ],
  ],
};
