import type { IsoDate } from '@/domain/calendar/iso-date';
import { computeOccasionAge, type OccasionAge, type OccasionDay } from '@/domain/days/occasion-age';
import type { Day } from '@/domain/records/kinds';
import type { Language } from '@/services/language';

export interface OccasionText {
  /** "turns 65", "turned 64", "8th anniversary" or "11 weeks 3 days". Null with nothing to count. */
  readonly label: string | null;
  /** "Mum turns 65" or "Wedding · 8th anniversary". The title alone when `label` is null. */
  readonly headline: string;
}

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
        age.amount > 0 && t(`days.age.${age.type}`, { count: age.amount }),
        age.days > 0 && t('count.days', { count: age.days }),
      ]
        .filter(Boolean)
        .join(' ');
  }
}

/** What the Day's occasion says on `date`. `today` decides the tense. */
export function describeOccasion(
  language: Language,
  day: OccasionDay & Pick<Day, 'title'>,
  date: IsoDate,
  today: IsoDate,
): OccasionText {
  const { title, occasion } = day;
  const age = computeOccasionAge(day, date);
  if (!age) return { label: null, headline: title };
  const label = formatAge(language, occasion, age, date < today);
  const isSentence =
    occasion === 'birthday' && age.type === 'anniversary' && !BIRTH_WORDS.test(title);
  return { label, headline: isSentence ? `${title} ${label}` : `${title} · ${label}` };
}
