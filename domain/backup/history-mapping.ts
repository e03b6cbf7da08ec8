// In data.json, a history omits whatever follows from its record's `updatedAt` and `updatedBy`.
import { isJsonObject, type JsonObject } from '@/domain/json';
import type { Fields } from '@/domain/records/field-groups';
import type { History, Stamp } from '@/domain/records/history';

import { omitDefaults } from './optional-fields';

function getLastEdit({ updatedAt, updatedBy }: Fields) {
  return {
    writer: typeof updatedBy === 'string' ? updatedBy : '',
    sequence: typeof updatedAt === 'string' ? Date.parse(updatedAt) : NaN,
  };
}

function getStampDefaults(record: Fields, ownSequence: unknown): JsonObject {
  const { writer, sequence } = getLastEdit(record);
  // `toJSON` returns null for an invalid time, where `toISOString` throws.
  const at = new Date(typeof ownSequence === 'number' ? ownSequence : sequence).toJSON();
  return { writer, sequence, at, source: 'owner' };
}

function getHistoryDefaults(record: Fields): JsonObject {
  const { writer, sequence } = getLastEdit(record);
  return { seen: { [writer]: sequence }, stamps: {} };
}

function mapValues<Value>(object: Readonly<Record<string, Value>>, map: (value: Value) => unknown) {
  return Object.fromEntries(Object.entries(object).map(([key, value]) => [key, map(value)]));
}

export function compactHistory({ seen, base, stamps }: History, record: Fields): JsonObject {
  const compactStamp = (stamp: Stamp) =>
    omitDefaults({ ...stamp }, getStampDefaults(record, stamp.sequence));
  return omitDefaults(
    { seen, base: compactStamp(base), stamps: mapValues(stamps, compactStamp) },
    getHistoryDefaults(record),
  );
}

/** The inverse of `compactHistory`. Malformed parts are left for the schema to reject. */
export function expandHistory(history: JsonObject, record: Fields): JsonObject {
  const expandStamp = (stamp: unknown) =>
    isJsonObject(stamp) ? { ...getStampDefaults(record, stamp.sequence), ...stamp } : stamp;
  const { seen, base, stamps } = { ...getHistoryDefaults(record), ...history };
  return {
    seen,
    base: expandStamp(base),
    stamps: isJsonObject(stamps) ? mapValues(stamps, expandStamp) : stamps,
  };
}
