import { addDays, type IsoDate } from '@/domain/calendar/iso-date';
import { RECENT_DAY_COUNT } from '@/domain/goals/history';
import { useLanguage } from '@/hooks/use-language';
import { useToday } from '@/hooks/use-today';

export interface RecentDay {
  readonly date: IsoDate;
  readonly weekdayInitial: string;
}

/** The days that a Goal's row shows, oldest first and ending today. */
export function useRecentDays(): readonly RecentDay[] {
  const { format } = useLanguage();
  const today = useToday();
  return Array.from({ length: RECENT_DAY_COUNT }, (_, index) => {
    const date = addDays(today, index + 1 - RECENT_DAY_COUNT);
    return { date, weekdayInitial: format.date(date, 'weekdayInitial') };
  });
}
