import { wordsOf } from '@/domain/records/items';
import { isItemKind, type Item, type Kind, type RecordOf } from '@/domain/records/kinds';
import { foldForSearch } from '@/domain/text';
import type { SqlValue } from '@/services/ports/database';

type Storage = 'plain' | 'flag' | 'json';
export type Row = Record<string, SqlValue>;

const plain = <Name extends string>(...names: Name[]) =>
  Object.fromEntries(names.map((name) => [name, 'plain'])) as Record<NoInfer<Name>, Storage>;

const stamped = { ...plain('id', 'updatedAt', 'updatedBy'), history: 'json' } as const;
const item = { ...stamped, ...plain('state', 'stateAt', 'trashedAt', 'trashedFrom', 'copyOf') };

/** The SQL equivalent of `belongsToArchive`. */
export const BELONGS_TO_ARCHIVE = `(state = 'archived' OR (state = 'trashed' AND trashedFrom IS 'archived'))`;

export const TABLES: Record<Kind, string> = {
  category: 'categories',
  day: 'days',
  moment: 'moments',
  timeline: 'timelines',
  entry: 'entries',
  photo: 'photos',
  goal: 'goals',
  checkIn: 'check_ins',
  cardStyle: 'card_styles',
  lockRequest: 'lock_requests',
};

// Typed by the schemas, so a field without a column does not compile.
const COLUMNS: { [K in Kind]: Record<keyof RecordOf<K>, Storage> } = {
  category: { ...stamped, ...plain('name', 'color', 'sortIndex') },
  day: {
    ...item,
    ...plain('title', 'date', 'lunarMonth', 'lunarDay', 'occasion'),
    ...plain('repeat', 'repeatInterval', 'repeatOn', 'repeatUntil', 'weekendShift'),
    ...plain('categoryId', 'coverImageId', 'note', 'sortIndex'),
    yearKnown: 'flag',
    isLunar: 'flag',
    lunarLeap: 'flag',
    pinned: 'flag',
    remindMilestones: 'flag',
    reminderOffsets: 'json',
    reminderMonths: 'json',
    previousStarts: 'json',
  },
  moment: {
    ...item,
    ...plain('title', 'targetAt', 'startedAt', 'timeZone', 'timerSeconds', 'sound', 'note'),
    ignoresDnd: 'flag',
    alertMinutes: 'json',
  },
  timeline: { ...stamped, ...plain('name', 'icon', 'sortIndex'), isDefault: 'flag' },
  entry: { ...item, ...plain('timelineId', 'dayId', 'date', 'text'), photoIds: 'json' },
  photo: { ...stamped, ...plain('localUri', 'cloudAssetRef', 'width', 'height') },
  goal: {
    ...item,
    ...plain('title', 'icon', 'color', 'unit', 'reminderTime', 'startDate', 'sortIndex'),
    schedules: 'json',
  },
  checkIn: {
    ...stamped,
    ...plain('goalId', 'day', 'createdAt', 'amount', 'note'),
    isSkipped: 'flag',
  },
  cardStyle: { ...stamped, ...plain('layout', 'textColor', 'backdrop', 'format', 'message') },
  lockRequest: stamped,
};

/** The columns that `decodeRows` needs. */
export function readColumns(kind: Kind): string[] {
  return [...Object.keys(COLUMNS[kind]), 'extra'];
}

/** The columns that `encodeRecords` fills, in its order. */
export function writeColumns(kind: Kind): string[] {
  const isSearchable = isItemKind(kind) || kind === 'checkIn';
  return isSearchable ? [...readColumns(kind), 'searchText'] : readColumns(kind);
}

/** The fields of `row` that have a column. */
export function decodeColumns(kind: Kind, row: Row): Record<string, unknown> {
  const columns: Record<string, Storage> = COLUMNS[kind];
  const fields: Record<string, unknown> = {};
  for (const name in columns) {
    const value = row[name];
    if (columns[name] === 'flag') fields[name] = value === 1;
    else
      fields[name] = columns[name] === 'json' && value !== null ? JSON.parse(String(value)) : value;
  }
  return fields;
}

export function decodeRows<K extends Kind>(kind: K, rows: readonly Row[]): RecordOf<K>[] {
  return rows.map((row) => {
    const fields = decodeColumns(kind, row);
    return row.extra ? { ...JSON.parse(String(row.extra)), ...fields } : fields;
  });
}

/** One JSON array of rows, so that a whole batch crosses to SQLite as a single parameter. */
export function encodeRecords<K extends Kind>(kind: K, records: readonly RecordOf<K>[]): string {
  const columns = COLUMNS[kind];
  const names = Object.keys(columns);
  return JSON.stringify(
    records.map((record: Readonly<Record<string, unknown>>) => {
      const row = names.map((name) => record[name]);
      const unknown = Object.keys(record).filter((name) => !Object.hasOwn(columns, name));
      row.push(
        unknown.length ? Object.fromEntries(unknown.map((name) => [name, record[name]])) : null,
      );
      if (isItemKind(kind)) row.push(foldForSearch(wordsOf(record as Item)));
      if (kind === 'checkIn') row.push(record.note && foldForSearch(String(record.note)));
      return row;
    }),
  );
}
