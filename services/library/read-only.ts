import type { Kind } from '@/domain/records/kinds';
import { RECORD_VERSION } from '@/domain/records/upgrade';

import { IN_LIST, type Reader } from './reader';
import { TABLES } from './tables';

/** Compares a row of `unreadable_changes`, aliased `change`, with the stored record, if any. */
function getNewerChangeCondition(kind: Kind): string {
  return `change.kind = '${kind}'
    AND (change.format > ${RECORD_VERSION} OR change.updatedAt > ${TABLES[kind]}.updatedAt)`;
}

/**
 * The SQL condition for a record of `kind` that must not be overwritten, because the cloud holds a
 * newer version of it that this app version cannot read.
 */
export function getReadOnlyCondition(kind: Kind): string {
  return `EXISTS (SELECT 1 FROM unreadable_changes AS change
    WHERE change.id = ${TABLES[kind]}.id AND ${getNewerChangeCondition(kind)})`;
}

/** Covers ids that are not stored too: a new check-in has the id of another device's for its day. */
export async function hasReadOnlyRecord(
  reader: Reader,
  kind: Kind,
  ids: readonly string[],
): Promise<boolean> {
  if (ids.length === 0) return false;
  const rows = await reader.all(
    `SELECT 1 FROM unreadable_changes AS change LEFT JOIN ${TABLES[kind]} USING (id)
     WHERE change.id ${IN_LIST} AND ${getNewerChangeCondition(kind)} LIMIT 1`,
    [JSON.stringify(ids)],
  );
  return rows.length > 0;
}
