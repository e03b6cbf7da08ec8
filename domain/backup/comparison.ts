import { toCanonicalJson } from '@/domain/canonical-json';

import type { JsonObject } from './record-mapping';

/** These record when and where data was written, and are not part of the data. */
const METADATA_FIELDS = new Set([
  'updatedAt',
  'updatedBy',
  'stateAt',
  'stateBy',
  'detailsStamp',
  'contentSeen',
  'createdAt',
  'trashedAt',
  'cloudAssetRef',
]);

function isSameValue(first: unknown, second: unknown): boolean {
  return first === second || toCanonicalJson([first]) === toCanonicalJson([second]);
}

export function hasSameData(stored: Readonly<JsonObject>, imported: Readonly<JsonObject>): boolean {
  return Object.keys(imported).every(
    (field) => METADATA_FIELDS.has(field) || isSameValue(stored[field], imported[field]),
  );
}
