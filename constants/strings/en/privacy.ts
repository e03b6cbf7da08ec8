// After a change here or in the translation, run `npm run make:privacy`.
export const privacy = {
  title: 'Privacy policy',
  updated: 'Last updated 9 January 2027',
  viewOnline: 'View online',
  sections: {
    collection: {
      title: 'We collect nothing',
      body: 'Countdown Memory has no server, accounts, adverts, analytics or trackers. We cannot see what you put in it, and have nothing to share or sell.\nPurchases are handled by the App Store or Google Play, under their own privacy policies. The app asks the store whether you own the pack, and never sees your payment details.',
    },
    device: {
      title: 'On your device',
      body: 'Your Days, Moments, memories, Goals, drafts and settings are stored on your device. The app copies only the photos that you pick, without their location. It reads the names and dates in your contacts only when you ask it to import them, and keeps only those that you choose. Reminders are scheduled on the device, and they and any widgets or Live Activities can be seen by whoever sees your screen. Widgets use small copies of your Days’ covers, which are removed when you archive or delete the Day.\nApp Lock and Archive Lock use your face, fingerprint or passcode through the system, which tells the app only whether it matched. They hide your items inside the app, but do not encrypt them. With App Lock on, reminders, widgets and Live Activities still show titles, and widgets still show covers and accept check-ins.',
    },
    cloud: {
      title: 'In your own cloud',
      body: 'With sync on, your items and photos, including the Archive and the Trash, are copied to your own iCloud or Google Drive, with the time of each change and a random id for the device. On iPhone and iPad, sync starts when you are signed in to iCloud. On Android, it starts when you connect Google Drive.\nThe app can reach only its own private storage there, and uses it only to sync. It keeps an id of your account on the device, to notice when the account changes. Apple or Google protects the copy under its own privacy policy; the app adds no encryption of its own.',
    },
    systemBackup: {
      title: "Your device's backup",
      body: "Android's system backup can copy the app's text and settings, including the Archive, to your Google account, even with sync off. It leaves out your photos, though a direct transfer to a new phone can include them. A backup of an iPhone or iPad includes the photos too.\nYou can turn these backups off, or delete them, in your device's settings.",
    },
    exports: {
      title: 'What you export',
      body: 'Backup files, year books, readable exports, calendar files and cards go only where you send them, and stay there until you delete them. A backup file holds everything, the Archive too. It is encrypted only if you give it a password, which is never stored or sent, so nobody can recover it.\nYear books and readable exports are made on your device and are not encrypted. They leave out the Archive and the Trash.',
    },
    retention: {
      title: 'How long data is kept',
      body: "Your items are kept until you delete them. A deleted item is in the Trash for 30 days. In case the device's date is wrong, it then stays hidden until later launches confirm the date: one to three more weeks if you start the app weekly, and longer if you start it less often. Delete Forever and Empty erase it at once.\nAn erased item's text and check-ins leave your cloud within 30 days, and its photos in about six weeks, provided that the app syncs at least once a week. A record that it was deleted remains, without its text or photos.\nThe app keeps one safety copy of your data on the device and replaces it once a day while in use, so erased text stays in it until then. A safety copy that cannot be replaced is deleted when you use the app after 30 days. A damaged data file that was set aside stays until you delete it in Settings. Photos whose items were lost with such a file stay on the device, so that a backup can bring the items back.",
    },
    deletion: {
      title: 'Deleting your data',
      body: "To delete the cloud copy, open Cloud sync in Settings and choose to delete the data from iCloud or Google Drive. You can also do this in the storage settings of iCloud or Google Drive, without the app.\nTo delete everything on a device, uninstall the app. That does not delete the cloud copy, your other devices' data, your device's backups or the files that you exported.",
    },
    consent: {
      title: 'Withdrawing consent',
      body: "You can turn sync off at any time in Cloud sync, and the app keeps working. What is already in the cloud stays there until you delete it.\nTo withdraw the app's access as well, choose Disconnect Google Drive there, or turn iCloud off for the app in your device's settings. Permission for notifications, contacts, saving to your photos and Face ID can be withdrawn in your device's settings too.",
    },
    contact: {
      title: 'Changes and questions',
      body: "This policy is updated with the app. To ask about it, use the developer's contact details on the app's page in the App Store or Google Play.",
    },
  },
};
