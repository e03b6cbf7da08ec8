import type { Holiday } from './catalogue';

export interface Audience {
  readonly languageCode: string;
  /** An ISO 3166 code. */
  readonly region: string | null;
}

const CHINESE_CALENDAR_REGIONS = ['CN', 'HK', 'MO', 'TW'];

const MAIN_CHINESE_FESTIVALS: readonly Holiday[] = [
  'springFestival',
  'pureBrightness',
  'dragonBoatFestival',
  'midAutumnFestival',
];

// prettier-ignore
const CHRISTMAS_AND_EASTER_REGIONS = [
  'AR', 'AT', 'AU', 'BE', 'BR', 'CA', 'CH', 'CL', 'CO', 'CZ', 'DE', 'DK', 'ES', 'FI', 'FR',
  'GB', 'HU', 'IE', 'IT', 'KE', 'MX', 'NL', 'NO', 'NZ', 'PH', 'PL', 'PT', 'SE', 'US', 'ZA',
];

const REGIONAL_HOLIDAYS: readonly { regions: string[]; holidays: readonly Holiday[] }[] = [
  { regions: CHRISTMAS_AND_EASTER_REGIONS, holidays: ['easter', 'christmas'] },
  { regions: ['US'], holidays: ['mothersDay', 'independenceDayUs', 'halloween', 'thanksgivingUs'] },
  { regions: ['CA'], holidays: ['mothersDay', 'canadaDay', 'thanksgivingCanada', 'halloween'] },
  { regions: ['GB', 'IE'], holidays: ['motheringSunday', 'fathersDay', 'halloween'] },
  { regions: ['IE'], holidays: ['stPatricksDay'] },
  { regions: ['AU', 'NZ'], holidays: ['mothersDay', 'fathersDayAustralia'] },
  { regions: ['CN'], holidays: ['mayDay', 'nationalDayChina'] },
  { regions: ['HK', 'MO', 'MY', 'SG'], holidays: ['springFestival', 'mothersDay', 'christmas'] },
];

export function usesChineseCalendar({ languageCode, region }: Audience): boolean {
  return languageCode === 'zh' || CHINESE_CALENDAR_REGIONS.includes(region ?? '');
}

/** The holidays from which the empty Days list takes its starters. */
export function listPopularHolidays(audience: Audience): Holiday[] {
  const regional = REGIONAL_HOLIDAYS.filter(({ regions }) =>
    regions.includes(audience.region ?? ''),
  );
  const holidays = new Set<Holiday>([
    'newYearsDay',
    'valentinesDay',
    ...regional.flatMap((entry) => entry.holidays),
    ...(usesChineseCalendar(audience) ? MAIN_CHINESE_FESTIVALS : []),
  ]);
  return [...holidays];
}
