import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import Button from '@/components/ui/button';
import MonthView from '@/components/ui/calendar/month-view';
import Page from '@/components/ui/page/page';
import Loaded from '@/components/ui/screen/loaded';
import ScrollScreen from '@/components/ui/screen/scroll-screen';
import Text from '@/components/ui/text';
import Wrap from '@/components/ui/wrap';
import { SPACE } from '@/constants/tokens';
import { monthStart, type IsoDate } from '@/domain/calendar/iso-date';
import { ITEM_KINDS } from '@/domain/records/kinds';
import { useLanguage } from '@/hooks/use-language';
import { useMonthItems, useYearsWithItems } from '@/hooks/use-month-items';
import { useToday } from '@/hooks/use-today';

import CalendarDayCell from './calendar-day-cell';
import KindMarker from './kind-marker';
import SelectedDatePage from './selected-date-page';

export default function MonthCalendar() {
  const { t } = useLanguage();
  const today = useToday();
  const [selectedDate, setSelectedDate] = useState(today);
  const month = useMonthItems(monthStart(selectedDate));
  const years = useYearsWithItems();
  const selectMonth = (firstDate: IsoDate) =>
    setSelectedDate(firstDate === monthStart(today) ? today : firstDate);

  return (
    <ScrollScreen
      title={t('screens.calendar')}
      actions={
        <View style={styles.todayButton}>
          <Button
            pill
            look="secondary"
            label={t('count.today')}
            onPress={() => setSelectedDate(today)}
          />
        </View>
      }
    >
      <Page style={styles.page}>
        <MonthView
          month={selectedDate}
          years={years}
          onMonthChange={selectMonth}
          drawDay={(date) => (
            <CalendarDayCell
              date={date}
              isSelected={date === selectedDate}
              items={month.data?.[date]}
              onPress={setSelectedDate}
            />
          )}
        />
        <Wrap aria-hidden style={styles.legend}>
          {ITEM_KINDS.map((kind) => (
            <View key={kind} style={styles.legendEntry}>
              <KindMarker kind={kind} />
              <Text variant="tiny" tone="muted">
                {t(`kindsPlural.${kind}`)}
              </Text>
            </View>
          ))}
        </Wrap>
      </Page>
      <Loaded from={month}>
        {(byDate) => <SelectedDatePage date={selectedDate} items={byDate[selectedDate]} />}
      </Loaded>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  todayButton: { marginHorizontal: SPACE.sm },
  page: { paddingTop: SPACE.xs, paddingBottom: SPACE.md },
  legend: { justifyContent: 'space-evenly', marginTop: SPACE.sm },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
});
