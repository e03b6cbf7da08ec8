import { StyleSheet, View, type ViewStyle } from 'react-native';

import { accentOf } from '@/constants/theme';
import { RADIUS, SIZE, SMALL_MONTH_TYPE, SPACE } from '@/constants/tokens';
import type { IsoDate } from '@/domain/calendar/iso-date';
import type { DateMark } from '@/domain/days/year-overview';
import { useCategories } from '@/hooks/days/use-categories';
import { useTheme } from '@/hooks/use-theme';
import { useToday } from '@/hooks/use-today';

import type { WeekdayColumnProps } from './weekday-column';

interface Props extends Pick<WeekdayColumnProps, 'marks' | 'variant'> {
  readonly columns: readonly WeekdayColumnProps['dates'][];
}

/** The circles of the marked dates and the frame of today, under a month's `WeekdayColumn`s. */
export default function MonthMarks({ columns, marks, variant }: Props) {
  const { colors, scheme } = useTheme();
  const categories = useCategories().data;
  const today = useToday();
  const { lineHeight } = SMALL_MONTH_TYPE[variant];

  function getMarkColor(mark: DateMark) {
    if (mark.isFrequent) return colors.wash;
    const category = categories?.find(({ id }) => id === mark.categoryId);
    return category ? accentOf(category.color)[scheme] : colors.accent;
  }

  /** Centred on the line of `date`. The weekdays' initials take the first line. */
  function getFrame(date: IsoDate, size: number): ViewStyle {
    const column = columns.findIndex((dates) => dates.includes(date));
    return {
      left: `${((column + 0.5) * 100) / columns.length}%`,
      marginLeft: -size / 2,
      top: (columns[column]!.indexOf(date) + 1.5) * lineHeight - size / 2,
      width: size,
      height: size,
    };
  }

  const dates = columns.flat().filter((date) => date !== null);
  return (
    <>
      {dates
        .filter((date) => marks.has(date))
        .map((date) => (
          <View
            key={date}
            style={[
              styles.mark,
              getFrame(date, lineHeight - SPACE.xxs),
              { backgroundColor: getMarkColor(marks.get(date)!) },
            ]}
          />
        ))}
      {dates.includes(today) && (
        <View style={[styles.today, getFrame(today, lineHeight), { borderColor: colors.accent }]} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  mark: { position: 'absolute', borderRadius: RADIUS.round },
  today: { position: 'absolute', borderRadius: SPACE.xs, borderWidth: SIZE.line },
});
