// Converts between stored records and their form in data.json. Nothing here validates.
import { isIsoDate } from '@/domain/calendar/iso-date';
import { isoInstant } from '@/domain/calendar/local-time';
import {
  containsOversizedString,
  isJsonObject,
  isNestedTooDeeply,
  type JsonObject,
} from '@/domain/json';
import { toLunar } from '@/domain/lunar/lunar-date';
import { checkInId, DEFAULT_TIMELINE_ID } from '@/domain/records/ids';
import { isItemKind, type RecordOf } from '@/domain/records/kinds';
import { getVersion2Defaults, upgradeRecord } from '@/domain/records/upgrade';

import { MAX_FIELD_SIZE, type BackupKind, type BackupRecords } from './format';
import { compactHistory, expandHistory } from './history-mapping';
import { getOptionalFieldDefaults, omitDefaults } from './optional-fields';

/** The `updatedBy` of an imported record that names no device. */
const UNKNOWN_DEVICE_ID = 'backup';
const INSTANT_FIELDS = ['updatedAt', 'createdAt', 'stateAt', 'trashedAt', 'targetAt', 'startedAt'];
// The pattern bounds the time, because `Date.parse` in Hermes accepts `T25:61`.
const ZONED_INSTANT =
  /^(\d{4}-\d\d-\d\d)[T ]((?:[01]\d|2[0-3]):[0-5]\d(?::[0-5]\d(?:\.\d+)?)?)(?:Z|([+-](?:[01]\d|2[0-3])):?([0-5]\d))$/;
const STORED_INSTANT_SUFFIX = /T[\d:]{8}\.\d{3}Z$/;

/** Converts an ISO instant with any offset or precision to UTC with milliseconds. */
export function normalizeInstant(value: unknown): unknown {
  if (typeof value !== 'string' || STORED_INSTANT_SUFFIX.test(value)) return value;
  const [, date, time, offsetHours = '+00', offsetMinutes = '00'] = ZONED_INSTANT.exec(value) ?? [];
  // Date.parse would roll 30 February over into March.
  if (!date || !isIsoDate(date)) return value;
  const timestamp = Date.parse(`${date}T${time}${offsetHours}:${offsetMinutes}`);
  return Number.isNaN(timestamp) ? value : isoInstant(timestamp);
}

function applyDefaults(record: JsonObject, defaults: JsonObject): void {
  for (const field in defaults) record[field] ??= defaults[field];
}

function normalizeItem(item: JsonObject): void {
  const { state, updatedAt } = item;
  if (state === 'trashed') applyDefaults(item, { trashedAt: updatedAt, trashedFrom: 'active' });
  else Object.assign(item, { trashedAt: null, trashedFrom: null, copyOf: null });
}

function normalizeDay(day: JsonObject): void {
  const { date, isLunar } = day;
  const lunarDate = isLunar && typeof date === 'string' && isIsoDate(date) ? toLunar(date) : null;
  if (lunarDate) applyDefaults(day, { lunarMonth: lunarDate.month, lunarDay: lunarDate.day });
}

function normalizeCheckIn(checkIn: JsonObject): void {
  const { goalId, day } = checkIn;
  if (typeof goalId === 'string' && typeof day === 'string') checkIn.id = checkInId(goalId, day);
}

function normalizeCardStyle(cardStyle: JsonObject): void {
  cardStyle.id = cardStyle.itemId;
  delete cardStyle.itemId;
  if (typeof cardStyle.layout === 'string') cardStyle.layout = cardStyle.layout.toLowerCase();
}

function normalizePhoto(photo: JsonObject): void {
  // Both locations in the file refer to another device's storage.
  photo.localUri = typeof photo.id === 'string' ? `${photo.id}.jpg` : '';
  photo.cloudAssetRef = null;
}

const NORMALIZERS: { [K in BackupKind]?: (record: JsonObject) => void } = {
  day: normalizeDay,
  photo: normalizePhoto,
  checkIn: normalizeCheckIn,
  cardStyle: normalizeCardStyle,
};

export interface FileContext {
  readonly version: number;
  /** For a record that has no time of its own. */
  readonly defaultUpdatedAt: string;
}

/** Fills in optional and derived fields. The result still has to pass its schema. */
export function normalizeRecord(
  kind: BackupKind,
  source: JsonObject,
  { version, defaultUpdatedAt }: FileContext,
) {
  const record = { ...source };
  for (const field of INSTANT_FIELDS) {
    if (field in record) record[field] = normalizeInstant(record[field]);
  }
  applyDefaults(record, {
    updatedAt: record.createdAt ?? defaultUpdatedAt,
    updatedBy: UNKNOWN_DEVICE_ID,
  });
  applyDefaults(record, getOptionalFieldDefaults(kind, record));
  if (isJsonObject(record.history)) record.history = expandHistory(record.history, record);
  if (isItemKind(kind)) normalizeItem(record);
  NORMALIZERS[kind]?.(record);
  return upgradeRecord(kind, version, record);
}

/** `normalizeRecord` recomputes these. */
const DERIVED_FIELDS: { [K in BackupKind]?: readonly string[] } = {
  photo: ['localUri', 'cloudAssetRef'],
  checkIn: ['id'],
  cardStyle: ['id'],
};

/** Version 1 stored unknown fields of any depth and size, which import refuses. */
function exceedsImportLimits(name: string, value: unknown): boolean {
  return (
    isNestedTooDeeply(value) ||
    containsOversizedString(name, MAX_FIELD_SIZE) ||
    containsOversizedString(value, MAX_FIELD_SIZE)
  );
}

/** The form of `record` in data.json, without the fields that `normalizeRecord` fills in. */
export function compactRecord(kind: BackupKind, record: RecordOf<BackupKind>): JsonObject {
  const fields: JsonObject = Object.fromEntries(
    Object.entries(record).filter(
      ([name, value]) => !DERIVED_FIELDS[kind]?.includes(name) && !exceedsImportLimits(name, value),
    ),
  );
  if (kind === 'cardStyle') fields.itemId = record.id;
  if (record.history) fields.history = compactHistory(record.history, record);
  return omitDefaults(fields, {
    history: null,
    updatedAt: fields.createdAt,
    ...getOptionalFieldDefaults(kind, record),
    ...getVersion2Defaults(kind, record),
  });
}

/** Every device already has the Default Timeline, so the file's only contributes its entries. */
export function mergeDefaultTimeline(records: BackupRecords): BackupRecords {
  const defaultIds = new Set(
    records.timeline.filter(({ isDefault }) => isDefault).map(({ id }) => id),
  );
  defaultIds.delete(DEFAULT_TIMELINE_ID);
  return {
    ...records,
    timeline: records.timeline.filter(
      ({ id, isDefault }) => !isDefault && id !== DEFAULT_TIMELINE_ID,
    ),
    entry: records.entry.map((entry) =>
      defaultIds.has(entry.timelineId) ? { ...entry, timelineId: DEFAULT_TIMELINE_ID } : entry,
    ),
  };
}
