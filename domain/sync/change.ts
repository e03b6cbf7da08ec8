import { object, string } from 'yup';

import { isJsonObject, isNestedTooDeeply, type JsonObject } from '@/domain/json';
import * as field from '@/domain/records/fields';
import { historySchema, sequenceSumsSchema } from '@/domain/records/history-schema';
import { DEFAULT_TIMELINE_ID, splitCheckInId } from '@/domain/records/ids';
import { KINDS, type Kind, type Photo, type RecordOf } from '@/domain/records/kinds';
import type { Tombstone } from '@/domain/records/stamps';
import { RECORD_VERSION, upgradeRecord, upgradeTombstone } from '@/domain/records/upgrade';
import { createValidator, isValidRecord } from '@/domain/records/validator';

export type Version =
  | { readonly record: RecordOf<Kind>; readonly tombstone?: undefined }
  | { readonly record?: undefined; readonly tombstone: Tombstone };

/** One version of one record, as stored in a batch. */
export type Change = Version & {
  readonly kind: Kind;
  /** The photo records that an item references. They are never synced separately. */
  readonly photos?: readonly Photo[];
};

/** What can be read from a change of any format, without validating it. */
export interface ChangeHeader {
  readonly kind: string;
  readonly id: string;
  readonly updatedAt: string;
  readonly format: number;
}

const tombstoneSchema = object({
  id: string().required().notOneOf([DEFAULT_TIMELINE_ID]),
  updatedAt: field.instant(),
  updatedBy: field.id(),
  history: historySchema,
  wasArchived: field.flag(),
  checkInsSeen: sequenceSumsSchema,
});

const matchesTombstoneSchema = createValidator(tombstoneSchema);

const toObject = (value: unknown): JsonObject => (isJsonObject(value) ? value : {});
const toText = (value: unknown): string => (typeof value === 'string' ? value : '');

/** The schemas ignore unknown fields, which a merge compares recursively. */
function hasDeepField(value: unknown): boolean {
  return Object.values(toObject(value)).some((child) => isNestedTooDeeply(child));
}

function isReadableTombstone(value: unknown): boolean {
  return !hasDeepField(value) && matchesTombstoneSchema(value);
}

function isReadableRecord(kind: Kind, value: unknown): boolean {
  return !hasDeepField(value) && isValidRecord(kind, value);
}

export function isValidVersion(kind: Kind, { record, tombstone }: Version): boolean {
  return record ? isReadableRecord(kind, record) : isReadableTombstone(tombstone);
}

export function readChangeHeader(value: unknown): ChangeHeader {
  const { kind, record, tombstone, format } = toObject(value);
  const { id, updatedAt } = toObject(record ?? tombstone);
  return {
    kind: toText(kind),
    id: toText(id),
    updatedAt: toText(updatedAt),
    format: typeof format === 'number' ? format : RECORD_VERSION,
  };
}

/** Upgrades and validates a change. Null when it is malformed or from a newer app version. */
export function parseChange(value: unknown): Change | null {
  const { format, ...header } = readChangeHeader(value);
  const kind = KINDS.find((known) => known === header.kind && known !== 'photo');
  if (!kind || format > RECORD_VERSION) return null;

  const { photos: sourcePhotos = [], ...source } = toObject(value);
  if (source.record === undefined) {
    const tombstone: unknown = upgradeTombstone(kind, format, toObject(source.tombstone));
    return isReadableTombstone(tombstone) ? ({ kind, tombstone } as Change) : null;
  }
  if (source.tombstone !== undefined || !Array.isArray(sourcePhotos)) return null;
  const record: unknown = upgradeRecord(kind, format, toObject(source.record));
  const photos: unknown[] = sourcePhotos.map((photo) =>
    upgradeRecord('photo', format, toObject(photo)),
  );
  const isValid =
    isReadableRecord(kind, record) && photos.every((photo) => isReadableRecord('photo', photo));
  return isValid ? ({ kind, record, photos } as Change) : null;
}

export function getRecordId({ record, tombstone }: Version): string {
  return record ? record.id : tombstone.id;
}

/** The id of the item that owns a child record, or null when `kind` is not a child kind. */
export function getParentId(kind: string, id: string): string | null {
  if (kind === 'checkIn') return splitCheckInId(id).goalId;
  return kind === 'cardStyle' ? id : null;
}
