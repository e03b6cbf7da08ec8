import { ITEM_KINDS, type ItemKind } from '@/domain/records/kinds';
import type { Core } from '@/services/core';
import type { Reader } from '@/services/library/reader';
import { TABLES } from '@/services/library/tables';

import { selectSummaryPage, type SummaryPage } from './summaries';

const IS_ARCHIVED = `state = 'archived'`;

export type ArchiveFilter = ItemKind | 'all';

export interface ArchiveContents extends SummaryPage {
  /** Every kind that has an archived item. */
  readonly kinds: readonly ItemKind[];
  /** 'all' also when the requested kind has no items. */
  readonly filter: ArchiveFilter;
}

async function listArchivedKinds(reader: Reader): Promise<ItemKind[]> {
  const selects = ITEM_KINDS.map(
    (kind) =>
      `SELECT '${kind}' AS kind WHERE EXISTS (SELECT 1 FROM ${TABLES[kind]} WHERE ${IS_ARCHIVED})`,
  );
  const rows = await reader.all<{ kind: ItemKind }>(selects.join(' UNION ALL '));
  return rows.map(({ kind }) => kind);
}

export async function listArchive(
  { library, lock, time }: Core,
  limit = Infinity,
  requestedFilter: ArchiveFilter = 'all',
): Promise<ArchiveContents | 'locked'> {
  if (lock.isLocked()) return 'locked';
  const kinds = await listArchivedKinds(library);
  const filter = kinds.find((kind) => kind === requestedFilter) ?? 'all';
  const condition = filter === 'all' ? IS_ARCHIVED : `${IS_ARCHIVED} AND kind = '${filter}'`;
  const page = await selectSummaryPage(library, condition, time.zone, limit);
  // The Archive can relock between the queries.
  return lock.isLocked() ? 'locked' : { ...page, kinds, filter };
}
