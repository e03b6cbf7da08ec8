import { DAYS_PER_WEEK } from '@/constants/time';
import { addDays, dateOfOrdinal, dayOrdinal, type IsoDate } from '@/domain/calendar/iso-date';
import type { GoalHistory } from '@/domain/goals/history';
import { findNextOpenDay } from '@/domain/goals/requirement';
import { getActiveRule, isPaused, getWeekStart, type ScheduleRule } from '@/domain/goals/schedule';
import type { GoalSummary } from '@/domain/goals/summary';
import type { Goal } from '@/domain/records/kinds';
import type { Language } from '@/services/language';

const A_MONDAY: IsoDate = '2024-01-01';

/** The ISO weekdays in the device's order, each with a date from which to format its name. */
export function listWeekdays({ format }: Language): { weekday: number; date: IsoDate }[] {
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => {
    const offset = (getWeekStart(format.firstWeekday) - 1 + index) % DAYS_PER_WEEK;
    return { weekday: offset + 1, date: addDays(A_MONDAY, offset) };
  });
}

function isDaily(goal: Goal): boolean {
  return getActiveRule(goal).kind === 'daily';
}

/** "day streak", or "in a row" for a Goal with rest days. */
export function getStreakCaption({ t }: Language, goal: Goal): string {
  return t(isDaily(goal) ? 'count.streakCaption' : 'goals.inARowCaption');
}

/** "3 day streak" or "3 in a row". */
export function formatStreak({ t }: Language, { goal, streak }: GoalSummary): string {
  return t(isDaily(goal) ? 'count.streak' : 'goals.inARow', { count: streak });
}

/** "Every day", "Mon, Wed, Fri" or "3 times a week". */
export function formatRule(language: Language, rule: ScheduleRule): string {
  const { t, format } = language;
  switch (rule.kind) {
    case 'daily':
      return t('goals.kinds.daily');
    case 'weekdays':
      return listWeekdays(language)
        .filter(({ weekday }) => rule.weekdays?.includes(weekday))
        .map(({ date }) => format.date(date, 'shortWeekday'))
        .join(t('goals.weekdaySeparator'));
    case 'weekly':
    case 'monthly':
      return t(`goals.times.${rule.kind}`, { count: rule.times ?? 0 });
    case 'paused':
      return t('goals.paused');
  }
}

/** "3 of 8 glasses". Null for a Goal that counts no amount. */
export function formatAmount(
  { t, format }: Language,
  { goal, schedule, amount }: Pick<GoalSummary, 'goal' | 'schedule' | 'amount'>,
): string | null {
  if (schedule.target === undefined) return null;
  return t('goals.amountProgress', {
    amount: format.number(amount),
    target: format.number(schedule.target),
    unit: goal.unit ?? '',
  }).trim();
}

/** "3 of 4 this week". Null unless the current week or month requires a check-in. */
export function formatPeriod({ t }: Language, { schedule, period }: GoalSummary): string | null {
  if (!period || period.requiredCount === 0) return null;
  return t(schedule.kind === 'weekly' ? 'goals.weekProgress' : 'goals.monthProgress', {
    ...period,
  });
}

/** The line under a Goal's title in a list. It is empty for a plain daily Goal. */
export function formatGoalStatus(language: Language, summary: GoalSummary): string {
  const { t, format } = language;
  const { goal, schedule } = summary;
  if (!summary.isStarted) {
    return t('goals.startsOn', { date: format.date(goal.startDate, 'medium') });
  }
  if (summary.value === 'skipped') return t('goals.skippedToday');
  const amountText = summary.isDue || summary.amount > 0 ? formatAmount(language, summary) : null;
  const ruleText =
    schedule.kind === 'daily'
      ? null
      : (formatPeriod(language, summary) ?? formatRule(language, schedule));
  return [amountText, ruleText].filter(Boolean).join(' · ');
}

/** The label of the control that opens one day of `goal`. */
export function getEditLabelKey(goal: Goal) {
  return getActiveRule(goal).target === undefined ? 'goals.day.edit' : 'goals.day.editAmount';
}

function formatNextDueDay({ t, format }: Language, history: GoalHistory, today: IsoDate) {
  const ordinal = findNextOpenDay(history, dayOrdinal(today) + 1);
  if (ordinal === null) return undefined;
  const isWithinWeek = ordinal - dayOrdinal(today) < DAYS_PER_WEEK;
  return t('goals.nextOn', {
    date: format.date(dateOfOrdinal(ordinal), isWithinWeek ? 'weekday' : 'shortMonthAndDay'),
  });
}

/** The two lines beside the ring in a Goal's detail. */
export function describeToday(
  language: Language,
  history: GoalHistory,
  summary: GoalSummary,
): { title: string; hint?: string } {
  const { t } = language;
  if (!summary.isStarted) return { title: formatGoalStatus(language, summary) };
  if (summary.value === 'skipped')
    return { title: t('goals.skippedToday'), hint: t('goals.streakKept') };
  if (!summary.isDue && summary.amount === 0) {
    return summary.schedule.kind === 'paused'
      ? { title: t('goals.paused'), hint: t('goals.streakKept') }
      : { title: t('goals.restDay'), hint: formatNextDueDay(language, history, summary.day) };
  }

  const isPausePending = isPaused(summary.goal) && summary.schedule.kind !== 'paused';
  const scheduleHint = isPausePending
    ? t('goals.pausedFromTomorrow')
    : formatPeriod(language, summary);
  const amountText = formatAmount(language, summary);
  if (amountText) return { title: amountText, hint: scheduleHint ?? t('goals.addOneHint') };
  return summary.isCompleted
    ? { title: t('goals.checkedToday'), hint: scheduleHint ?? t('goals.undoHint') }
    : { title: t('goals.checkInToday'), hint: scheduleHint ?? t('goals.pastDayHint') };
}
