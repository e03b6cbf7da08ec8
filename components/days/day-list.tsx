import AddButton from '@/components/ui/list/add-button';
import PageList from '@/components/ui/list/page-list';
import Loaded from '@/components/ui/screen/loaded';
import Screen from '@/components/ui/screen/screen';
import { ALL_CATEGORIES, type DaySummary } from '@/domain/days/list';
import { useDayFilter } from '@/hooks/days/use-day-filter';
import { useVisibleDays } from '@/hooks/days/use-visible-days';
import { useNavigator } from '@/hooks/navigation/use-navigator';
import { useDefaultDetail } from '@/hooks/navigation/use-split-pane';
import { useLanguage } from '@/hooks/use-language';
import { useAppStore } from '@/hooks/use-services';
import { daySelectionStore } from '@/stores/day-selection-store';

import CategoryFilter from './category-filter';
import DayRow from './day-row';
import DaysHeader from './days-header';
import EmptyDays from './empty-days';
import ManualOrderList from './manual-order-list';
import SelectionHeader from './selection-header';
import SelectionToolbar from './selection-toolbar';

const getDayId = ({ id }: DaySummary) => id;
const renderDay = ({ item }: { item: DaySummary }) => <DayRow day={item} />;

export default function DayList() {
  const { t } = useLanguage();
  const navigator = useNavigator();
  const { filter } = useDayFilter();
  const visibleDays = useVisibleDays(filter);
  const isSelecting = useAppStore(daySelectionStore, (state) => state.selectedIds !== null);
  useDefaultDetail(visibleDays.data?.days[0]?.id);
  return (
    <Screen>
      {isSelecting ? <SelectionHeader /> : <DaysHeader />}
      <CategoryFilter />
      <Loaded from={visibleDays}>
        {({ days, sort }) => {
          if (days.length === 0) return <EmptyDays isFiltered={filter !== ALL_CATEGORIES} />;
          // The key resets the scroll position when the filter changes.
          if (sort === 'own') return <ManualOrderList key={filter} days={days} />;
          return <PageList key={filter} items={days} getKey={getDayId} renderItem={renderDay} />;
        }}
      </Loaded>
      {isSelecting ? (
        <SelectionToolbar />
      ) : (
        <AddButton label={t('days.add')} onPress={() => navigator.navigate('NewDay')} />
      )}
    </Screen>
  );
}
