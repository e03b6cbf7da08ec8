import type { Holiday } from '@/domain/holidays/catalogue';
import { useDayFilter } from '@/hooks/days/use-day-filter';
import { useAction } from '@/hooks/use-action';
import { useAppStore } from '@/hooks/use-services';
import { playCue } from '@/services/feedback';
import { addHolidays } from '@/services/holidays/add';
import { daysStore } from '@/stores/days-store';

/** Like any new Day, an added holiday takes the selected category and is scrolled into view. */
export function useAddHolidays() {
  const runAction = useAction();
  const { categoryId } = useDayFilter();
  const setScrollTarget = useAppStore(daysStore, (state) => state.setScrollTarget);
  return (holidays: readonly Holiday[], onAdded: () => void) =>
    runAction(async (services) => {
      const [firstId] = await addHolidays(services, holidays, categoryId);
      if (!firstId) return;
      playCue(services, 'save');
      setScrollTarget(firstId);
      onAdded();
    });
}
