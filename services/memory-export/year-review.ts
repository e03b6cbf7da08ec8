import sortBy from 'lodash/sortBy';

import { dayOrdinal, type IsoDate } from '@/domain/calendar/iso-date';
import { nextMilestones } from '@/domain/days/milestones';
import { listOccurrences } from '@/domain/days/occurrences';
import { computeStreak } from '@/domain/goals/streak';
import type { BookRow } from '@/domain/memory-export/book-html';
import type { Day, Goal } from '@/domain/records/kinds';
import type { Core } from '@/services/core';
import { describeOccasion } from '@/services/days/occasion-wording';
import { readDueHistories } from '@/services/goals/history';
import { selectInBatches } from '@/services/library/select-in-batches';
import { processInBatches, type Task } from '@/services/task';

import { getYearRange } from './entries';

const ACTIVE_IN_ORDER = { where: "state = 'active'", orderBy: 'sortIndex, id' };
const DAYS_PER_BATCH = 20;
const GOALS_PER_BATCH = 5;
/** A lunar date can fall in both January and December. */
const MAX_YEARLY_OCCURRENCES = 2;
/** Its whole years, and one round count of days. */
const MAX_MILESTONES_PER_YEAR = MAX_YEARLY_OCCURRENCES + 1;

/** The Days reached and the Goals kept in one year, up to today. */
export interface YearReview {
  readonly dayRows: readonly BookRow[];
  readonly goalRows: readonly BookRow[];
  readonly checkInCount: number;
}

interface GoalResult {
  readonly title: string;
  readonly completedCount: number;
  readonly bestStreak: number;
}

/** A Day that repeats more often than yearly gets one row, which counts its occurrences. */
function listDayRows(core: Core, day: Day, first: IsoDate, last: IsoDate) {
  const language = core.language();
  const { t, format } = language;
  const getHeadline = (date: IsoDate) =>
    describeOccasion(language, day, date, core.time.today()).headline;
  const createRow = (date: IsoDate, label: string) => ({
    date,
    label,
    detail: format.date(date, 'longMonthAndDay'),
  });

  const dates = listOccurrences(day, first, last);
  if (dates.length > MAX_YEARLY_OCCURRENCES) {
    return [
      { date: last, label: day.title, detail: t('exporting.book.times', { count: dates.length }) },
    ];
  }
  const milestones = nextMilestones(day, first, MAX_MILESTONES_PER_YEAR).filter(
    ({ date }) => date <= last,
  );
  return [
    ...dates.map((date) => createRow(date, getHeadline(date))),
    ...milestones.map(({ date, unit, amount }) =>
      createRow(
        date,
        unit === 'days'
          ? `${day.title} · ${t('count.days', { count: amount })}`
          : getHeadline(date),
      ),
    ),
  ];
}

async function readGoalResults(
  { library }: Core,
  goals: Goal[],
  first: IsoDate,
  last: IsoDate,
): Promise<GoalResult[]> {
  const histories = await readDueHistories(library, goals, first);
  // Limits the totals and the streak to this year.
  const checkpoint = { ordinal: dayOrdinal(first) - 1, streak: 0 };
  return histories
    .map((history) => ({
      title: history.goal.title,
      ...computeStreak({ ...history, checkpoint }, dayOrdinal(last)),
    }))
    .filter(({ completedCount }) => completedCount > 0);
}

export async function readYearReview(core: Core, year: string, task: Task): Promise<YearReview> {
  const { t } = core.language();
  const today = core.time.today();
  const [first, yearEnd] = getYearRange(year);
  const last = today < yearEnd ? today : yearEnd;

  const days = await selectInBatches(core.library, 'day', ACTIVE_IN_ORDER);
  const dayRows: BookRow[] = [];
  await processInBatches(days, DAYS_PER_BATCH, task.createStep(0, 2), (batch) =>
    dayRows.push(...batch.flatMap((day) => listDayRows(core, day, first, last))),
  );

  const goals = await selectInBatches(core.library, 'goal', ACTIVE_IN_ORDER);
  const goalResults: GoalResult[] = [];
  await processInBatches(goals, GOALS_PER_BATCH, task.createStep(1, 2), async (batch) =>
    goalResults.push(...(await readGoalResults(core, batch, first, last))),
  );

  return {
    dayRows: sortBy(dayRows, 'date'),
    goalRows: goalResults.map(({ title, completedCount, bestStreak }) => ({
      label: title,
      detail: t('exporting.book.goalTotals', { count: completedCount, bestStreak }),
    })),
    checkInCount: goalResults.reduce((sum, { completedCount }) => sum + completedCount, 0),
  };
}
