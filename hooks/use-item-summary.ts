import type { IsoDate } from '@/domain/calendar/iso-date';
import { localTime } from '@/domain/calendar/local-time';
import { countDay, countToDate } from '@/domain/days/count';
import type { KindedItem } from '@/domain/records/kinds';
import { describeOccasion } from '@/services/days/occasion-wording';
import { countText } from '@/services/language/wording';
import { formatAbsoluteTarget } from '@/services/moments/format';

import { useLanguage } from './use-language';
import { useToday, useZone } from './use-today';

/**
 * Returns a one-line date summary of `item`, for lists that mix item kinds. A Day counts to
 * `occurrence` if it is given, and otherwise to its next one.
 */
export function useItemSummary({ kind, item }: KindedItem, occurrence?: IsoDate): string {
  const language = useLanguage();
  const today = useToday();
  const zone = useZone();
  const { t, format } = language;

  if (kind === 'entry') return format.date(item.date, 'full');
  if (kind === 'goal')
    return t('search.goalSince', { date: format.date(item.startDate, 'medium') });
  if (kind === 'moment') {
    return formatAbsoluteTarget(language, localTime(Date.parse(item.targetAt), zone));
  }
  const count = occurrence ? countToDate(occurrence, today) : countDay(item, today);
  const { label } = describeOccasion(language, item, count.target, today);
  return [countText(language, count), format.date(count.target, 'full'), label]
    .filter(Boolean)
    .join(' · ');
}
