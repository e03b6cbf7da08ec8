import { usesChineseCalendar } from '@/domain/holidays/regions';
import { useAudience } from '@/hooks/holidays/use-audience';
import { HAS_LUNAR_DAY_QUERY } from '@/stores/calendar-queries';

import { useQuery } from './use-query';
import { useSetting } from './use-setting';

/** Whether the Calendar shows lunar dates: by default, to Chinese users and owners of a lunar Day. */
export function useShowsLunarDates(): boolean {
  const setting = useSetting('calendarLunar');
  const audience = useAudience();
  const hasLunarDay = useQuery(HAS_LUNAR_DAY_QUERY).data ?? false;
  return setting ?? (usesChineseCalendar(audience) || hasLunarDay);
}
