import { holidays as chineseStrings } from '@/constants/strings/zh/holidays';
import type { IsoDate } from '@/domain/calendar/iso-date';
import { listFestivalsOn } from '@/domain/holidays/schedule';
import { toLunar } from '@/domain/lunar/lunar-date';
import { lunarCellName } from '@/domain/lunar/names';
import { formatLunarCaption } from '@/services/days/wording';
import type { Language } from '@/services/language';

/** Printed calendars abbreviate a festival to this many characters: 中秋 for 中秋节. */
const CELL_LABEL_LENGTH = 2;

interface LunarDateText {
  /** The festival, solar term or lunar day. It is Chinese in every language, to fit a cell. */
  readonly cellLabel: string;
  readonly isFestival: boolean;
  /** The lunar date, then any festival and solar term, in the app's language. */
  readonly descriptions: readonly string[];
}

/** Null outside the lunar table. */
export function describeLunarDate(language: Language, date: IsoDate): LunarDateText | null {
  const lunarDate = toLunar(date);
  if (!lunarDate) return null;
  const festivals = listFestivalsOn(date);
  return {
    cellLabel: festivals[0]
      ? chineseStrings.names[festivals[0]].slice(0, CELL_LABEL_LENGTH)
      : lunarCellName(lunarDate),
    isFestival: festivals.length > 0,
    descriptions: [
      formatLunarCaption(language, lunarDate),
      ...festivals.map((holiday) => language.t(`holidays.names.${holiday}`)),
    ],
  };
}
