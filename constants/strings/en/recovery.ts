export const recovery = {
  title: {
    corrupt: 'Your data file is damaged',
    missing: 'Your data file is missing',
  },
  snapshot:
    'This device has a safety copy from {{date}} at {{time}}. A backup or the cloud can add what you changed after that.',
  noSnapshot:
    'This device has no safety copy, but a backup or the cloud can bring your items back.',
  choices: {
    snapshot: 'Restore the safety copy',
    backup: 'Restore with a backup',
    cloud: 'Restore with the cloud',
    empty: 'Continue without restoring',
    retry: 'Try opening again',
  },
  footnote: {
    corrupt:
      'Your photos and whatever can still be read are kept. The damaged file is set aside until you delete it in Settings.',
    missing: 'Your photos stay on this device.',
  },
  damagedFile: {
    title: 'Recovery',
    delete: 'Delete the damaged file',
    question: 'Delete the damaged file?',
    warning:
      "It may hold items that couldn't be recovered, and text that you have deleted since. The app no longer uses it.",
  },
  stillDamaged: "Your data file can't be read.",
  snapshotFailed: "Today's safety copy couldn't be saved",
  snapshotUnverified: "The copy didn't pass its check. The app will try again later.",
};
