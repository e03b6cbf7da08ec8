import { Text as NativeText, StyleSheet, View } from 'react-native';

import Text from '@/components/ui/text';
import { accentOf } from '@/constants/theme';
import { RADIUS, SIZE, SMALL_MONTH_TYPE, SPACE } from '@/constants/tokens';
import { dateParts, type IsoDate } from '@/domain/calendar/iso-date';
import type { DateMark } from '@/domain/days/year-overview';
import { useCategories } from '@/hooks/days/use-categories';
import { useLanguage } from '@/hooks/use-language';
import { useTheme } from '@/hooks/use-theme';
import { useToday } from '@/hooks/use-today';

export interface WeekdayColumnProps {
  readonly dates: readonly (IsoDate | null)[];
  readonly marks: ReadonlyMap<IsoDate, DateMark>;
  readonly variant: keyof typeof SMALL_MONTH_TYPE;
}

/** One multiline text over its marks, so that a year mounts 84 text views instead of 449. */
export default function WeekdayColumn({ dates, marks, variant }: WeekdayColumnProps) {
  const { format } = useLanguage();
  const { colors, scheme } = useTheme();
  const categories = useCategories().data;
  const today = useToday();
  const type = SMALL_MONTH_TYPE[variant];
  const lastDate = dates.at(-1);

  function getMarkColor(mark: DateMark) {
    if (mark.isFrequent) return colors.wash;
    const category = categories?.find(({ id }) => id === mark.categoryId);
    return category ? accentOf(category.color)[scheme] : colors.accent;
  }

  /** Centred on the line of `dates[index]`. The weekday's initial takes the first line. */
  function getFrame(index: number, size: number) {
    return { top: (index + 1.5) * type.lineHeight - size / 2, width: size, height: size };
  }

  function renderMark(date: IsoDate | null, index: number) {
    const mark = date && marks.get(date);
    if (!mark) return null;
    const frame = getFrame(index, type.lineHeight - SPACE.xxs);
    return (
      <View key={date} style={[styles.mark, frame, { backgroundColor: getMarkColor(mark) }]} />
    );
  }

  function renderLine(date: IsoDate | null) {
    if (!date) return '\n';
    const line = `\n${dateParts(date).day}`;
    const mark = marks.get(date);
    if (!mark || mark.isFrequent) return line;
    return (
      <NativeText key={date} style={{ color: colors.onAccent }}>
        {line}
      </NativeText>
    );
  }

  return (
    <View style={styles.column}>
      {dates.map(renderMark)}
      {dates.includes(today) && (
        <View
          style={[
            styles.today,
            getFrame(dates.indexOf(today), type.lineHeight),
            { borderColor: colors.accent },
          ]}
        />
      )}
      <Text centered style={[styles.lines, type]}>
        <NativeText style={{ color: colors.muted }}>
          {lastDate && format.date(lastDate, 'weekdayInitial')}
        </NativeText>
        {dates.map(renderLine)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, alignItems: 'center' },
  lines: { alignSelf: 'stretch' },
  mark: { position: 'absolute', borderRadius: RADIUS.round },
  today: { position: 'absolute', borderRadius: SPACE.xs, borderWidth: SIZE.line },
});
