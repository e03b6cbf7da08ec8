import { DEFAULT_TIMELINE_ID } from '@/domain/records/ids';

// `extra` keeps, as JSON, the fields that a newer version wrote and this one has no column for.
const STAMPED = `
  id TEXT PRIMARY KEY NOT NULL, updatedAt TEXT NOT NULL, updatedBy TEXT NOT NULL, extra TEXT`;

const ITEM = `${STAMPED},
  state TEXT NOT NULL, trashedAt TEXT, trashedFrom TEXT,
  stateAt TEXT NOT NULL, stateBy TEXT NOT NULL, contentSeen TEXT NOT NULL, detailsStamp TEXT`;

// No foreign keys: sync can bring a record before its parent.
export const VERSION_1 = `
CREATE TABLE categories (${STAMPED},
  name TEXT NOT NULL, color TEXT NOT NULL, sortIndex INTEGER NOT NULL);

CREATE TABLE days (${ITEM},
  title TEXT NOT NULL, date TEXT NOT NULL, yearKnown INTEGER NOT NULL,
  isLunar INTEGER NOT NULL, lunarMonth INTEGER, lunarDay INTEGER, lunarLeap INTEGER NOT NULL,
  repeat TEXT NOT NULL, categoryId TEXT, coverImageId TEXT,
  reminderOffsets TEXT NOT NULL, remindMilestones INTEGER NOT NULL,
  pinned INTEGER NOT NULL, sortIndex INTEGER NOT NULL, note TEXT, searchText TEXT NOT NULL);
CREATE INDEX days_in_order ON days (state, pinned DESC, sortIndex, id);

CREATE TABLE moments (${ITEM},
  title TEXT NOT NULL, targetAt TEXT NOT NULL, startedAt TEXT NOT NULL, sound TEXT NOT NULL,
  note TEXT, searchText TEXT NOT NULL);
CREATE INDEX moments_by_target ON moments (state, targetAt);

CREATE TABLE timelines (${STAMPED},
  name TEXT NOT NULL, icon TEXT NOT NULL, isDefault INTEGER NOT NULL, sortIndex INTEGER NOT NULL);
INSERT INTO timelines (id, updatedAt, updatedBy, name, icon, isDefault, sortIndex) VALUES
  ('${DEFAULT_TIMELINE_ID}', '1970-01-01T00:00:00.000Z', 'app',
   'Default Timeline', 'book-open-page-variant-outline', 1, 0);

CREATE TABLE entries (${ITEM},
  timelineId TEXT NOT NULL, date TEXT NOT NULL, photoIds TEXT NOT NULL,
  text TEXT NOT NULL, searchText TEXT NOT NULL);
CREATE INDEX entries_by_timeline ON entries (state, timelineId, date, id);
CREATE INDEX entries_by_date ON entries (state, date, id, timelineId);
CREATE INDEX entries_by_month_and_day ON entries (state, substr(date, 6), date);
CREATE INDEX entries_with_photos ON entries (photoIds, id) WHERE photoIds != '[]';

CREATE TABLE photos (${STAMPED},
  localUri TEXT NOT NULL, cloudAssetRef TEXT, width INTEGER NOT NULL, height INTEGER NOT NULL);

CREATE TABLE goals (${ITEM},
  title TEXT NOT NULL, icon TEXT NOT NULL, reminderTime TEXT, startDate TEXT NOT NULL,
  sortIndex INTEGER NOT NULL, searchText TEXT NOT NULL);

CREATE TABLE check_ins (${STAMPED},
  goalId TEXT NOT NULL, day TEXT NOT NULL, createdAt TEXT NOT NULL);
CREATE UNIQUE INDEX check_ins_by_goal ON check_ins (goalId, day);

CREATE TABLE card_styles (${STAMPED},
  layout TEXT NOT NULL, textColor TEXT NOT NULL, backdrop TEXT);

CREATE TABLE lock_requests (${STAMPED});

CREATE TABLE tombstones (
  kind TEXT NOT NULL, id TEXT NOT NULL, updatedAt TEXT NOT NULL, updatedBy TEXT NOT NULL,
  itemHistory TEXT, syncedAt INTEGER, PRIMARY KEY (kind, id)) WITHOUT ROWID;

-- An erased item's child records are dropped locally, so its return requires pulling them again.
CREATE TRIGGER require_full_pull AFTER DELETE ON tombstones WHEN old.itemHistory IS NOT NULL
  BEGIN REPLACE INTO meta (key, value) VALUES ('sync.fullPullRequired', '1'); END;

CREATE TABLE outbox (
  version INTEGER PRIMARY KEY AUTOINCREMENT, kind TEXT NOT NULL, id TEXT NOT NULL,
  UNIQUE (kind, id));

CREATE TABLE cloud_blobs (
  ref TEXT PRIMARY KEY NOT NULL, type TEXT NOT NULL, id TEXT NOT NULL, size INTEGER NOT NULL,
  unreferencedAt INTEGER) WITHOUT ROWID;
CREATE INDEX cloud_blobs_by_id ON cloud_blobs (type, id);

CREATE TABLE superseded_tombstones (
  id TEXT NOT NULL, stamp TEXT NOT NULL, isHandled INTEGER NOT NULL DEFAULT 0,
  PRIMARY KEY (id, stamp)) WITHOUT ROWID;

CREATE VIEW photo_references (kind, itemId, photoId) AS
  SELECT 'day', id, coverImageId FROM days WHERE coverImageId IS NOT NULL
  UNION ALL
  SELECT 'entry', entries.id, value FROM entries, json_each(photoIds) WHERE photoIds != '[]';

CREATE TABLE drafts (key TEXT PRIMARY KEY NOT NULL, photoIds TEXT NOT NULL, form TEXT NOT NULL);

CREATE TABLE meta (key TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL);
`;
