import { StyleSheet, View } from 'react-native';

import Text from '@/components/ui/text';
import { RADIUS, SIZE, SPACE } from '@/constants/tokens';
import type { IsoDate } from '@/domain/calendar/iso-date';
import type { RecentDay } from '@/hooks/goals/use-recent-days';
import { useTheme } from '@/hooks/use-theme';

interface Props {
  readonly recentDays: readonly RecentDay[];
  readonly checkedDays: readonly IsoDate[];
}

function DayDot({ label, isChecked }: { readonly label: string; readonly isChecked: boolean }) {
  const { colors } = useTheme();
  const dotColors = isChecked
    ? { backgroundColor: colors.accent, borderColor: colors.accent }
    : { borderColor: colors.muted };
  return (
    <View style={styles.day}>
      <View style={[styles.dot, dotColors]} />
      <Text variant="tiny" tone="muted" maxFontSizeMultiplier={1.15}>
        {label}
      </Text>
    </View>
  );
}

/** Hidden from screen readers: the row's label gives the same information. */
export default function RecentDots({ recentDays, checkedDays }: Props) {
  return (
    <View aria-hidden style={styles.days}>
      {recentDays.map(({ date, weekdayInitial }) => (
        <DayDot key={date} label={weekdayInitial} isChecked={checkedDays.includes(date)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  days: { flexDirection: 'row', gap: SPACE.xs + SPACE.xxs },
  day: { alignItems: 'center', gap: SPACE.xxs },
  dot: {
    width: SIZE.checkInDot,
    height: SIZE.checkInDot,
    borderRadius: RADIUS.round,
    borderWidth: SIZE.line,
  },
});
