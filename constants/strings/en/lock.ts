export const lock = {
  title: 'Archive Lock',
  hint: 'Face, fingerprint or passcode',
  prompt: 'Unlock your Archive',
  unlock: 'Unlock Archive',
  archiveLocked: 'The Archive is locked',
  itemLocked: 'This item is locked',
  lockedMessage: 'Use your face, fingerprint or passcode to see it.',
  editsKept: 'Unlock to carry on editing. Your changes are still here.',
  passcodeRequired:
    "Archive Lock uses this device's passcode. Set one in the device's settings, then try again.",
  passcodeMissing:
    "This device has no passcode, so the Archive opens without asking. Set one in the device's settings to lock it again.",
  authenticationFailed: "This device couldn't confirm that it's you. Wait a moment and try again.",
  editRefused: 'The Archive is locked. Unlock it and try again.',
  refreshFailed: "Archive Lock couldn't be brought up to date.",
  app: {
    title: 'App Lock',
    hint: 'Face, fingerprint or passcode to open the app. Reminders and widgets still show titles and covers.',
    delay: 'Lock after leaving the app',
    immediately: 'Immediately',
    afterMinutes_one: '{{count, number}} minute',
    afterMinutes_other: '{{count, number}} minutes',
    prompt: 'Unlock Countdown Memory',
    changePrompt: 'Change App Lock',
    locked: 'Countdown Memory is locked',
    lockedMessage: 'Use your face, fingerprint or passcode.',
    unlock: 'Unlock',
    passcodeRequired:
      "App Lock uses this device's passcode. Set one in the device's settings, then try again.",
    passcodeMissing:
      "This device has no passcode, so the app opens without asking. Set one in the device's settings to lock it again.",
    protectionFailed: "App Lock couldn't hide the app in the app switcher.",
  },
};
