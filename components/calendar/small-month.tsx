import { StyleSheet, View } from 'react-native';

import Text from '@/components/ui/text';
import Touch from '@/components/ui/touch';
import { MAX_BAR_TEXT_SCALE, RADIUS, SIZE, SPACE } from '@/constants/tokens';
import { monthStart, type IsoDate } from '@/domain/calendar/iso-date';
import { buildMonthColumns } from '@/domain/calendar/month-columns';
import { useLanguage } from '@/hooks/use-language';
import { useTheme } from '@/hooks/use-theme';
import { useToday } from '@/hooks/use-today';

import MonthMarks from './month-marks';
import WeekdayColumn, { type WeekdayColumnProps } from './weekday-column';

interface Props extends Pick<WeekdayColumnProps, 'marks' | 'variant'> {
  readonly firstDate: IsoDate;
  readonly weekdayInitials: readonly string[];
  readonly isSelected: boolean;
  readonly onPress: () => void;
}

export default function SmallMonth({
  firstDate,
  weekdayInitials,
  marks,
  variant,
  isSelected,
  onPress,
}: Props) {
  const { t, format } = useLanguage();
  const { colors } = useTheme();
  const isCurrentMonth = monthStart(useToday()) === firstDate;
  const name = format.date(firstDate, 'month');
  const columns = buildMonthColumns(firstDate, format.firstWeekday);
  const count = columns.flat().filter((date) => date && marks.has(date)).length;
  return (
    <Touch
      role="checkbox"
      aria-checked={isSelected}
      aria-label={count > 0 ? `${name}, ${t('calendar.markedDates', { count })}` : name}
      onPress={onPress}
      style={[styles.month, { borderColor: isSelected ? colors.accent : colors.clear }]}
    >
      <Text
        centered
        variant="smallLabel"
        tone={isCurrentMonth ? 'accent' : 'ink'}
        maxFontSizeMultiplier={MAX_BAR_TEXT_SCALE}
      >
        {name}
      </Text>
      <View aria-hidden style={styles.columns}>
        <MonthMarks columns={columns} marks={marks} variant={variant} />
        {columns.map((dates, index) => (
          <WeekdayColumn
            key={index}
            initial={weekdayInitials[index]!}
            dates={dates}
            marks={marks}
            variant={variant}
          />
        ))}
      </View>
    </Touch>
  );
}

const styles = StyleSheet.create({
  month: { flex: 1, padding: SPACE.xs, borderRadius: RADIUS.page, borderWidth: SIZE.line },
  columns: { flexDirection: 'row' },
});
