import { DAYS_PER_WEEK } from '@/constants/time';
import { addDays, type IsoDate } from '@/domain/calendar/iso-date';

import { useLanguage } from './use-language';

const A_SUNDAY: IsoDate = '2023-01-01';

/** Starting with the locale's first weekday. */
export function useWeekdayInitials(): string[] {
  const { format } = useLanguage();
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) =>
    format.date(addDays(A_SUNDAY, format.firstWeekday + index), 'weekdayInitial'),
  );
}
