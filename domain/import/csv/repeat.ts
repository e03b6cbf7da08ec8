import { LIMITS } from '@/constants/limits';
import { ImportError } from '@/domain/import/errors';
import type { Day } from '@/domain/records/kinds';

export type CsvRepeat = Pick<Day, 'repeat' | 'repeatInterval'>;

/** A pattern's first group, when it matches, replaces the interval beside it. */
const REPEAT_PATTERNS: readonly (readonly [RegExp, Day['repeat'], number])[] = [
  [/^(?:none|never|once|无|不重复)$/i, 'none', 1],
  [/^(?:yearly|annual|annually|(?:every|每)? ?(\d+)? ?(?:years?|年))$/i, 'yearly', 1],
  [/^(?:monthly|(?:every|每)? ?(\d+)? ?(?:months?|个?月))$/i, 'monthly', 1],
  [/^(?:weekly|(?:every|每)? ?(\d+)? ?(?:weeks?|周))$/i, 'weekly', 1],
  [/^(?:daily|(?:every|每)? ?(\d+)? ?(?:days?|天|日))$/i, 'daily', 1],
  [/^(?:fortnightly|每两周)$/i, 'weekly', 2],
  [/^(?:quarterly|每季度)$/i, 'monthly', 3],
];

export function parseRepeatCell(cell: string): CsvRepeat {
  for (const [pattern, repeat, defaultInterval] of REPEAT_PATTERNS) {
    const match = pattern.exec(cell);
    if (!match) continue;
    const repeatInterval = Number(match[1] ?? defaultInterval);
    if (repeatInterval < 1 || repeatInterval > LIMITS.repeatInterval) {
      throw new ImportError('invalidInterval', match[1]);
    }
    return { repeat, repeatInterval };
  }
  throw new ImportError('invalidRepeat', cell);
}
