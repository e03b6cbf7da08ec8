import { ITEM_KINDS } from '@/domain/records/kinds';
import type { Core } from '@/services/core';
import { selectSummaries, type ItemSummary } from '@/services/items/summaries';
import { IN_LIST } from '@/services/library/reader';
import { BELONGS_TO_ARCHIVE, TABLES } from '@/services/library/tables';

import { HAS_CONFLICT_NOTICE } from './conflicts';

export interface ConflictNotice {
  readonly copyId: string;
  /** The original, or the copy if the original was erased. Absent when it belongs to the Archive. */
  readonly item?: ItemSummary;
}

export function listConflictNotices({ library, time }: Core): Promise<ConflictNotice[]> {
  return library.read(async (reader) => {
    const selects = ITEM_KINDS.map(
      (kind) => `SELECT id, copyOf FROM ${TABLES[kind]} WHERE ${HAS_CONFLICT_NOTICE}`,
    );
    const copies = await reader.all<{ id: string; copyOf: string }>(selects.join(' UNION ALL '));
    if (copies.length === 0) return [];
    const ids = JSON.stringify(copies.flatMap(({ id, copyOf }) => [id, copyOf]));
    const condition = `id ${IN_LIST} AND NOT ${BELONGS_TO_ARCHIVE}`;
    const summaries = await selectSummaries(reader, condition, time.zone, [ids]);
    const summariesById = new Map(summaries.map((summary) => [summary.id, summary]));
    return copies.map(({ id, copyOf }) => ({
      copyId: id,
      item: summariesById.get(copyOf) ?? summariesById.get(id),
    }));
  });
}
