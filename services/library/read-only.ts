import type { Kind } from '@/domain/records/kinds';
import { RECORD_VERSION } from '@/domain/records/upgrade';

import { IN_LIST, type Reader } from './reader';
import { TABLES } from './tables';

/**
 * The SQL condition for a record of `kind` that must not be overwritten, because the cloud holds a
 * newer version of it that this app version cannot read.
 */
export function getReadOnlyCondition(kind: Kind): string {
  const table = TABLES[kind];
  return `EXISTS (SELECT 1 FROM unreadable_changes AS change
    WHERE change.kind = '${kind}' AND change.id = ${table}.id
      AND (change.format > ${RECORD_VERSION} OR change.updatedAt > ${table}.updatedAt))`;
}

export async function hasReadOnlyRecord(
  reader: Reader,
  kind: Kind,
  ids: readonly string[],
): Promise<boolean> {
  if (ids.length === 0) return false;
  const clause = `WHERE id ${IN_LIST} AND ${getReadOnlyCondition(kind)}`;
  return (await reader.count(kind, clause, [JSON.stringify(ids)])) > 0;
}
