import { instantAt, isoInstant } from '@/domain/calendar/local-time';
import { countDueGoals, summarizeGoal, type GoalSummary } from '@/domain/goals/summary';
import { orderMoments, type MomentSummary } from '@/domain/moments/list-order';
import type { WidgetList, WidgetName } from '@/domain/widgets/feed';
import { formatAmount } from '@/services/goals/wording';

import { buildDayItem, buildGoalItem, buildMomentItem, type EntryContext } from './items';
import type { FeedRecords } from './records';

/** Goals can be due every day, so any beyond this count go last instead of displacing every Day. */
const OVERVIEW_LEADING_GOAL_COUNT = 2;

export interface ListContext extends EntryContext {
  readonly rowLimit: number;
  /** Whether the item with `id`, at `index` in the ranking, belongs in the snapshot. */
  isIncluded(id: string, index: number): boolean;
}

function formatToday({ language, today, isFallback }: EntryContext): string {
  return isFallback ? '' : language.format.date(today, 'noYear');
}

function filterUpcomingMoments(moments: readonly MomentSummary[], { now }: EntryContext) {
  const cutoff = isoInstant(now);
  return moments.filter(({ targetAt }) => targetAt > cutoff);
}

function summarizeGoals({ goalHistories }: FeedRecords, { today }: EntryContext): GoalSummary[] {
  return goalHistories.map((history) => summarizeGoal(history, today));
}

function buildDayList({ rankDays }: FeedRecords, context: ListContext): WidgetList {
  const ranking = rankDays(context.today);
  return {
    subtitle: formatToday(context),
    totalCount: ranking.length,
    items: ranking
      .filter(({ day }, index) => context.isIncluded(day.id, index))
      .map((dayTarget) => buildDayItem(dayTarget, context)),
  };
}

function buildMomentList({ moments }: FeedRecords, context: ListContext): WidgetList {
  const pastCount = moments.length - filterUpcomingMoments(moments, context).length;
  return {
    subtitle: '',
    totalCount: moments.length,
    items: orderMoments(moments, pastCount)
      .filter(({ id }, index) => context.isIncluded(id, index))
      .map((moment) => buildMomentItem(moment, context)),
  };
}

/** Due Goals come first. A check-in moves nothing, so that a second tap reaches the same Goal. */
function buildGoalList(records: FeedRecords, context: ListContext): WidgetList {
  const summaries = summarizeGoals(records, context);
  const dueGoals = summaries.filter(({ isDue }) => isDue);
  const restingGoals = summaries.filter(({ isDue }) => !isDue);
  const { checkedCount, goalCount } = countDueGoals(summaries);
  const { t } = context.language;
  return {
    subtitle: goalCount > 0 ? t('goals.todayProgress', { checkedCount, goalCount }) : '',
    totalCount: summaries.length,
    items: [...dueGoals, ...restingGoals]
      .filter(({ goal }, index) => context.isIncluded(goal.id, index))
      .map((goalSummary) => buildGoalItem(goalSummary, context)),
  };
}

/** In chronological order. A Day is due at the start of its date, and a Goal at the end of today. */
function buildOverviewList(records: FeedRecords, context: ListContext): WidgetList {
  const { language, today, zone, rowLimit } = context;
  const days = records.rankDays(today).filter(({ isPast }) => !isPast);
  const moments = filterUpcomingMoments(records.moments, context);
  const goals = summarizeGoals(records, context).filter(({ isDue }) => isDue);
  // Pinned Days rank first whatever their date, so the nearest Days may follow all of them.
  const pinnedCount = days.filter(({ day }) => day.pinned).length;
  const endOfToday = instantAt(today, '23:59:59', zone);
  const candidates = [
    ...days.slice(0, pinnedCount + rowLimit).map((dayTarget) => ({
      dueAt: instantAt(dayTarget.target, '00:00', zone),
      buildItem: () => buildDayItem(dayTarget, context),
    })),
    ...moments.slice(0, rowLimit).map((moment) => ({
      dueAt: Date.parse(moment.targetAt),
      buildItem: () => buildMomentItem(moment, context),
    })),
    ...goals.slice(0, rowLimit).map((goalSummary, index) => ({
      dueAt: index < OVERVIEW_LEADING_GOAL_COUNT ? endOfToday : Number.MAX_SAFE_INTEGER,
      buildItem: () => ({
        ...buildGoalItem(goalSummary, context),
        valueText:
          formatAmount(language, goalSummary) ??
          language.t(goalSummary.isCompleted ? 'widgets.done' : 'widgets.toDo'),
      }),
    })),
  ];
  return {
    subtitle: formatToday(context),
    totalCount: days.length + moments.length + goals.length,
    items: candidates
      .sort((first, second) => first.dueAt - second.dueAt)
      .slice(0, rowLimit)
      .map(({ buildItem }) => buildItem()),
  };
}

export const LIST_BUILDERS: Record<WidgetName, typeof buildDayList> = {
  DaysWidget: buildDayList,
  MomentsWidget: buildMomentList,
  GoalsWidget: buildGoalList,
  OverviewWidget: buildOverviewList,
};
