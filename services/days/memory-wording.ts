import type { IsoDate } from '@/domain/calendar/iso-date';
import type { DayArrival } from '@/domain/days/arrival';
import { computeMemoryCount } from '@/domain/days/memory-dates';
import type { Day } from '@/domain/records/kinds';
import type { Language } from '@/services/language';

import {
  describeOccasion,
  formatMilestone,
  joinTitleAndLabel,
  type OccasionText,
} from './occasion-wording';

/** The age or count of `day` on an entry's `date`, such as "Mia was born · 11 weeks 3 days". */
export function describeLinkedDay(
  language: Language,
  day: Day,
  date: IsoDate,
  today: IsoDate,
): OccasionText {
  const occasionText = describeOccasion(language, day, date, today);
  const count = occasionText.label === null ? computeMemoryCount(day, date) : null;
  if (!count) return occasionText;
  const key = count.type === 'elapsed' ? 'count.days' : (`today.link.${count.type}` as const);
  return joinTitleAndLabel(day.title, language.t(key, { count: count.days }));
}

/** "Mum turns 65" or "Together · 1,000 days". */
export function formatArrival(language: Language, { day, date, milestone }: DayArrival): string {
  return milestone?.unit === 'days'
    ? joinTitleAndLabel(day.title, formatMilestone(language, day, milestone)).headline
    : describeOccasion(language, day, date, date).headline;
}
