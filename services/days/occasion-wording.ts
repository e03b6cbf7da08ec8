import type { IsoDate } from '@/domain/calendar/iso-date';
import type { DayCount } from '@/domain/days/count';
import type { Milestone } from '@/domain/days/milestones';
import { computeOccasionAge, type OccasionAge, type OccasionDay } from '@/domain/days/occasion-age';
import type { Day } from '@/domain/records/kinds';
import type { Language } from '@/services/language';

export interface OccasionText {
  /** "turns 65", "turned 64", "8th anniversary" or "11 weeks 3 days". Null with nothing to count. */
  readonly label: string | null;
  /** "Mum turns 65" or "Wedding · 8th anniversary". The title alone when `label` is null. */
  readonly headline: string;
  /** Whether the title is the subject of `label`, so that they cannot be shown apart. */
  readonly isSentence: boolean;
}

type TitledDay = OccasionDay & Pick<Day, 'title'>;

const ORDINAL_FORMS = ['other', 'one', 'two', 'few'] as const;

/** "Mum's birthday turns 65" is no sentence, so such a title is kept apart from its label. */
const BIRTH_WORDS = /\b(birth|b-?day|born)|生日|出生|诞|寿/i;

/** "11th". Written out, because creating an `Intl.PluralRules` is too slow for a list row. */
export function formatOrdinal({ t }: Language, value: number): string {
  const isTeen = Math.floor(value / 10) % 10 === 1;
  const form = (!isTeen && ORDINAL_FORMS[value % 10]) || 'other';
  return t(`days.ordinal.${form}`, { value });
}

function formatAnniversary(
  language: Language,
  occasion: Day['occasion'],
  count: number,
  isPast: boolean,
): string {
  const { t } = language;
  switch (occasion) {
    case 'birthday':
      return t(isPast ? 'days.age.turned' : 'days.age.turns', { count });
    case 'anniversary':
      return t('days.age.anniversary', { nth: formatOrdinal(language, count) });
    case 'memorial':
      return t('days.age.memorial', { count });
    case 'event':
    case 'deadline':
    case 'holiday':
      return t('days.detail.years', { count });
  }
}

function formatAge(
  language: Language,
  occasion: Day['occasion'],
  age: OccasionAge,
  isPast: boolean,
): string {
  const { t } = language;
  switch (age.type) {
    case 'anniversary':
      return formatAnniversary(language, occasion, age.years, isPast);
    case 'years':
      return t('days.age.years', { count: age.years });
    case 'weeks':
    case 'months':
      return [
        age.amount > 0 &&
          t(age.type === 'weeks' ? 'days.period.weekly' : 'days.period.monthly', {
            count: age.amount,
          }),
        age.days > 0 && t('count.days', { count: age.days }),
      ]
        .filter(Boolean)
        .join(' ');
  }
}

export function joinTitleAndLabel(title: string, label: string): OccasionText {
  return { label, headline: `${title} · ${label}`, isSentence: false };
}

/** What the Day's occasion says on `date`. `today` decides the tense. */
export function describeOccasion(
  language: Language,
  day: TitledDay,
  date: IsoDate,
  today: IsoDate,
): OccasionText {
  const { title, occasion } = day;
  const age = computeOccasionAge(day, date);
  if (!age) return { label: null, headline: title, isSentence: false };
  const label = formatAge(language, occasion, age, date < today);
  const isSentence =
    occasion === 'birthday' && age.type === 'anniversary' && !BIRTH_WORDS.test(title);
  return isSentence
    ? { label, headline: `${title} ${label}`, isSentence }
    : joinTitleAndLabel(title, label);
}

/** The text that goes with `count`: for its target, or for today when it counts up. */
export function describeCount(
  language: Language,
  day: TitledDay,
  count: DayCount,
  today: IsoDate,
): OccasionText {
  return describeOccasion(language, day, count.direction === 'since' ? today : count.target, today);
}

/** "11 weeks 4 days" or "7 months". Null unless `day` is the birthday of a child under two. */
export function formatInfantAge(
  language: Language,
  day: OccasionDay,
  today: IsoDate,
): string | null {
  const age = day.occasion === 'birthday' ? computeOccasionAge(day, today) : null;
  if (age?.type !== 'weeks' && age?.type !== 'months') return null;
  return formatAge(language, day.occasion, age, false);
}

/** "100 days", or a whole year in the occasion's words. */
export function formatMilestone(
  language: Language,
  { occasion }: OccasionDay,
  { unit, amount }: Milestone,
): string {
  if (unit === 'days') return language.t('count.days', { count: amount });
  return formatAnniversary(language, occasion, amount, false);
}
