import { ValidationError } from 'yup';

import { omitDerivedHistory } from '@/domain/backup/derived-history';
import {
  BACKUP_KINDS,
  COLLECTION_NAMES,
  countRecords,
  FORMAT_NAME,
  type BackupData,
  type BackupKind,
  type BackupRecords,
} from '@/domain/backup/format';
import {
  mergeDefaultTimeline,
  normalizeInstant,
  normalizeRecord,
  type FileContext,
} from '@/domain/backup/record-mapping';
import { isoInstant } from '@/domain/calendar/local-time';
import { isJsonObject, isNestedTooDeeply, type JsonObject } from '@/domain/json';
import * as field from '@/domain/records/fields';
import { SCHEMAS } from '@/domain/records/schemas';
import { RECORD_VERSION } from '@/domain/records/upgrade';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';
import { pickValidSettings } from '@/domain/settings-schema';
import type { Task } from '@/services/task';

import { InvalidBackupError } from './errors';
import { parseJson } from './parse-json';

const RECORDS_PER_PROGRESS_REPORT = 50;

/** A data.json of a supported version, whose other fields have not been validated. */
export type BackupJson = JsonObject & { version: number };

function createFieldError(name: string): InvalidBackupError {
  return new InvalidBackupError('field', { field: name });
}

function assertSupportedFormat(json: unknown): asserts json is BackupJson {
  if (!isJsonObject(json) || json.format !== FORMAT_NAME) throw new InvalidBackupError('notBackup');
  if (typeof json.version === 'number' && json.version > RECORD_VERSION) {
    throw new InvalidBackupError('newerVersion');
  }
  if (!field.whole(1).isValidSync(json.version, { strict: true }))
    throw createFieldError('version');
}

function parseExportedAt(json: JsonObject): string | null {
  const exportedAt = normalizeInstant(json.exportedAt ?? null);
  if (field.instant().nullable().isValidSync(exportedAt, { strict: true })) return exportedAt;
  throw createFieldError('exportedAt');
}

function parseMissingPhotoIds(json: JsonObject): Set<string> {
  const ids = json.missingPhotos ?? [];
  if (Array.isArray(ids) && ids.every((id) => typeof id === 'string')) return new Set(ids);
  throw createFieldError('missingPhotos');
}

/** A value of the wrong type is an error; an option that this version lacks is skipped. */
function parseSettings(json: JsonObject): Partial<Settings> {
  const settings = json.settings ?? {};
  if (!isJsonObject(settings)) throw createFieldError('settings');
  for (const [name, defaultValue] of Object.entries(DEFAULT_SETTINGS)) {
    const value = settings[name] ?? null;
    const expectedType = defaultValue === null ? 'string' : typeof defaultValue;
    if (value !== null && typeof value !== expectedType) throw createFieldError(`settings.${name}`);
  }
  return pickValidSettings(settings);
}

function getCollections(json: JsonObject): Record<BackupKind, unknown[]> {
  const entries = BACKUP_KINDS.map((kind) => {
    const collection = json[COLLECTION_NAMES[kind]];
    if (!Array.isArray(collection)) throw createFieldError(COLLECTION_NAMES[kind]);
    return [kind, collection];
  });
  return Object.fromEntries(entries);
}

function parseRecord(kind: BackupKind, source: unknown, index: number, context: FileContext) {
  const createRecordError = (name: string) =>
    new InvalidBackupError('record', {
      collection: COLLECTION_NAMES[kind],
      position: index + 1,
      field: name,
    });
  const fields = isJsonObject(source) ? source : {};
  const deepField = Object.keys(fields).find((name) => isNestedTooDeeply(fields[name]));
  if (deepField !== undefined) throw createRecordError(deepField);

  const record = normalizeRecord(kind, fields, context);
  try {
    // Collecting all errors orders them by field, so a cause precedes the fields derived from it.
    return SCHEMAS[kind].validateSync(record, { strict: true, abortEarly: false });
  } catch (error) {
    throw createRecordError((ValidationError.isError(error) && error.inner[0]?.path) || 'id');
  }
}

async function parseRecords(json: JsonObject, context: FileContext, task: Task) {
  const collections = getCollections(json);
  const totalCount = countRecords(collections);
  let parsedCount = 0;
  for (const kind of BACKUP_KINDS) {
    const collection = collections[kind];
    const seenIds = new Set<string>();
    for (const [index, source] of collection.entries()) {
      const record = parseRecord(kind, source, index, context);
      if (seenIds.has(record.id)) {
        throw new InvalidBackupError('duplicate', {
          collection: COLLECTION_NAMES[kind],
          position: index + 1,
        });
      }
      seenIds.add(record.id);
      // Replaced in place, so that a large backup is never in memory twice.
      collection[index] = omitDerivedHistory(kind, context.version, record);
      if (++parsedCount % RECORDS_PER_PROGRESS_REPORT === 0) {
        await task.reportProgress(parsedCount / totalCount);
      }
    }
  }
  return mergeDefaultTimeline(collections as BackupRecords);
}

export async function parseBackupJson(bytes: Uint8Array, task: Task): Promise<BackupJson> {
  const json = await parseJson(bytes, task);
  assertSupportedFormat(json);
  return json;
}

/** Validates and consumes `json`. Throws InvalidBackupError at the first fault. */
export async function validateBackupData(json: BackupJson, task: Task): Promise<BackupData> {
  const exportedAt = parseExportedAt(json);
  const context = { version: json.version, defaultUpdatedAt: exportedAt ?? isoInstant(0) };
  return {
    version: json.version,
    exportedAt,
    settings: parseSettings(json),
    missingPhotoIds: parseMissingPhotoIds(json),
    records: await parseRecords(json, context, task),
  };
}
