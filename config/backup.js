const UTI = 'app.countdownmemory.backup';
const MIME_TYPE = 'application/x-daymark';
const TYPE_NAME = 'Countdown Memory Backup';

module.exports = {
  ios: {
    infoPlist: {
      UTExportedTypeDeclarations: [
        {
          UTTypeIdentifier: UTI,
          UTTypeDescription: TYPE_NAME,
          // Not public.zip-archive, which the Files app would extract on a tap.
          UTTypeConformsTo: ['public.data', 'public.content'],
          UTTypeTagSpecification: {
            'public.filename-extension': ['daymark'],
            'public.mime-type': [MIME_TYPE],
          },
        },
      ],
      CFBundleDocumentTypes: [
        {
          CFBundleTypeName: TYPE_NAME,
          CFBundleTypeRole: 'Viewer',
          LSHandlerRank: 'Owner',
          LSItemContentTypes: [UTI],
        },
      ],
      // iOS then passes a copy in the app's Inbox, never the user's own file.
      LSSupportsOpeningDocumentsInPlace: false,
      // The default is true, so a system restore would bring the database without the settings.
      RCTAsyncStorageExcludeFromBackup: false,
    },
  },
  android: {
    intentFilters: [
      {
        action: 'VIEW',
        category: ['DEFAULT'],
        // A content URI need not contain the file name, and providers report an extension that
        // they do not know as application/octet-stream.
        data: [MIME_TYPE, 'application/octet-stream'].map((mimeType) => ({
          scheme: 'content',
          mimeType,
        })),
      },
    ],
  },
  plugins: ['./config/plugins/with-auto-backup-rules'],
};
