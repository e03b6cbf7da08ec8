import { StyleSheet, View } from 'react-native';

import MonthView from '@/components/ui/calendar/month-view';
import Chip from '@/components/ui/form/chip';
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
import { useChangeSettings } from '@/hooks/use-setting';
import { useShowsLunarDates } from '@/hooks/use-shows-lunar-dates';
import { useToday } from '@/hooks/use-today';

import CalendarDayCell from './calendar-day-cell';
import type { CalendarProps } from './calendar-props';
import KindMarker from './kind-marker';
import ModeChips from './mode-chips';
import SelectedDatePage from './selected-date-page';
import TodayButton from './today-button';

export default function MonthCalendar({ selectedDate, onDateChange, onModeChange }: CalendarProps) {
  const { t } = useLanguage();
  const today = useToday();
  const changeSettings = useChangeSettings();
  const showLunar = useShowsLunarDates();
  const month = useMonthItems(monthStart(selectedDate));
  const years = useYearsWithItems();
  const selectMonth = (firstDate: IsoDate) =>
    onDateChange(firstDate === monthStart(today) ? today : firstDate);

  return (
    <ScrollScreen
      title={t('screens.calendar')}
      actions={<TodayButton onPress={() => onDateChange(today)} />}
    >
      <Wrap style={styles.options}>
        <ModeChips mode="month" onChange={onModeChange} />
        <Chip
          role="checkbox"
          label={t('calendar.lunarDates')}
          selected={showLunar}
          onPress={() => changeSettings({ calendarLunar: !showLunar })}
        />
      </Wrap>
      <Page style={styles.page}>
        <MonthView
          month={selectedDate}
          years={years}
          onMonthChange={selectMonth}
          drawDay={(date) => (
            <CalendarDayCell
              date={date}
              isSelected={date === selectedDate}
              showLunar={showLunar}
              items={month.data?.[date]}
              onPress={onDateChange}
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
        {(byDate) => (
          <SelectedDatePage
            date={selectedDate}
            showLunar={showLunar}
            items={byDate[selectedDate]}
          />
        )}
      </Loaded>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  options: { justifyContent: 'space-between', rowGap: 0 },
  page: { paddingTop: SPACE.xs, paddingBottom: SPACE.md },
  legend: { justifyContent: 'space-evenly', marginTop: SPACE.sm },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
});
