import { StyleSheet, View } from 'react-native';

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
import { useAppStore, useServices } from '@/hooks/use-services';
import { useSetting } from '@/hooks/use-setting';
import { daySelectionStore } from '@/stores/day-selection-store';
import { todayLayoutStore } from '@/stores/today-layout-store';

import CategoryFilter from './category-filter';
import DayRow from './day-row';
import DaysHeader from './days-header';
import EmptyDays from './empty-days';
import ManualOrderList from './manual-order-list';
import SelectionHeader from './selection-header';
import SelectionToolbar from './selection-toolbar';
import TodayHeader from './today-header';

const getDayId = ({ id }: DaySummary) => id;
const renderDay = ({ item }: { item: DaySummary }) => <DayRow day={item} />;

export default function DayList() {
  const { t } = useLanguage();
  const navigator = useNavigator();
  const { filter } = useDayFilter();
  const visibleDays = useVisibleDays(filter);
  const isSelecting = useAppStore(daySelectionStore, (state) => state.selectedIds !== null);
  const isFiltered = filter !== ALL_CATEGORIES;
  const isTodayEnabled = useSetting('showToday');
  const header = isTodayEnabled && !isFiltered && !isSelecting ? <TodayHeader /> : undefined;
  const { reportTouchStart, reportTouchEnd, reportTouchCancel } =
    todayLayoutStore(useServices()).getState();
  useDefaultDetail(visibleDays.data?.days[0]?.id);
  return (
    <Screen>
      {isSelecting ? <SelectionHeader /> : <DaysHeader />}
      <CategoryFilter />
      <View
        onTouchStart={reportTouchStart}
        onTouchEnd={reportTouchEnd}
        onTouchCancel={reportTouchCancel}
        style={styles.list}
      >
        <Loaded from={visibleDays}>
          {({ days, sort }) => {
            if (days.length === 0) return <EmptyDays isFiltered={isFiltered} header={header} />;
            // The key resets the scroll position when the filter changes.
            if (sort === 'own') return <ManualOrderList key={filter} days={days} header={header} />;
            return (
              <PageList
                key={filter}
                items={days}
                getKey={getDayId}
                renderItem={renderDay}
                header={header}
              />
            );
          }}
        </Loaded>
      </View>
      {isSelecting ? (
        <SelectionToolbar />
      ) : (
        <AddButton label={t('days.add')} onPress={() => navigator.navigate('NewDay')} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { flex: 1 } });
