/** The keys of the `meta` table that sync owns. A flag is set when its key exists. */
export const META_KEYS = {
  /** The account that this library syncs with. */
  accountId: 'sync.accountId',
  /** The account to which the user chose not to upload. */
  declinedAccountId: 'sync.declinedAccountId',
  /** The last known `LinkState`, shown while the account cannot be checked. */
  link: 'sync.link',
  /** A deletion of the cloud data has started and not finished. */
  deletionPending: 'sync.deletionPending',
  markerRef: 'sync.markerRef',
  cursor: 'sync.cursor',
  /** The device id and schema version for which the cursor is valid. */
  cursorScope: 'sync.cursorScope',
  /** Set by the `require_full_pull` trigger. */
  fullPullRequired: 'sync.fullPullRequired',
  /** Read by the Archive lock. */
  firstPullPending: 'sync.firstPullPending',
  /** The id of the device that completed a first pull into this database. */
  firstPullCompleted: 'sync.firstPullCompleted',
  hasSkippedRecords: 'sync.hasSkippedRecords',
  lastSyncedAt: 'sync.lastSyncedAt',
  lastCompactedAt: 'sync.lastCompactedAt',
} as const;
