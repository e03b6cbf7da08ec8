export const sync = {
  title: 'Cloud sync',
  states: {
    checking: 'Checking…',
    localOnly: 'Local only',
    waiting: 'Waiting to sync',
    waitingForWifi: 'Waiting for Wi-Fi',
    updateRequired: 'Update the app',
    photosMissing: 'Photos missing',
    syncing: 'Syncing…',
    upToDate: 'Up to date',
  },
  errors: {
    offline: 'No connection',
    unavailable: "{{provider}} isn't responding",
    signedOut: 'Not signed in to {{provider}}',
    quotaExceeded: '{{provider}} storage is full',
  },
  consentErrors: {
    denied: "Access to {{provider}} wasn't allowed. To sync, connect again and allow it.",
    noAccount: "Add a Google account in your device's settings, then connect again.",
    servicesOutdated: 'Update Google Play services, then connect again.',
    appNotRegistered:
      "Google doesn't recognise this copy of Countdown Memory, so it can't use {{provider}}.",
    unknown: "Google couldn't grant access ({{code}}). Try again later.",
  },
  enable: 'Sync this device',
  turnOn: 'Turn on sync',
  disabled: 'Sync is off',
  disabledHint: 'Nothing is sent or received. Anything already in {{provider}} stays there.',
  dateAndTime: '{{date}}, {{time}}',
  pulledChanges_one: '{{count, number}} change received',
  pulledChanges_other: '{{count, number}} changes received',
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
  waitingHint:
    'Your changes are saved on this device, and will sync by themselves while the app is open.',
  storageFullHint:
    "Your changes are saved on this device. They can't be uploaded until you free up space in {{provider}}.",
  failedHint:
    "Your changes are saved on this device, but sync isn't working. If trying again doesn't help, export a backup in Settings.",
  unsupportedHint:
    'Everything is saved on this device. Sync needs Google Play services; without them, move your data with a backup file.',
  waitingForWifiHint:
    'More than 20 MB of photos are waiting, to save your mobile data. Everything else still syncs.',
  transferNow: 'Sync photos now',
  missingPhotos_one: "{{count, number}} photo isn't here or in {{provider}}",
  missingPhotos_other: "{{count, number}} photos aren't here or in {{provider}}",
  missingPhotosHint:
    'Open Countdown Memory on the device that has the photos, let it finish uploading, then sync here again.',
  disconnection: {
    action: 'Disconnect {{provider}}',
    question: 'Disconnect {{provider}}?',
    explanation:
      "Anything that isn't on this device yet is downloaded first, even on mobile data. The app then loses access to {{provider}} on all your devices until you connect again.",
    confirm: 'Disconnect',
    progress: 'Disconnecting…',
    done: '{{provider}} is disconnected',
    failed: "Couldn't disconnect",
  },
  deletion: {
    action: 'Delete data from {{provider}}',
    question: 'Delete your data from {{provider}}?',
    explanation:
      "Anything that isn't on this device yet is downloaded first, even on mobile data. Your devices keep what they have, stop syncing, and ask before uploading again.",
    confirm: 'Delete cloud data',
    progress: 'Deleting cloud data…',
    done: 'Cloud data deleted',
    failed: "Couldn't delete the cloud data",
    unfinished: "Deleting didn't finish",
    unfinishedHint:
      'Everything is on this device, but some data may still be in {{provider}}. Delete it again to finish.',
    unreadable:
      "Some items in {{provider}} can't be read here and would be lost. Update Countdown Memory first, or delete its data in your {{provider}} settings.",
    changedElsewhere:
      'The data in {{provider}} was deleted or replaced from somewhere else, so nothing more was deleted.',
  },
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
      "Countdown Memory's data was deleted from {{provider}}. This device keeps what it has, and nothing is sent or received until you say so.",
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
