import { instantAt, isoInstant, type Zone } from '@/domain/calendar/local-time';
import { ITEM_KINDS, type ItemKind, type KindedItem } from '@/domain/records/kinds';
import { findDateFilter, type DateFilter } from '@/domain/search/date-filter';

import type { Core } from './core';
import { searchNotes, type FoundNote } from './goals/notes';

export interface FoundGroup {
  readonly kind: ItemKind;
  readonly items: readonly KindedItem[];
  /** The notes on Goals' days. Empty for the other kinds. */
  readonly notes: readonly FoundNote[];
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

const HAS_EVERY_TERM = 'NOT EXISTS (SELECT 1 FROM json_each(?) WHERE NOT instr(searchText, value))';

interface Condition {
  readonly sql: string;
  readonly params: readonly string[];
}

function buildDateCondition(
  kind: ItemKind,
  { from, to }: DateFilter,
  zone: Zone,
): Condition | null {
  switch (kind) {
    case 'entry':
      return { sql: 'date BETWEEN ? AND ?', params: [from, to] };
    case 'day':
      return { sql: 'yearKnown AND date BETWEEN ? AND ?', params: [from, to] };
    case 'moment': {
      const instants = [instantAt(from, '00:00:00', zone), instantAt(to, '23:59:59', zone)];
      return { sql: 'targetAt BETWEEN ? AND ?', params: instants.map(isoInstant) };
    }
    case 'goal':
      return null;
  }
}

/** Matches an item that holds every term, or that has the filter's date and the other terms. */
function buildMatchCondition(
  kind: ItemKind,
  terms: readonly string[],
  dateFilter: DateFilter | null,
  zone: Zone,
): Condition {
  // `instr` has no wildcards. The first term narrows the rows before the list of all is opened.
  const byText = {
    sql: `instr(searchText, ?) AND ${HAS_EVERY_TERM}`,
    params: [terms[0]!, JSON.stringify(terms)],
  };
  const byDate = dateFilter && buildDateCondition(kind, dateFilter, zone);
  if (!byDate) return byText;
  return {
    sql: `(${byText.sql}) OR (${byDate.sql} AND ${HAS_EVERY_TERM})`,
    params: [...byText.params, ...byDate.params, JSON.stringify(dateFilter.otherTerms)],
  };
}

/** The first active items of each kind that match `terms`. */
export function searchItems(
  { library, language, time }: Core,
  terms: readonly string[],
  limits: Readonly<Record<ItemKind, number>>,
): Promise<Found> {
  const dateFilter = findDateFilter(terms, () => language().format.getDateInputFormat().order);
  return library.read(async (reader) => {
    const groups: FoundGroup[] = [];
    if (terms.length === 0) return { terms, groups };
    for (const kind of ITEM_KINDS) {
      const limit = limits[kind];
      const { sql, params } = buildMatchCondition(kind, terms, dateFilter, time.zone);
      const clause = `WHERE state = 'active' AND (${sql}) ORDER BY ${ORDERS[kind]} LIMIT ?`;
      const records = await reader.select(kind, clause, [...params, limit + 1]);
      const items = records.slice(0, limit).map((item) => ({ kind, item }) as KindedItem);
      const notes = kind === 'goal' ? await searchNotes(reader, terms, limit + 1) : [];
      const matchCount = Math.max(records.length, notes.length);
      if (matchCount === 0) continue;
      groups.push({ kind, items, notes: notes.slice(0, limit), hasMore: matchCount > limit });
    }
    return { terms, groups };
  });
}
