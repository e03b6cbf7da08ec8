import { OCCASION_ICONS } from '@/constants/occasions';
import { getSymbolName } from '@/constants/sf-symbols';
import { accentOf } from '@/constants/theme';
import { daysBetween, type IsoDate } from '@/domain/calendar/iso-date';
import { localTime, omitSeconds, type Zone } from '@/domain/calendar/local-time';
import { countDay } from '@/domain/days/count';
import type { GoalSummary } from '@/domain/goals/summary';
import { countMoment } from '@/domain/moments/countdown';
import type { MomentSummary } from '@/domain/moments/list-order';
import type { DayTarget } from '@/domain/widgets/day-ranking';
import type { WidgetCover, WidgetItem } from '@/domain/widgets/feed';
import { describeCount } from '@/services/days/occasion-wording';
import {
  formatAmount,
  formatGoalStatus,
  formatStreak,
  getStreakCaption,
} from '@/services/goals/wording';
import type { Language } from '@/services/language';
import { countParts, countText } from '@/services/language/wording';
import { formatRelativeDate } from '@/services/moments/format';

export interface EntryContext {
  readonly language: Language;
  readonly zone: Zone;
  /** By photo id and by category id. */
  readonly covers: ReadonlyMap<string, WidgetCover>;
  readonly categoryColors: ReadonlyMap<string, string>;
  /** The start of the entry being built, and its local date. */
  readonly now: number;
  readonly today: IsoDate;
  /** True for the entry that never expires, whose text must not depend on `today`. */
  readonly isFallback: boolean;
}

function formatAbsoluteDate({ format }: Language, date: IsoDate) {
  return {
    valueText: format.date(date, 'medium'),
    figure: format.date(date, 'shortMonthAndDay'),
    caption: date.slice(0, 4),
  };
}

function getAppearance(icon: string, storedColor?: string | null) {
  const icons = { icon, symbol: getSymbolName(icon) };
  if (!storedColor) return icons;
  const { light, dark } = accentOf(storedColor);
  return { ...icons, color: { light, dark } };
}

export function buildDayItem(
  { day, target }: Pick<DayTarget, 'day' | 'target'>,
  context: EntryContext,
): WidgetItem {
  const { language, today, isFallback } = context;
  const cover = day.coverImageId && context.covers.get(day.coverImageId);
  const color = day.categoryId && context.categoryColors.get(day.categoryId);
  const identity = {
    id: day.id,
    kind: 'day',
    title: day.title,
    targetISO: target,
    ...getAppearance(OCCASION_ICONS[day.occasion], color),
    ...(cover && { cover }),
  } as const;
  if (isFallback) return { ...identity, ...formatAbsoluteDate(language, target) };

  const count = countDay(day, today);
  const { value, caption } = countParts(language, count);
  return {
    ...identity,
    title: describeCount(language, day, count, today).headline,
    valueText: countText(language, count),
    figure: value,
    caption: caption || language.format.date(target, 'noYear'),
    ...(target === today && {
      todayStyle: day.occasion === 'memorial' || day.occasion === 'deadline' ? 'plain' : 'confetti',
    }),
  };
}

/** The text names the target rather than the time left, because only iOS can redraw each second. */
export function buildMomentItem(moment: MomentSummary, context: EntryContext): WidgetItem {
  const { language, zone, now, today, isFallback } = context;
  const { id, title, targetAt } = moment;
  const identity = {
    id,
    kind: 'moment',
    title,
    targetISO: targetAt,
    ...getAppearance('timer-sand'),
  } as const;
  const target = localTime(Date.parse(targetAt), zone);
  if (isFallback) return { ...identity, ...formatAbsoluteDate(language, target.date) };

  const caption = formatRelativeDate(language, target.date, today);
  if (countMoment(moment, now).reached) {
    const reachedText = language.t('count.reached');
    return { ...identity, valueText: reachedText, figure: reachedText, caption };
  }
  // With seconds, the time would look like a stopped countdown.
  const timeText = language.format.time(omitSeconds(target.time));
  return {
    ...identity,
    valueText: `${caption} ${timeText}`,
    figure: timeText,
    caption,
    // The clock format has no unit above hours, which is unreadable beyond tomorrow.
    timerStyle: daysBetween(today, target.date) <= 1 ? 'clock' : 'relative',
  };
}

export function buildGoalItem(summary: GoalSummary, { language }: EntryContext): WidgetItem {
  const { goal, amount } = summary;
  const { target } = summary.schedule;
  return {
    id: goal.id,
    kind: 'goal',
    title: goal.title,
    targetISO: summary.day,
    valueText: formatAmount(language, summary) ?? formatStreak(language, summary),
    figure: language.format.number(summary.streak),
    caption: getStreakCaption(language, goal),
    isChecked: summary.isCompleted,
    ...getAppearance(goal.icon, goal.color),
    ...(target !== undefined && { quantity: { amount, target } }),
    ...(!summary.isStarted && { isDisabled: true, valueText: formatGoalStatus(language, summary) }),
  };
}
