import type { IsoDate } from '@/domain/calendar/iso-date';
import { localTime, type Zone } from '@/domain/calendar/local-time';
import { ITEM_KINDS, type Item, type ItemKind, type ItemRef } from '@/domain/records/kinds';
import { getFirstLine } from '@/domain/text';
import type { ChangeSet } from '@/services/library/changes';
import { selectValues, type Reader } from '@/services/library/reader';
import { TABLES } from '@/services/library/tables';

const EXCERPT_LENGTH = 120;
const ROWS_PER_QUERY = 500;
const NO_LIMIT = -1;

/** The fields that a list of mixed kinds displays. */
export interface ItemSummary extends ItemRef {
  /** For an entry, the start of its first line, which can be empty. */
  readonly title: string;
  readonly date: IsoDate;
  readonly yearKnown: boolean;
  /** True for a Day whose Gregorian month and day differ from year to year, such as Easter. */
  readonly isMovable: boolean;
  readonly photoId: string | null;
  readonly icon: string | null;
  /** The instant at which the item was archived or trashed. */
  readonly movedAt: string;
  /** For a conflict copy, the id of its original. */
  readonly copyOf: string | null;
}

/** The first rows of a list. */
export interface SummaryPage<Summary = ItemSummary> {
  readonly items: readonly Summary[];
  readonly hasMore: boolean;
}

type FlagName = 'yearKnown' | 'isMovable';
type SummaryRow = Omit<ItemSummary, FlagName> & Readonly<Record<FlagName, number>>;

/** The SQL expression for `movedAt`. */
export const MOVED_AT = 'coalesce(trashedAt, stateAt)';

// The first entry names the union's columns, and the others list them in the same order.
const SUMMARY_COLUMNS: Record<ItemKind, string> = {
  day: `title, date, yearKnown, isLunar OR repeatOn != 'date' AS isMovable,
    coverImageId AS photoId, NULL AS icon`,
  moment: 'title, targetAt AS date, 1, 0, NULL, NULL',
  entry: `substr(text, 1, ${EXCERPT_LENGTH}), date, 1, 0, photoIds ->> 0, NULL`,
  goal: 'title, startDate AS date, 1, 0, NULL, icon',
};

function selectRows(reader: Reader, condition: string, params: readonly string[], limit: number) {
  const selects = ITEM_KINDS.map(
    (kind) =>
      `SELECT '${kind}' AS kind, id, copyOf, ${MOVED_AT} AS movedAt, ${SUMMARY_COLUMNS[kind]}
       FROM ${TABLES[kind]} WHERE ${condition}`,
  );
  return reader.all<SummaryRow>(
    `${selects.join(' UNION ALL ')} ORDER BY movedAt DESC, date DESC, id DESC LIMIT ?`,
    [...ITEM_KINDS.flatMap(() => params), limit],
  );
}

function toSummary(row: SummaryRow, zone: Zone): ItemSummary {
  return {
    ...row,
    title: getFirstLine(row.title),
    date: row.kind === 'moment' ? localTime(Date.parse(row.date), zone).date : row.date,
    yearKnown: row.yearKnown === 1,
    isMovable: row.isMovable === 1,
  };
}

/** Items of every kind that match the SQL `condition`, most recently moved first. */
export async function selectSummaries(
  reader: Reader,
  condition: string,
  zone: Zone,
  params: readonly string[] = [],
): Promise<ItemSummary[]> {
  const rows = await selectRows(reader, condition, params, NO_LIMIT);
  return rows.map((row) => toSummary(row, zone));
}

function selectRowsAfter(
  reader: Reader,
  condition: string,
  lastRow: SummaryRow | undefined,
  limit: number,
) {
  if (!lastRow) return selectRows(reader, condition, [], limit);
  const { movedAt, date, id } = lastRow;
  // SQLite seeks an index on an expression for the first comparison, but not for a row value.
  const isAfter = 'movedAt <= ? AND (movedAt, date, id) < (?, ?, ?)';
  return selectRows(reader, `${condition} AND ${isAfter}`, [movedAt, movedAt, date, id], limit);
}

/** The first `limit` of `selectSummaries`, read in several queries if they are many. */
export async function selectSummaryPage(
  reader: Reader,
  condition: string,
  zone: Zone,
  limit: number,
): Promise<SummaryPage> {
  const items: ItemSummary[] = [];
  let rows: SummaryRow[] = [];
  do {
    const count = Math.min(ROWS_PER_QUERY, limit + 1 - items.length);
    rows = await selectRowsAfter(reader, condition, rows.at(-1), count);
    items.push(...rows.map((row) => toSummary(row, zone)));
  } while (rows.length === ROWS_PER_QUERY);
  return { items: items.slice(0, limit), hasMore: items.length > limit };
}

/** The items of every kind that match the SQL `condition`, grouped by kind. */
export async function selectItemRefs(
  reader: Reader,
  condition: string,
  params?: readonly string[],
): Promise<ItemRef[]> {
  let refs: ItemRef[] = [];
  for (const kind of ITEM_KINDS) {
    const ids = await selectValues(reader, 'id', `${TABLES[kind]} WHERE ${condition}`, params);
    refs = refs.concat(ids.map((id) => ({ kind, id })));
  }
  return refs;
}

/** Counts the items of every kind that match the SQL `condition`. */
export async function countItems(reader: Reader, condition: string): Promise<number> {
  const counts = ITEM_KINDS.map(
    (kind) => `(SELECT count(*) FROM ${TABLES[kind]} WHERE ${condition})`,
  );
  const [row] = await reader.all<{ total: number }>(`SELECT ${counts.join(' + ')} AS total`);
  return row?.total ?? 0;
}

/** Removes the items that left `state`. Undefined when `changes` holds any other item change. */
export function removeMovedItems<Summary extends ItemRef>(
  summaries: readonly Summary[],
  { records }: ChangeSet,
  state: Item['state'],
): Summary[] | undefined {
  const changedItems = ITEM_KINDS.flatMap((kind) => [...(records[kind]?.values() ?? [])]);
  if (changedItems.some((item) => item?.state === state)) return undefined;
  const keptSummaries = summaries.filter(({ kind, id }) => !records[kind]?.has(id));
  const removedCount = summaries.length - keptSummaries.length;
  return removedCount === changedItems.length ? keptSummaries : undefined;
}
