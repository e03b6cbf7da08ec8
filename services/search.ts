import { ITEM_KINDS, type ItemKind, type KindedItem } from '@/domain/records/kinds';

import type { Core } from './core';

export interface FoundGroup {
  readonly kind: ItemKind;
  readonly items: readonly KindedItem[];
  readonly hasMore: boolean;
}

export interface Found {
  readonly terms: readonly string[];
  /** Only the kinds that have a match. */
  readonly groups: readonly FoundGroup[];
}

// Each follows an index, so that a common word stops the scan early.
const ORDERS: Record<ItemKind, string> = {
  day: 'pinned DESC, sortIndex, id',
  moment: 'targetAt DESC',
  entry: 'date DESC, id DESC',
  goal: 'sortIndex, id',
};

// `instr` has no wildcards. The first term narrows the rows before the list of all is opened.
const MATCHING = `WHERE state = 'active' AND instr(searchText, ?)
  AND NOT EXISTS (SELECT 1 FROM json_each(?) WHERE NOT instr(searchText, value))`;

/** The first active items of each kind that hold every term. */
export function searchItems(
  { library }: Core,
  terms: readonly string[],
  limits: Readonly<Record<ItemKind, number>>,
): Promise<Found> {
  const [first] = terms;
  return library.read(async (reader) => {
    const groups: FoundGroup[] = [];
    if (first === undefined) return { terms, groups };
    for (const kind of ITEM_KINDS) {
      const limit = limits[kind];
      const clause = `${MATCHING} ORDER BY ${ORDERS[kind]} LIMIT ?`;
      const records = await reader.select(kind, clause, [first, JSON.stringify(terms), limit + 1]);
      const items = records.slice(0, limit).map((item) => ({ kind, item }) as KindedItem);
      if (items.length > 0) groups.push({ kind, items, hasMore: records.length > limit });
    }
    return { terms, groups };
  });
}
