import { object, string, type Schema } from 'yup';

import * as field from '@/domain/records/fields';
import { DEFAULT_TIMELINE_ID, splitCheckInId } from '@/domain/records/ids';
import { isItemKind, KINDS, type Kind, type Photo, type RecordOf } from '@/domain/records/kinds';
import { SCHEMAS } from '@/domain/records/schemas';
import type { Tombstone } from '@/domain/records/stamps';

export type Version =
  | { readonly record: RecordOf<Kind>; readonly tombstone?: undefined }
  | { readonly record?: undefined; readonly tombstone: Tombstone };

/** One version of one record, as stored in a batch. */
export type Change = Version & {
  readonly kind: Kind;
  /** The photo records that an item references. They are never synced separately. */
  readonly photos?: readonly Photo[];
};

const tombstoneSchema = object({
  id: string().required().notOneOf([DEFAULT_TIMELINE_ID]),
  updatedAt: field.instant(),
  updatedBy: field.id(),
});

const itemTombstoneSchema = tombstoneSchema.shape({
  itemHistory: object({
    contentSeen: field.stampsByDevice(),
    wasArchived: field.flag(),
  }).required(),
});

function matchesSchema(schema: Schema, value: unknown): boolean {
  try {
    return value !== undefined && schema.isValidSync(value, { strict: true });
  } catch {
    // A cross-field rule can throw when the other field is malformed.
    return false;
  }
}

/** False for a malformed change, and for a kind or value that only a newer app version knows. */
export function isValidChange(value: unknown): value is Change {
  const { kind, record, tombstone, photos = [] } = (value ?? {}) as Partial<Change>;
  if (!kind || !KINDS.includes(kind) || kind === 'photo' || !Array.isArray(photos)) return false;
  if (!photos.every((photo) => matchesSchema(SCHEMAS.photo, photo))) return false;
  if (tombstone === undefined) return matchesSchema(SCHEMAS[kind], record);
  const schema = isItemKind(kind) ? itemTombstoneSchema : tombstoneSchema;
  return record === undefined && matchesSchema(schema, tombstone);
}

export function getRecordId({ record, tombstone }: Version): string {
  return record ? record.id : tombstone.id;
}

/** The id of the item that owns a child record, or null when `kind` is not a child kind. */
export function getParentId(kind: string, id: string): string | null {
  if (kind === 'checkIn') return splitCheckInId(id).goalId;
  return kind === 'cardStyle' ? id : null;
}
