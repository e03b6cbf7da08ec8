import type { Day } from '@/domain/records/kinds';

import type { OccasionType } from './types';

type Occasion = Day['occasion'];

const OCCASION_PATTERNS: readonly (readonly [Occasion, RegExp])[] = [
  ['birthday', /\b(birthdays?|bday)\b|生日/i],
  ['anniversary', /\b(?<!death )anniversar(y|ies)\b|纪念日|紀念日/i],
  ['memorial', /\b(memorials?|death|deathdate)\b|忌日/i],
  ['deadline', /\bdeadlines?\b|截止/i],
  ['holiday', /\bholidays?\b|节假?日|節假?日/i],
];

export const OCCASION_BY_TYPE: Readonly<Record<OccasionType, Occasion>> = {
  birthday: 'birthday',
  anniversary: 'anniversary',
  memorial: 'memorial',
  nameDay: 'event',
  other: 'event',
};

export const PERSONAL_OCCASIONS = ['birthday', 'anniversary', 'memorial'] as const;

/** These repeat yearly, and one person can have each of them. */
export function isPersonalOccasion(
  occasion?: string,
): occasion is (typeof PERSONAL_OCCASIONS)[number] {
  return PERSONAL_OCCASIONS.some((personal) => personal === occasion);
}

function listOccasions(label: string): Occasion[] {
  return OCCASION_PATTERNS.flatMap(([occasion, pattern]) => (pattern.test(label) ? occasion : []));
}

/** Returns the occasion that a source's `label` names, unless it names none or several. */
export function findOccasion(label: string): Occasion | undefined {
  const occasions = listOccasions(label);
  return occasions.length === 1 ? occasions[0] : undefined;
}

/** A calendar of birthdays also holds the contacts' anniversaries, which only their titles name. */
export function findCalendarOccasion(calendarName: string, title: string): Occasion | undefined {
  const isPersonalCalendar = listOccasions(calendarName).some(isPersonalOccasion);
  const titleOccasion = isPersonalCalendar ? findOccasion(title) : undefined;
  return isPersonalOccasion(titleOccasion) ? titleOccasion : findOccasion(calendarName);
}
