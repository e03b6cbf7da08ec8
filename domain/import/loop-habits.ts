import { readWrittenDate } from '@/domain/calendar/written-date';

import { findAmbiguousDate, inferDateOrder } from './csv/date-order';
import { normalizeHeader, splitAtHeader } from './csv/header';
import { isBlankRow } from './csv/rows';
import { ImportError, parseOrSkip } from './errors';
import type { GoalCandidate, ImportMessage, ParserOutput } from './types';

/** The cells of one CSV row, by normalized header name. */
type NamedCells = Readonly<Partial<Record<string, string>>>;

const HABIT_COLUMNS = ['position', 'name'];
const CHECKMARK_COLUMNS = ['date', 'value'];

const YES_MANUAL = 2;
const SKIP = 3;
const AMOUNT_SCALE = 1000;

// From version 2.3.1, Loop writes these values by name, also for numeric habits.
const VALUE_BY_NAME = new Map([
  ['UNKNOWN', -1],
  ['NO', 0],
  ['YES_AUTO', 1],
  ['YES_MANUAL', YES_MANUAL],
  ['SKIP', SKIP],
]);

/** Returns null when no header row has all of `requiredColumns`. */
function parseNamedRows(text: string, requiredColumns: readonly string[]): NamedCells[] | null {
  const table = splitAtHeader(text, (row) =>
    requiredColumns.every((name) => row.map(normalizeHeader).includes(name)),
  );
  if (!table) return null;
  const columnNames = table.header.map(normalizeHeader);
  return table.rows
    .filter((row) => !isBlankRow(row))
    .map((row) => Object.fromEntries(columnNames.map((name, index) => [name, row[index]?.trim()])));
}

/** An unparsable date is undefined, and an unparsable value is NaN. */
function parseCheckmarks(text: string) {
  // Before version 2.3.1, the file has no header.
  const impliedHeader = CHECKMARK_COLUMNS.join(/[,;\t]/.exec(text)?.[0]);
  const rows =
    parseNamedRows(text, CHECKMARK_COLUMNS) ??
    parseNamedRows(`${impliedHeader}\n${text}`, CHECKMARK_COLUMNS) ??
    [];
  const dateTexts = rows.map(({ date = '' }) => date);
  const dateOrder = inferDateOrder(dateTexts);
  const question = dateOrder ? undefined : findAmbiguousDate(dateTexts);
  if (question) throw new ImportError('ambiguousDate', question.dateText);

  return rows.map(({ date = '', value = '', notes }) => ({
    date: readWrittenDate(date)?.[dateOrder ?? 'dayFirst'],
    value: VALUE_BY_NAME.get(value.toUpperCase()) ?? parseInt(value, 10),
    notes,
  }));
}

function isCompleted(habit: NamedCells, value: number): boolean {
  // Older exports have no type or target, so any recorded amount counts.
  if (habit.type === undefined) return value === YES_MANUAL || value > SKIP;
  if (habit.type.toUpperCase() !== 'NUMERICAL') return value === YES_MANUAL;
  if (value < 0 || value === SKIP) return false;
  const amount = value / AMOUNT_SCALE;
  const target = parseFloat(habit.targetvalue?.replace(',', '.') ?? '');
  if (Number.isNaN(target)) throw new ImportError('malformedRecord');
  return habit.targettype?.toUpperCase() === 'AT_MOST' ? amount <= target : amount >= target;
}

function parseHabit(habit: NamedCells, sourceKey: string, checkmarksText?: string): GoalCandidate {
  if (!habit.name) throw new ImportError('missingTitle');
  if (checkmarksText === undefined) throw new ImportError('missingCheckmarks');

  const checkmarks = parseCheckmarks(checkmarksText);
  const completedDates = new Set<string>();
  let invalidCount = 0;
  for (const { date, value } of checkmarks) {
    if (date === undefined || Number.isNaN(value)) invalidCount++;
    else if (isCompleted(habit, value)) completedDates.add(date);
  }

  const warnings: ImportMessage[] = [];
  if (invalidCount > 0) warnings.push({ code: 'invalidCheckmarks', value: String(invalidCount) });
  if (habit.question || habit.description || checkmarks.some(({ notes }) => notes)) {
    warnings.push({ code: 'habitNotesOmitted' });
  }
  return {
    kind: 'goal',
    sourceKey,
    warnings,
    title: habit.name,
    isArchived: habit.archived?.toLowerCase() === 'true',
    checkInDates: [...completedDates].sort(),
  };
}

/** `checkmarksByPosition` maps the number of each habit's directory to its Checkmarks.csv text. */
export function* parseLoopHabits(
  habitsText: string,
  checkmarksByPosition: ReadonlyMap<number, string>,
): Generator<ParserOutput> {
  const habits = parseNamedRows(habitsText, HABIT_COLUMNS);
  if (!habits) throw new ImportError('unknownZip');

  // Positions change when habits are reordered, so the source key uses the name instead.
  const countByName = new Map<string, number>();
  for (const [rowIndex, habit] of habits.entries()) {
    const label = habit.name || `#${rowIndex + 1}`;
    const nameCount = (countByName.get(label) ?? 0) + 1;
    countByName.set(label, nameCount);
    const checkmarksText = checkmarksByPosition.get(Number(habit.position));
    yield parseOrSkip(label, () => parseHabit(habit, `${label}|${nameCount}`, checkmarksText));
  }
  yield { kind: 'notice', message: { code: 'streaksMayDiffer' } };
}
