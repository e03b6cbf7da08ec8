import { localTime } from '@/domain/calendar/local-time';
import { countDay } from '@/domain/days/count';
import type { KindedItem } from '@/domain/records/kinds';
import { countText } from '@/services/language/wording';
import { formatAbsoluteTarget } from '@/services/moments/format';

import { useLanguage } from './use-language';
import { useToday, useZone } from './use-today';

/** Returns a one-line date summary of `item`, for lists that mix item kinds. */
export function useItemSummary({ kind, item }: KindedItem): string {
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
  const count = countDay(item, today);
  return `${countText(language, count)} · ${format.date(count.target, 'full')}`;
}
