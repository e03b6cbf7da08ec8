import type { SkippedRecord } from '@/domain/import/types';
import { ITEM_KINDS, type ItemKind } from '@/domain/records/kinds';
import type { PreviewItem } from '@/services/import/duplicates';
import type { ImportPreview } from '@/services/import/preview';

export interface RowPosition {
  readonly isFirst: boolean;
  readonly isLast: boolean;
}

export type PreviewRow =
  | { readonly type: 'heading'; readonly section: ItemKind | 'skipped' }
  | { readonly type: 'item'; readonly item: PreviewItem; readonly position: RowPosition }
  | { readonly type: 'skipped'; readonly record: SkippedRecord; readonly position: RowPosition };

function getRowPosition(index: number, rowCount: number): RowPosition {
  return { isFirst: index === 0, isLast: index === rowCount - 1 };
}

/** Flattens the preview's sections into the rows of one virtualized list. */
export function buildPreviewRows({ items, skippedRecords }: ImportPreview): PreviewRow[] {
  const rows: PreviewRow[] = [];
  for (const kind of ITEM_KINDS) {
    const sectionItems = items.filter(({ candidate }) => candidate.kind === kind);
    if (sectionItems.length > 0) rows.push({ type: 'heading', section: kind });
    for (const [index, item] of sectionItems.entries()) {
      rows.push({ type: 'item', item, position: getRowPosition(index, sectionItems.length) });
    }
  }
  if (skippedRecords.length > 0) rows.push({ type: 'heading', section: 'skipped' });
  for (const [index, record] of skippedRecords.entries()) {
    rows.push({ type: 'skipped', record, position: getRowPosition(index, skippedRecords.length) });
  }
  return rows;
}
