export const settings = {
  groups: {
    cloud: 'Cloud',
    reminders: 'Reminders',
    look: 'Look',
    data: 'Your data',
    general: 'General',
    purchases: 'Purchases',
    about: 'About',
  },
  more: 'More',
  off: 'Off',
  appearance: { title: 'Appearance', light: 'Light', dark: 'Dark', system: 'Follow System' },
  accent: 'Accent colour',
  batterySaver: { title: 'Battery Saver', hint: 'Turns off animations' },
  minimalDisplay: {
    title: 'Minimal Display',
    hint: 'Show only the main settings',
    enabled: 'The other settings are now under More',
  },
  language: { title: 'Language', system: 'Follow System', en: 'English', zh: '简体中文' },
  textSize: {
    title: 'Text size',
    steps: { small: 'Small', standard: 'Standard', large: 'Large', largest: 'Largest' },
    hint: 'This adds to the text size that is set on your device.',
  },
  preview: { caption: 'Preview', title: 'A week by the sea', note: 'Pack the good camera.' },
  sounds: {
    title: 'Sounds',
    effects: 'Sound effects',
    haptics: 'Haptics',
    pack: 'Sound pack',
    packs: { paper: 'Paper', glass: 'Glass' },
    packHints: { paper: 'Soft, dry taps', glass: 'Bright, ringing notes' },
    listen: 'Listen to {{pack}}',
    cues: {
      tap: 'Tap',
      save: 'Save',
      check: 'Check in',
      undo: 'Undo',
      remove: 'Delete',
      error: 'Error',
    },
    hint: 'While your device is on silent, only previews play. Sounds never stop your music.',
    failed: "The sound couldn't be played.",
  },
  about: {
    title: 'About',
    link: 'About Countdown Memory',
    version: 'Version',
    versionNumber: 'Version {{version}}',
    whatsNew: "What's new",
    changes: {
      update:
        'Update every device that syncs. Version 1.0 sees no changes from an updated device, and cannot import its backups.',
      today:
        'Today shows what is due on one page, and a Day gathers its memories through the years.',
      days: 'Days have occasions, custom repeats, holidays, reminders months ahead and a year view.',
      goals: 'Goals have rest days, times a week or month, amounts, skips, pauses and notes.',
      moments:
        'Moments have quick timers, early alerts and time zones, and can ring in the Do Not Disturb hours set in the app.',
      timeline:
        'Make memories from your photos, and keep them as a year book or as readable files.',
      lock: 'Lock the whole app, and protect a backup with a password.',
      widgets:
        'Widgets show cover photos. On iPhone, they check in too, and a Moment counts down on the Lock Screen.',
      studio:
        'Cards take your own line and come in a story size. Send a Day or Moment as a calendar event.',
      import: 'Import birthdays from Contacts. Importing a file again adds only what is missing.',
      safety:
        'A damaged data file can be recovered, and a wrong clock no longer empties the Trash.',
      speed: 'The app opens and saves faster, even with ten years of memories.',
      sync: 'Sync keeps both changes when two devices edit different fields, and you can turn it off or delete its data.',
    },
    privacy: 'Privacy',
    privacyStatement: {
      device:
        'What you write and the photos you add are kept on your device. We have no server and cannot see them.',
      cloud: 'When sync is on, a copy is kept in your own iCloud or Google Drive.',
      tracking:
        'There are no accounts, adverts or trackers. Purchases are handled by your app store.',
      backup:
        'A backup file holds everything, the Archive too, and is encrypted only if you give it a password.',
    },
    licenceName: 'Used under this licence: {{licence}}',
    licences: 'Open-source licences',
    licencesIntro:
      'Countdown Memory is built with these open-source projects. Tap one to read its licence.',
  },
};
