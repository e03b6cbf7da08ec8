import { StyleSheet, View } from 'react-native';

import MonthJump, { type MonthJumpProps } from '@/components/ui/calendar/month-jump';
import MonthView from '@/components/ui/calendar/month-view';
import Page from '@/components/ui/page/page';
import Text from '@/components/ui/text';
import Wrap from '@/components/ui/wrap';
import { SPACE } from '@/constants/tokens';
import { monthStart, type IsoDate } from '@/domain/calendar/iso-date';
import { ITEM_KINDS } from '@/domain/records/kinds';
import { useLanguage } from '@/hooks/use-language';
import { useYearsWithItems } from '@/hooks/use-month-items';
import { useToday } from '@/hooks/use-today';
import type { ItemsByDate } from '@/services/month-items';

import CalendarDayCell from './calendar-day-cell';
import type { CalendarProps } from './calendar-props';
import KindMarker from './kind-marker';

interface Props extends Pick<CalendarProps, 'selectedDate' | 'onDateChange'> {
  readonly pendingMonth: IsoDate;
  readonly itemsByDate: ItemsByDate;
  readonly showLunar: boolean;
}

function LibraryMonthJump(props: MonthJumpProps) {
  const years = useYearsWithItems();
  return years && <MonthJump {...props} years={years} />;
}

export default function MonthPage({
  selectedDate,
  pendingMonth,
  itemsByDate,
  showLunar,
  onDateChange,
}: Props) {
  const { t } = useLanguage();
  const today = useToday();
  const selectMonth = (firstDate: IsoDate) =>
    onDateChange(firstDate === monthStart(today) ? today : firstDate);

  return (
    <Page style={styles.page}>
      <MonthView
        month={selectedDate}
        pendingMonth={pendingMonth}
        Jump={LibraryMonthJump}
        onMonthChange={selectMonth}
        drawDay={(date) => (
          <CalendarDayCell
            date={date}
            isSelected={date === selectedDate}
            showLunar={showLunar}
            items={itemsByDate[date]}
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
  );
}

const styles = StyleSheet.create({
  page: { paddingTop: SPACE.xs, paddingBottom: SPACE.md },
  legend: { justifyContent: 'space-evenly', marginTop: SPACE.sm },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
});
