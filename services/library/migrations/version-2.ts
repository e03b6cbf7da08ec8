// A row with a non-null `extra` goes through `upgradeRecord` afterwards, which fills the new columns.

const DATE_COLUMNS = { days: 'date', moments: 'targetAt', entries: 'date', goals: 'startDate' };

const migrateItems = ([table, dateColumn]: [string, string]) => `
UPDATE ${table} SET extra = json_set(coalesce(extra, '{}'),
  '$.contentSeen', json(contentSeen), '$.detailsStamp', detailsStamp);
ALTER TABLE ${table} DROP COLUMN stateBy;
ALTER TABLE ${table} DROP COLUMN contentSeen;
ALTER TABLE ${table} DROP COLUMN detailsStamp;
ALTER TABLE ${table} ADD COLUMN history TEXT;
ALTER TABLE ${table} ADD COLUMN copyOf TEXT;
CREATE INDEX ${table}_by_original ON ${table} (copyOf) WHERE copyOf IS NOT NULL;
CREATE INDEX ${table}_by_move ON ${table}
  (state, coalesce(trashedAt, stateAt), ${dateColumn}, id, trashedFrom)
  WHERE state = 'archived' OR state = 'trashed';
CREATE INDEX ${table}_version_1_copies ON ${table} (state, copyOf)
  WHERE state = 'trashed' AND stateAt != trashedAt AND instr(history, 'v1:state');`;

const migrateEditableRecords = (table: string) => `
UPDATE ${table} SET extra = coalesce(extra, '{}');
ALTER TABLE ${table} ADD COLUMN history TEXT;`;

export const VERSION_2 = `
${Object.entries(DATE_COLUMNS).map(migrateItems).join('')}
${['categories', 'timelines', 'card_styles'].map(migrateEditableRecords).join('')}

ALTER TABLE photos ADD COLUMN history TEXT;
ALTER TABLE lock_requests ADD COLUMN history TEXT;

ALTER TABLE days ADD COLUMN occasion TEXT;
ALTER TABLE days ADD COLUMN repeatInterval INTEGER;
ALTER TABLE days ADD COLUMN repeatOn TEXT;
ALTER TABLE days ADD COLUMN repeatUntil TEXT;
ALTER TABLE days ADD COLUMN weekendShift TEXT;
ALTER TABLE days ADD COLUMN reminderMonths TEXT;
ALTER TABLE days ADD COLUMN previousStarts TEXT;

ALTER TABLE moments ADD COLUMN timeZone TEXT;
ALTER TABLE moments ADD COLUMN alertMinutes TEXT;
ALTER TABLE moments ADD COLUMN ignoresDnd INTEGER;
ALTER TABLE moments ADD COLUMN timerSeconds INTEGER;

ALTER TABLE entries ADD COLUMN dayId TEXT;
CREATE INDEX entries_by_day ON entries (dayId, state, date) WHERE dayId IS NOT NULL;

ALTER TABLE goals ADD COLUMN schedules TEXT;
ALTER TABLE goals ADD COLUMN color TEXT;
ALTER TABLE goals ADD COLUMN unit TEXT;

ALTER TABLE card_styles ADD COLUMN format TEXT;
ALTER TABLE card_styles ADD COLUMN message TEXT;

ALTER TABLE check_ins ADD COLUMN history TEXT;
ALTER TABLE check_ins ADD COLUMN amount REAL;
ALTER TABLE check_ins ADD COLUMN isSkipped INTEGER NOT NULL DEFAULT 0;
ALTER TABLE check_ins ADD COLUMN note TEXT;
ALTER TABLE check_ins ADD COLUMN searchText TEXT;
-- Covers the read of a Goal's history. The derived id keeps (goalId, day) unique.
DROP INDEX check_ins_by_goal;
CREATE INDEX check_ins_by_goal ON check_ins (goalId, day, amount, isSkipped);
CREATE INDEX check_ins_with_note ON check_ins (goalId, day) WHERE note IS NOT NULL;

-- "details" holds, as JSON, the fields of a tombstone that have no column.
DROP TRIGGER require_full_pull;
ALTER TABLE tombstones RENAME COLUMN itemHistory TO details;
UPDATE tombstones SET details = json_object('itemHistory', json(details));

-- An erased item's child records are dropped locally, so its return requires pulling them again.
CREATE TRIGGER require_full_pull AFTER DELETE ON tombstones
  WHEN old.kind IN ('day', 'moment', 'entry', 'goal')
  BEGIN REPLACE INTO meta (key, value) VALUES ('sync.fullPullRequired', '1'); END;

CREATE INDEX tombstones_by_sync_time ON tombstones (syncedAt);

-- For each batch in "cloud_blobs", the records whose content it holds, and the items whose child
-- records it holds.
CREATE TABLE batch_records (
  ref TEXT NOT NULL, kind TEXT NOT NULL, id TEXT NOT NULL,
  PRIMARY KEY (ref, kind, id)) WITHOUT ROWID;
CREATE TABLE batch_parents (
  ref TEXT NOT NULL, id TEXT NOT NULL, PRIMARY KEY (ref, id)) WITHOUT ROWID;
DELETE FROM meta WHERE key IN ('sync.purgeRequired', 'sync.lastPurgedAt');

-- Changes in the cloud that this version could not read.
CREATE TABLE unreadable_changes (
  kind TEXT NOT NULL, id TEXT NOT NULL, updatedAt TEXT NOT NULL, format INTEGER NOT NULL,
  PRIMARY KEY (kind, id, updatedAt, format)) WITHOUT ROWID;

-- See domain/retention-clock.ts. "tombstones.syncedAt" and "cloud_blobs.unreferencedAt" are values
-- of the clock named 'cloud', and "trash_periods.startedAtMs" of the one named 'trash'.
CREATE TABLE retention_clocks (
  name TEXT PRIMARY KEY NOT NULL, elapsedMs INTEGER NOT NULL,
  lastReading INTEGER NOT NULL, highestReading INTEGER NOT NULL) WITHOUT ROWID;

-- The items that one write trashed have the same "movedAt", and share a period.
CREATE TABLE trash_periods (
  movedAt TEXT PRIMARY KEY NOT NULL, startedAtMs INTEGER NOT NULL,
  isBackdated INTEGER NOT NULL, isExpired INTEGER NOT NULL) WITHOUT ROWID;

-- The category into which each duplicate was merged, for Days that arrive afterwards.
CREATE TABLE category_redirects (
  id TEXT PRIMARY KEY NOT NULL, targetId TEXT NOT NULL) WITHOUT ROWID;

-- Conflict copies that the owner has not been told about.
CREATE TABLE conflict_notices (
  kind TEXT NOT NULL, id TEXT NOT NULL, PRIMARY KEY (kind, id)) WITHOUT ROWID;
DELETE FROM meta WHERE key = 'sync.conflictCount';
`;
