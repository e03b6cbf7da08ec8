import type { DaySummary } from '@/domain/days/list';
import type { GoalHistory } from '@/domain/goals/history';
import type { MomentSummary } from '@/domain/moments/list-order';
import type { Kind } from '@/domain/records/kinds';
import { createDayRanker, findTarget, type DayRanker } from '@/domain/widgets/day-ranking';
import type { WidgetName } from '@/domain/widgets/feed';
import type { Core } from '@/services/core';
import { DAYS_PER_BATCH, readSortedDays } from '@/services/days/list';
import { readActiveHistories } from '@/services/goals/summaries';
import { readMomentSummaries } from '@/services/moments/list';
import { mapInBatches } from '@/services/task';

/** The record kinds that each widget reads. A change to any other kind does not rebuild it. */
export const SOURCE_KINDS: Record<WidgetName, readonly Kind[]> = {
  DaysWidget: ['day', 'category'],
  MomentsWidget: ['moment'],
  GoalsWidget: ['goal', 'checkIn'],
  OverviewWidget: ['day', 'category', 'moment', 'goal', 'checkIn'],
};

export interface FeedRecords {
  readonly days: readonly DaySummary[];
  readonly rankDays: DayRanker;
  /** By category id. */
  readonly categoryColors: ReadonlyMap<string, string>;
  /** Sorted by `targetAt`. */
  readonly moments: readonly MomentSummary[];
  readonly goalHistories: readonly GoalHistory[];
}

/** Reads the active items of the kinds that `name` shows. */
export async function readFeedRecords(
  { library, time }: Core,
  name: WidgetName,
): Promise<FeedRecords> {
  const kinds = SOURCE_KINDS[name];
  const today = time.today();
  const dayEntries = kinds.includes('day')
    ? (await readSortedDays(library, { sort: 'own', today })).entries
    : [];
  const days = dayEntries.map(({ day }) => day);
  const targets = await mapInBatches(days, DAYS_PER_BATCH, (day) => findTarget(day, today));
  const rankDays = createDayRanker(targets);
  return library.read(async (reader) => {
    const categories = days.length > 0 ? await reader.select('category') : [];
    return {
      days,
      rankDays,
      categoryColors: new Map(categories.map(({ id, color }) => [id, color])),
      moments: kinds.includes('moment') ? await readMomentSummaries(reader) : [],
      goalHistories: kinds.includes('goal') ? await readActiveHistories(reader, today) : [],
    };
  });
}
