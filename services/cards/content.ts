import { OCCASION_ICONS } from '@/constants/occasions';
import { dateParts, dayOrdinal, type IsoDate } from '@/domain/calendar/iso-date';
import { localTime, type Zone } from '@/domain/calendar/local-time';
import { getCardTone, type CardTone } from '@/domain/cards/style';
import { countDay } from '@/domain/days/count';
import { computeStreak } from '@/domain/goals/streak';
import { listRecentStatuses, type DayStatus } from '@/domain/goals/summary';
import { countMoment } from '@/domain/moments/countdown';
import type { Day, Entry, Goal, ItemKind, KindedItem, Moment } from '@/domain/records/kinds';
import type { Core } from '@/services/core';
import { describeDay } from '@/services/days/card-text';
import { describeCount } from '@/services/days/occasion-wording';
import { readGoalHistory } from '@/services/goals/history';
import { getStreakCaption } from '@/services/goals/wording';
import type { Language } from '@/services/language';
import { countdownText, countParts } from '@/services/language/wording';
import { formatAbsoluteTarget } from '@/services/moments/format';

/** Everything that a card shows of its item. Notes are private and never included. */
export interface CardContent {
  readonly kind: ItemKind;
  readonly tone: CardTone;
  readonly title: string;
  /** "8th anniversary". Absent when `title` includes it, as "Mum turns 65" does. */
  readonly occasion?: string;
  /** The large number. */
  readonly value: string;
  readonly caption: string;
  readonly subtitle?: string;
  /** An entry's full text, which each layout truncates. */
  readonly text?: string;
  /** The symbol key of a Goal, or of a Day's occasion. */
  readonly icon?: string;
  /** A Goal's status on each of the last seven days, oldest first. */
  readonly recentCheckIns?: readonly DayStatus[];
}

function buildDayContent(language: Language, day: Day, today: IsoDate): CardContent {
  const count = countDay(day, today);
  const { label, headline, isSentence } = describeCount(language, day, count, today);
  const hasSeparateLabel = label !== null && !isSentence;
  const { value, caption } = countParts(language, count);
  // Under the name of someone who has died, "days left" reads as time left to live.
  const isUpcomingMemorial = day.occasion === 'memorial' && count.direction === 'left';
  return {
    kind: 'day',
    tone: getCardTone(day),
    ...(hasSeparateLabel ? { title: day.title, occasion: label } : { title: headline }),
    value,
    caption: isUpcomingMemorial
      ? language.t('studio.memorialCaption', { count: count.days })
      : caption,
    subtitle: describeDay(language, day, count, today).dateSummary,
    icon: OCCASION_ICONS[day.occasion],
  };
}

export function buildMomentContent(
  language: Language,
  moment: Moment,
  now: number,
  zone: Zone,
): CardContent {
  const { t } = language;
  const countdown = countMoment(moment, now);
  const target = localTime(Date.parse(moment.targetAt), zone);
  return {
    kind: 'moment',
    tone: getCardTone(moment),
    title: moment.title,
    value: countdownText(language, countdown),
    caption: t(countdown.reached ? 'moments.elapsedCaption' : 'moments.remainingCaption'),
    // An absolute date, because "Tomorrow" would be wrong for whoever sees the image later.
    subtitle: formatAbsoluteTarget(language, target),
  };
}

function buildEntryContent({ format }: Language, entry: Entry): CardContent {
  const lines = entry.text.split('\n').map((line) => line.trim());
  return {
    kind: 'entry',
    tone: getCardTone(entry),
    title: format.date(entry.date, 'weekday'),
    value: String(dateParts(entry.date).day),
    caption: format.date(entry.date, 'monthAndYear'),
    text: lines.filter(Boolean).join('\n'),
  };
}

async function readGoalContent(core: Core, goal: Goal): Promise<CardContent> {
  const language = core.language();
  const today = core.time.today();
  const history = await readGoalHistory(core.library, goal);
  const { streak, bestStreak, completedCount } = computeStreak(history, dayOrdinal(today));
  return {
    kind: 'goal',
    tone: getCardTone(goal),
    title: goal.title,
    value: language.format.number(streak),
    caption: getStreakCaption(language, goal),
    subtitle: language.t('studio.goalTotals', { bestStreak, count: completedCount }),
    icon: goal.icon,
    recentCheckIns: listRecentStatuses(history, today),
  };
}

export async function readCardContent(
  core: Core,
  { kind, item }: KindedItem,
): Promise<CardContent> {
  switch (kind) {
    case 'day':
      return buildDayContent(core.language(), item, core.time.today());
    case 'moment':
      return buildMomentContent(core.language(), item, core.time.now(), core.time.zone);
    case 'entry':
      return buildEntryContent(core.language(), item);
    case 'goal':
      return readGoalContent(core, item);
  }
}
