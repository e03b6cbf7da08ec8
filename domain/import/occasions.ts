import type { Day } from '@/domain/records/kinds';

import type { OccasionType } from './types';

type Occasion = Day['occasion'];

const OCCASION_PATTERNS: readonly (readonly [Occasion, RegExp])[] = [
  ['birthday', /\b(birthdays?|bday)\b|生日/i],
  ['anniversary', /\banniversar(y|ies)\b|纪念日|紀念日/i],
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

/** Returns the occasion that a source's `label` names, unless it names none or several. */
export function findOccasion(label: string): Occasion | undefined {
  const matches = OCCASION_PATTERNS.filter(([, pattern]) => pattern.test(label));
  return matches.length === 1 ? matches[0]?.[0] : undefined;
}
