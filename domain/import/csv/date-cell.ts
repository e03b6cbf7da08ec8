import { readWrittenDate, type WrittenDate } from '@/domain/calendar/written-date';
import { toAsciiDigits } from '@/domain/digits';
import { removeTimeSuffix } from '@/domain/import/date-text';
import { PLACEHOLDER_YEAR } from '@/domain/days/schedule';

const DIRECTION_MARK = /[\u061c\u200e\u200f]/g;
const HIJRI_YEAR = /\b1[34]\d\d\b/;
/** Outlook writes `0/0/00` for a date that is not set. */
const UNSET_DATE = /^0+([-/.]0+)*$/;
const NUMERIC_MONTH_AND_DAY = /^\d\d?[-/.]\d\d?\.?$/;

const CHINESE_DIGITS = '〇一二三四五六七八九';
const CHINESE_WORD_DATE =
  /([正冬腊臘]|[一二三四五六七八九十\d]+)月\s*(初?)([一二三四五六七八九十廿卅\d]+)([日号號]?)/;
const NUMBER_BY_MONTH_NAME = new Map([
  ['正', 1],
  ['冬', 11],
  ['腊', 12],
  ['臘', 12],
]);

/** A year around 1400 in Arabic or Persian digits is not a Gregorian one. */
export function isHijriDate(dateText: string): boolean {
  return !HIJRI_YEAR.test(dateText) && HIJRI_YEAR.test(toAsciiDigits(dateText));
}

/** A Hijri date keeps its digits, by which it is recognized later. */
function convertDigits(text: string): string {
  return isHijriDate(text) ? text : toAsciiDigits(text);
}

/** Parses 八, 十五, 廿三, 三十 or 一九五〇. */
function parseChineseNumber(numeral: string): number {
  const digits = numeral
    .replace('廿', '二十')
    .replace('卅', '三十')
    .replace(/^十/, '一十')
    .replace(/十$/, '〇')
    .replace('十', '')
    .replaceAll('零', '〇');
  return Number(digits.replace(/\D/g, (digit) => String(CHINESE_DIGITS.indexOf(digit))));
}

/** Rewrites 腊月初八 as 农历12月8日. A day in words without 日 or 号 is lunar by convention. */
function convertChineseWords(text: string): string {
  const match = CHINESE_WORD_DATE.exec(text);
  if (!match) return text;
  const [words, month = '', dayPrefix, day = '', daySuffix] = match;
  const monthOfName = NUMBER_BY_MONTH_NAME.get(month);
  const isLunar = monthOfName || dayPrefix || /[廿卅]/.test(day) || (!daySuffix && /\D/.test(day));
  const numericText = text
    .replace(words, `${monthOfName ?? parseChineseNumber(month)}月${parseChineseNumber(day)}日`)
    .replace(/[〇零一二三四五六七八九]{4}(?=年)/, (year) => String(parseChineseNumber(year)));
  return isLunar && !text.includes('农历') ? `农历${numericText}` : numericText;
}

/** Returns `cell` in Latin digits and without a time of day, or an empty string for no date. */
export function normalizeDateCell(cell: string): string {
  const latinText = convertDigits(cell.trim().normalize('NFKC').replace(DIRECTION_MARK, ''));
  const dateText = convertChineseWords(removeTimeSuffix(latinText));
  return UNSET_DATE.test(dateText) ? '' : dateText;
}

/** Reads `7/19` or `19.07.` as a date in the placeholder year. */
export function readNumericMonthAndDay(dateText: string): WrittenDate | null {
  if (!NUMERIC_MONTH_AND_DAY.test(dateText)) return null;
  return readWrittenDate(`${dateText} ${PLACEHOLDER_YEAR}`);
}
