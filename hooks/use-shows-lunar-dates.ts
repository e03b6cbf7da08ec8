import { usesChineseCalendar } from '@/domain/holidays/regions';
import { useAudience } from '@/hooks/holidays/use-audience';
import { HAS_LUNAR_DAY_QUERY } from '@/stores/calendar-queries';

import { useQuery } from './use-query';
import { useSetting } from './use-setting';

/**
 * Whether the Calendar shows lunar dates: by default, to Chinese users and owners of a lunar Day.
 * Undefined while that is being read.
 */
export function useShowsLunarDates(): boolean | undefined {
  const setting = useSetting('calendarLunar');
  const audience = useAudience();
  const { status, data: hasLunarDay = false } = useQuery(HAS_LUNAR_DAY_QUERY);
  if (status === 'loading') return undefined;
  return setting ?? (usesChineseCalendar(audience) || hasLunarDay);
}
