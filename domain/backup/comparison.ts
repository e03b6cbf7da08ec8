import { isSameJson } from '@/domain/canonical-json';
import type { JsonObject } from '@/domain/json';

/** These record when and where data was written, and are not part of the data. */
const METADATA_FIELDS = new Set([
  'updatedAt',
  'updatedBy',
  'stateAt',
  'history',
  'createdAt',
  'trashedAt',
  'cloudAssetRef',
]);

export function hasSameData(stored: Readonly<JsonObject>, imported: Readonly<JsonObject>): boolean {
  return Object.keys(imported).every(
    (field) => METADATA_FIELDS.has(field) || isSameJson(stored[field], imported[field]),
  );
}
