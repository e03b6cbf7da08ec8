import { isIsoDate } from '@/domain/calendar/iso-date';
import { ALL_CATEGORIES } from '@/domain/days/list';
import { getOccasionDefaults } from '@/domain/days/occasion-defaults';
import { DEFAULT_DAY } from '@/domain/records/defaults';
import { useDayFilter } from '@/hooks/days/use-day-filter';
import { useLanguage } from '@/hooks/use-language';
import { useRetainedValue } from '@/hooks/use-retained-state';
import { useAppStore, useServices } from '@/hooks/use-services';
import { daysStore } from '@/stores/days-store';

import DayEditor from './day-editor';
import type { DayFormValues } from './day-form';

interface Props {
  readonly date?: unknown;
  readonly starter?: 'birthday';
}

/** `date` comes from a link, so an invalid value falls back to today. */
export default function NewDay({ date, starter }: Props) {
  const { t } = useLanguage();
  const { ports, time } = useServices();
  const { categoryId, setFilter } = useDayFilter();
  const setScrollTarget = useAppStore(daysStore, (state) => state.setScrollTarget);
  const initialDay = useRetainedValue('initialDay', () => ({
    ...DEFAULT_DAY,
    id: ports.device.randomId(),
    title: '',
    date: typeof date === 'string' && isIsoDate(date) ? date : time.today(),
    categoryId,
    ...(starter === 'birthday' && {
      title: t('holidays.starters.birthday'),
      date: '',
      occasion: starter,
      ...getOccasionDefaults({ occasion: starter, date: '' }, time.today()),
    }),
  }));

  /** Makes sure that the list will show the new Day. */
  function prepareList(values: DayFormValues) {
    if (values.categoryId !== categoryId) setFilter(ALL_CATEGORIES);
    setScrollTarget(initialDay.id);
  }

  return <DayEditor isNew initialDay={initialDay} onBeforeSave={prepareList} />;
}
