// The text of iOS permission prompts. The app never asks to read the photo library or to use the
// camera, but App Store Connect rejects a binary that links those APIs without a purpose string.
const PURPOSE_STRINGS = {
  NSContactsUsageDescription: {
    en: 'Countdown Memory reads names, birthdays and anniversaries, so that you can choose which to add.',
    zh: 'Countdown Memory 会读取姓名、生日和纪念日，供你选择要添加哪些。',
  },
  NSFaceIDUsageDescription: {
    en: 'Countdown Memory uses Face ID to unlock your Archive.',
    zh: 'Countdown Memory 使用面容 ID 解锁你的归档。',
  },
  NSPhotoLibraryAddUsageDescription: {
    en: 'Countdown Memory saves the cards that you make to your photos.',
    zh: 'Countdown Memory 会把你制作的卡片保存到相册。',
  },
  NSPhotoLibraryUsageDescription: {
    en: 'Countdown Memory uses only the photos that you pick for a memory or a cover.',
    zh: 'Countdown Memory 只使用你为回忆或封面选择的照片。',
  },
  NSCameraUsageDescription: {
    en: 'Countdown Memory does not use the camera. Its photo picker includes camera support.',
    zh: 'Countdown Memory 不使用相机，只是照片选择器自带相机功能。',
  },
};

function getPurposeStrings(language) {
  return Object.fromEntries(
    Object.entries(PURPOSE_STRINGS).map(([key, translations]) => [key, translations[language]]),
  );
}

module.exports = {
  ios: { infoPlist: getPurposeStrings('en') },
  locales: { en: { ios: getPurposeStrings('en') }, 'zh-Hans': { ios: getPurposeStrings('zh') } },
};
