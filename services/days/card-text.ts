import { daysBetween, type IsoDate } from '@/domain/calendar/iso-date';
import type { DayCount } from '@/domain/days/count';
import type { DaySummary } from '@/domain/days/list';
import { nextMilestones } from '@/domain/days/milestones';
import { getLunarDateAt } from '@/domain/days/occurrences';
import type { Language } from '@/services/language';
import type { DateStyle } from '@/services/language/format';
import { countText } from '@/services/language/wording';

import { describeCount, formatInfantAge, formatMilestone } from './occasion-wording';
import { formatLunarCaption } from './wording';

const DAYS_PER_YEAR = 365;
const WORD_JOINER = '\u2060';
const NO_BREAK_SPACE = '\u00a0';

const joinPresent = (parts: readonly unknown[], separator: string) =>
  parts.filter(Boolean).join(separator);

/** A near repeat omits its year, and a date over a year ago omits its weekday. */
function chooseDateStyle({ repeat }: DaySummary, { days, direction }: DayCount): DateStyle {
  const isWithinYear = days < DAYS_PER_YEAR;
  if (direction === 'since') return isWithinYear ? 'full' : 'medium';
  return isWithinYear && repeat !== 'none' ? 'noYear' : 'full';
}

/** Chinese can break between any two characters. */
function preventLineBreaks({ code }: Language, text: string): string {
  const unspaced = text.replaceAll(' ', NO_BREAK_SPACE);
  return code === 'zh' ? [...unspaced].join(WORD_JOINER) : unspaced;
}

/** "100 days on 28 Jan". A repeat also gives its days since, which its large number does not. */
function formatNextMilestone(language: Language, day: DaySummary, today: IsoDate): string | null {
  const { t, format } = language;
  const [next] = day.date < today ? nextMilestones(day, today, 1) : [];
  if (!next) return null;
  const date = format.date(next.date, 'shortMonthAndDay');
  const milestone = formatMilestone(language, day, next);
  // "12 years on" cannot be followed by "on" or "today".
  if (day.occasion === 'memorial') {
    return `${milestone} · ${next.date === today ? t('count.today') : date}`;
  }
  if (next.date === today) return t('days.card.milestoneToday', { milestone });
  if (day.repeat === 'none') return t('days.card.milestone', { milestone, date });
  const count = daysBetween(day.date, today);
  if (daysBetween(today, next.date) >= DAYS_PER_YEAR) return t('count.since', { count });
  const elapsed = t('count.days', { count });
  return t('days.card.elapsedAndMilestone', { elapsed, amount: next.amount, date });
}

/** The texts under a card's title, and the sentence that a screen reader announces for the card. */
export function describeDay(
  language: Language,
  day: DaySummary,
  count: DayCount,
  today: IsoDate,
  categoryName?: string,
) {
  const { t, format } = language;
  const dateText = format.date(count.target, chooseDateStyle(day, count));
  const lunarDate = getLunarDateAt(day, count.target);
  const lunarText = lunarDate && formatLunarCaption(language, lunarDate);
  const infantAge = formatInfantAge(language, day, today);
  const { label } = describeCount(language, day, count, today);
  const occasionText = label === infantAge ? null : label;
  const milestoneText = formatNextMilestone(language, day, today);
  const dateLine = joinPresent(
    [dateText, occasionText && preventLineBreaks(language, occasionText)],
    ' · ',
  );
  return {
    /** The lines that go under the occasion's headline, which they do not repeat. */
    dateSummary: joinPresent([dateText, lunarText, infantAge !== label && infantAge], '\n'),
    /** The date, the occasion and the next milestone. */
    subtitle: joinPresent([dateLine, lunarText, infantAge, milestoneText], '\n'),
    sentence: joinPresent(
      [
        day.title,
        countText(language, count),
        format.date(count.target, 'spoken'),
        lunarText,
        occasionText,
        infantAge,
        milestoneText,
        categoryName,
        day.pinned && t('days.card.pinned'),
      ],
      ', ',
    ),
  };
}
