import { SOLAR_TERMS, type SolarTerm } from '@/domain/lunar/solar-terms';

export type HolidayRule =
  | { readonly type: 'date' | 'lunar'; readonly month: number; readonly day: number }
  | {
      readonly type: 'weekday';
      readonly month: number;
      /** ISO numbering: Monday is 1. */
      readonly weekday: number;
      readonly ordinal: 1 | 2 | 3 | 4;
    }
  | { readonly type: 'easter'; readonly offsetDays: number }
  | { readonly type: 'solarTerm'; readonly term: SolarTerm };

const MONDAY = 1;
const THURSDAY = 4;
const SUNDAY = 7;

const CHINESE_FESTIVALS = {
  springFestival: { type: 'lunar', month: 1, day: 1 },
  lanternFestival: { type: 'lunar', month: 1, day: 15 },
  dragonBoatFestival: { type: 'lunar', month: 5, day: 5 },
  qixi: { type: 'lunar', month: 7, day: 7 },
  ghostFestival: { type: 'lunar', month: 7, day: 15 },
  midAutumnFestival: { type: 'lunar', month: 8, day: 15 },
  doubleNinthFestival: { type: 'lunar', month: 9, day: 9 },
  labaFestival: { type: 'lunar', month: 12, day: 8 },
  littleNewYearNorth: { type: 'lunar', month: 12, day: 23 },
  littleNewYearSouth: { type: 'lunar', month: 12, day: 24 },
  // Day 30 falls on day 29 in a short month.
  lunarNewYearsEve: { type: 'lunar', month: 12, day: 30 },
} satisfies Record<string, HolidayRule>;

const WORLD_HOLIDAYS = {
  newYearsDay: { type: 'date', month: 1, day: 1 },
  orthodoxChristmas: { type: 'date', month: 1, day: 7 },
  valentinesDay: { type: 'date', month: 2, day: 14 },
  womensDay: { type: 'date', month: 3, day: 8 },
  stPatricksDay: { type: 'date', month: 3, day: 17 },
  motheringSunday: { type: 'easter', offsetDays: -21 },
  goodFriday: { type: 'easter', offsetDays: -2 },
  easter: { type: 'easter', offsetDays: 0 },
  mayDay: { type: 'date', month: 5, day: 1 },
  mothersDay: { type: 'weekday', month: 5, weekday: SUNDAY, ordinal: 2 },
  childrensDay: { type: 'date', month: 6, day: 1 },
  fathersDay: { type: 'weekday', month: 6, weekday: SUNDAY, ordinal: 3 },
  canadaDay: { type: 'date', month: 7, day: 1 },
  independenceDayUs: { type: 'date', month: 7, day: 4 },
  fathersDayAustralia: { type: 'weekday', month: 9, weekday: SUNDAY, ordinal: 1 },
  laborDayUs: { type: 'weekday', month: 9, weekday: MONDAY, ordinal: 1 },
  nationalDayChina: { type: 'date', month: 10, day: 1 },
  thanksgivingCanada: { type: 'weekday', month: 10, weekday: MONDAY, ordinal: 2 },
  halloween: { type: 'date', month: 10, day: 31 },
  thanksgivingUs: { type: 'weekday', month: 11, weekday: THURSDAY, ordinal: 4 },
  christmasEve: { type: 'date', month: 12, day: 24 },
  christmas: { type: 'date', month: 12, day: 25 },
  newYearsEve: { type: 'date', month: 12, day: 31 },
} satisfies Record<string, HolidayRule>;

const SOLAR_TERM_RULES = Object.fromEntries(
  SOLAR_TERMS.map((term) => [term, { type: 'solarTerm', term }]),
) as Record<SolarTerm, HolidayRule>;

/** The ids of stored Days are derived from these names, so a name must never change. */
export type Holiday = keyof typeof CHINESE_FESTIVALS | keyof typeof WORLD_HOLIDAYS | SolarTerm;

export const HOLIDAY_RULES: Readonly<Record<Holiday, HolidayRule>> = {
  ...CHINESE_FESTIVALS,
  ...WORLD_HOLIDAYS,
  ...SOLAR_TERM_RULES,
};

export const HOLIDAYS = Object.keys(HOLIDAY_RULES) as Holiday[];
export const LUNAR_FESTIVALS = Object.keys(CHINESE_FESTIVALS) as Holiday[];

export const MOURNING_HOLIDAYS: readonly Holiday[] = [
  'pureBrightness',
  'ghostFestival',
  'goodFriday',
];

export const HOLIDAY_GROUPS = ['chinese', 'world', 'solarTerms'] as const;
export type HolidayGroup = (typeof HOLIDAY_GROUPS)[number];

/** Qingming and the Winter Solstice are both festivals and solar terms. */
export const HOLIDAYS_BY_GROUP: Readonly<Record<HolidayGroup, readonly Holiday[]>> = {
  chinese: [...LUNAR_FESTIVALS, 'pureBrightness', 'winterSolstice'],
  world: Object.keys(WORLD_HOLIDAYS) as Holiday[],
  solarTerms: SOLAR_TERMS,
};

/** Holidays whose name has another date elsewhere, so the list says where each applies. */
const REGIONAL_VARIANTS = [
  'motheringSunday',
  'goodFriday',
  'easter',
  'mothersDay',
  'childrensDay',
  'fathersDay',
  'independenceDayUs',
  'fathersDayAustralia',
  'laborDayUs',
  'nationalDayChina',
  'thanksgivingCanada',
  'thanksgivingUs',
] as const satisfies Holiday[];

export function isRegionalVariant(holiday: Holiday): holiday is (typeof REGIONAL_VARIANTS)[number] {
  return (REGIONAL_VARIANTS as readonly Holiday[]).includes(holiday);
}
