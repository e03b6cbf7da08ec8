import { LIMITS } from '@/constants/limits';
import { accentOf } from '@/constants/theme';
import { readWrittenDate } from '@/domain/calendar/written-date';
import { parseAmount } from '@/domain/goals/amount-text';
import { getValueFields, type CheckInValue } from '@/domain/goals/check-in-value';
import { getWeekStart } from '@/domain/goals/schedule';
import { isHexColor } from '@/domain/stored-value';
import { fitsLimit, truncateText, withoutNul } from '@/domain/text';

import { findAmbiguousDate, inferDateOrder } from './csv/date-order';
import { normalizeHeader, splitAtHeader } from './csv/header';
import { isBlankRow } from './csv/rows';
import { createSkippedRecord, ImportError } from './errors';
import { forEachIncrementally, type Incremental } from './incremental';
import { mapLoopFrequency, type LoopFrequency } from './loop-frequency';
import { getCheckmarkValue, hasAmount, parseCheckmarkCode, type Checkmark } from './loop-values';
import type { GoalCandidate, ImportMessage, ParseContext, ParserOutput } from './types';

/** The cells of one CSV row, by normalized header name. */
type NamedCells = Readonly<Partial<Record<string, string>>>;

const HABIT_COLUMNS = ['position', 'name'];
const CHECKMARK_COLUMNS = ['date', 'value'];
const LOOP_KEYWORD = /\b(YES_MANUAL|YES_AUTO|NumRepetitions|FrequencyNumerator)\b/;

/** Returns null when no header row has all of `requiredColumns`. */
function* parseNamedRows(
  text: string,
  requiredColumns: readonly string[],
): Incremental<NamedCells[] | null> {
  const table = yield* splitAtHeader(withoutNul(text), (row) =>
    requiredColumns.every((name) => row.map(normalizeHeader).includes(name)),
  );
  if (!table) return null;
  const columnNames = table.header.map(normalizeHeader);
  const namedRows: NamedCells[] = [];
  yield* forEachIncrementally(table.rows, (row) => {
    if (isBlankRow(row)) return;
    const cells = columnNames.map((name, index) => [name, row[index]?.trim()]);
    namedRows.push(Object.fromEntries(cells));
  });
  return namedRows;
}

/** Returns one checkmark per day in ascending order, and the number of unreadable rows. */
function* parseCheckmarks(text: string) {
  // Before version 2.3.1, the file has no header.
  const impliedHeader = CHECKMARK_COLUMNS.join(/[,;\t]/.exec(text)?.[0]);
  const rows =
    (yield* parseNamedRows(text, CHECKMARK_COLUMNS)) ??
    (yield* parseNamedRows(`${impliedHeader}\n${text}`, CHECKMARK_COLUMNS)) ??
    [];
  const dateTexts = rows.map(({ date = '' }) => date);
  const dateOrder = yield* inferDateOrder(dateTexts);
  const question = dateOrder ? undefined : yield* findAmbiguousDate(dateTexts);
  if (question) throw new ImportError('ambiguousDate', question.dateText);

  const checkmarkByDay = new Map<string, Checkmark>();
  let invalidCount = 0;
  yield* forEachIncrementally(rows, ({ date = '', value = '', notes = '' }) => {
    const day = readWrittenDate(date)?.[dateOrder ?? 'dayFirst'];
    const code = parseCheckmarkCode(value);
    if (day === undefined || code === undefined) invalidCount++;
    else checkmarkByDay.set(day, { day, code, note: notes });
  });
  const checkmarks = [...checkmarkByDay.values()];
  checkmarks.sort((first, second) => (first.day < second.day ? -1 : 1));
  return { checkmarks, invalidCount };
}

/** Loop writes a large target with an exponent. Returns NaN for thousands separators. */
function parseNumber(text = ''): number {
  return /\dE\d/.test(text) ? Number(text) : parseAmount(text);
}

function parseFrequency(habit: NamedCells): LoopFrequency {
  const times = parseNumber(habit.frequencynumerator || habit.numrepetitions || '1');
  const dayCount = parseNumber(habit.frequencydenominator || habit.interval || '1');
  const isValid = [times, dayCount].every((count) => Number.isInteger(count) && count > 0);
  if (!isValid) throw new ImportError('malformedRecord');
  return { times, dayCount };
}

interface HabitDay extends Omit<Checkmark, 'code'> {
  readonly value: CheckInValue | undefined;
}

interface HabitHistory {
  readonly days: readonly HabitDay[];
  readonly target?: number;
  readonly warning?: ImportMessage;
}

/** A Goal's target is a minimum, so a daily maximum becomes a yes or no, with the amount as a note. */
function applyDailyLimit(habitDay: HabitDay, limit: number, unit: string): HabitDay {
  const { day, value, note } = habitDay;
  if (typeof value !== 'number') return habitDay;
  const amountText = `${value} ${unit}`.trim();
  return { day, value: value <= limit ? 'done' : 0, note: `${amountText}\n${note}`.trim() };
}

function convertHistory(
  habit: NamedCells,
  checkmarks: readonly Checkmark[],
  { dayCount }: LoopFrequency,
): HabitHistory {
  // Older exports have no type or target.
  const isNumeric = habit.type
    ? habit.type.toUpperCase() === 'NUMERICAL'
    : checkmarks.some(hasAmount);
  const days = checkmarks.map((checkmark) => ({
    ...checkmark,
    value: getCheckmarkValue(checkmark, isNumeric),
  }));
  if (!isNumeric) return { days };

  const { unit = '' } = habit;
  const target = habit.type ? parseNumber(habit.targetvalue) : 0;
  if (Number.isNaN(target) || target > LIMITS.goalAmount) {
    throw new ImportError('invalidTarget', habit.targetvalue ?? '');
  }
  const isLimit = habit.targettype?.toUpperCase() === 'AT_MOST';
  const targetText = `${target} ${unit}`.trim();
  if (dayCount === 1 && isLimit) {
    return {
      days: days.map((day) => applyDailyLimit(day, target, unit)),
      warning: { code: 'habitDailyLimit', value: targetText },
    };
  }
  if (dayCount === 1 && target > 0) return { days, target };

  // With the smallest amount as the target, every day that has an amount is completed.
  const smallestAmount = days.reduce(
    (smallest, { value }) =>
      typeof value === 'number' && value > 0 ? Math.min(smallest, value) : smallest,
    1,
  );
  if (target === 0 && !isLimit) return { days, target: smallestAmount };
  const code = isLimit ? 'habitPeriodLimit' : 'habitPeriodTarget';
  return { days, target: smallestAmount, warning: { code, value: targetText } };
}

function limitText(text: string, limit: number): string | null {
  return (fitsLimit(text, limit) ? text : truncateText(text, limit - 1)) || null;
}

function* parseHabit(
  habit: NamedCells,
  checkmarksText: string | undefined,
  weekStart: number,
): Incremental<Omit<GoalCandidate, 'sourceKey'>> {
  if (!habit.name) throw new ImportError('missingTitle');
  if (checkmarksText === undefined) throw new ImportError('missingCheckmarks');

  const { checkmarks, invalidCount } = yield* parseCheckmarks(checkmarksText);
  const frequency = parseFrequency(habit);
  const { rule, isExact } = mapLoopFrequency(frequency, weekStart);
  const { days, target, warning } = convertHistory(habit, checkmarks, frequency);

  const warnings: ImportMessage[] = warning ? [warning] : [];
  if (!isExact) {
    warnings.push({
      code: 'habitFrequencyChanged',
      value: `${frequency.times}/${frequency.dayCount}`,
    });
  }
  if (invalidCount > 0) warnings.push({ code: 'invalidCheckmarks', value: String(invalidCount) });
  if (habit.question || habit.description) warnings.push({ code: 'habitDescriptionOmitted' });
  if (days.some(({ note }) => !fitsLimit(note, LIMITS.note)))
    warnings.push({ code: 'noteTruncated' });
  return {
    kind: 'goal',
    warnings,
    title: habit.name,
    isArchived: habit.archived?.toLowerCase() === 'true',
    color: habit.color && isHexColor(habit.color) ? accentOf(habit.color).light : null,
    unit: target === undefined ? null : limitText(habit.unit ?? '', LIMITS.goalUnit),
    rule: target === undefined ? rule : { ...rule, target },
    checkIns: days
      .filter(({ value = 0, note }) => value !== 0 || note !== '')
      .map(({ day, value = 0, note }) => ({
        day,
        ...getValueFields(value),
        note: limitText(note, LIMITS.note),
      })),
  };
}

/** Whether a file that is not in a zip is an export's Habits.csv or Checkmarks.csv. */
export function isLoopExportPart(name: string, leadingText: string): boolean {
  return /(^|\/)Checkmarks[^/]*\.csv$/i.test(name) || LOOP_KEYWORD.test(leadingText);
}

/** `checkmarksByPosition` maps the number of each habit's directory to its Checkmarks.csv text. */
export function* parseLoopHabits(
  habitsText: string,
  checkmarksByPosition: ReadonlyMap<number, string>,
  { firstWeekday }: ParseContext,
): Generator<ParserOutput> {
  const habits = yield* parseNamedRows(habitsText, HABIT_COLUMNS);
  if (!habits) throw new ImportError('unknownZip');

  // Positions change when habits are reordered, so the source key uses the name instead.
  const countByName = new Map<string, number>();
  for (const [rowIndex, habit] of habits.entries()) {
    const label = habit.name || `#${rowIndex + 1}`;
    const nameCount = (countByName.get(label) ?? 0) + 1;
    countByName.set(label, nameCount);
    const checkmarksText = checkmarksByPosition.get(parseNumber(habit.position));
    try {
      const goal = yield* parseHabit(habit, checkmarksText, getWeekStart(firstWeekday));
      yield { ...goal, sourceKey: `${label}|${nameCount}` };
    } catch (error) {
      yield createSkippedRecord(label, error);
    }
  }
  yield { kind: 'notice', message: { code: 'streaksMayDiffer' } };
}
