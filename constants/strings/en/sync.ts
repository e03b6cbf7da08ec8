export const sync = {
  title: 'Cloud sync',
  states: {
    checking: 'Checking…',
    localOnly: 'Local only',
    waiting: 'Waiting to sync',
    syncing: 'Syncing…',
    upToDate: 'Up to date',
  },
  errors: {
    offline: 'No connection',
    unavailable: "{{provider}} isn't responding",
    signedOut: 'Not signed in to {{provider}}',
    quotaExceeded: '{{provider}} storage is full',
  },
  dateAndTime: '{{date}}, {{time}}',
  pendingChanges_one: '{{count, number}} change',
  pendingChanges_other: '{{count, number}} changes',
  pendingUploads_one: '{{count, number}} photo to upload',
  pendingUploads_other: '{{count, number}} photos to upload',
  pendingDownloads_one: '{{count, number}} photo to download',
  pendingDownloads_other: '{{count, number}} photos to download',
  lastSynced: 'Last synced',
  syncNow: 'Sync now',
  connect: 'Connect {{provider}}',
  connectHint: 'Everything is saved on this device. Connect to have it on your other devices too.',
  signInHint:
    "Everything is saved on this device. To sync it, sign in to {{provider}} in your device's settings.",
  waitingHint: 'Your changes are saved on this device, and will sync by themselves.',
  accountChanged: {
    reason: 'A different {{provider}} account is signed in',
    question: 'Sync with this account?',
    explanation:
      'This device last synced with a different {{provider}} account. Syncing uploads everything here, including the Archive, and combines it with what this account holds.',
  },
  cloudWiped: {
    reason: 'Your data was deleted from {{provider}}',
    question: 'Upload everything again?',
    explanation:
      "Countdown Memory's data was deleted from {{provider}}. Everything is still on this device, and nothing is uploaded until you say so.",
  },
  confirmUpload: 'Upload and sync',
  declineUpload: 'Keep local only',
  conflicts_one: 'An item was changed on two devices. The other version is in the Trash.',
  conflicts_other:
    '{{count, number}} items were changed on two devices. The other versions are in the Trash.',
  openTrash: 'Open Trash',
  skippedRecords: "Some items can't be read here",
  skippedRecordsHint: 'They are still in {{provider}}. Update Countdown Memory to see them.',
  about: {
    title: 'How it works',
    content: 'Everything you add syncs',
    contentHint: 'Days, moments, timelines, goals and photos. Settings stay on each device.',
    privacy: 'Only in your own account',
    privacyHint: 'Your data goes straight to {{provider}}. We have no server and never see it.',
    platforms: 'Between Apple and Android',
    platformsHint: "They don't sync with each other. Move your data with a backup file.",
  },
};
