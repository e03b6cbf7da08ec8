import { StyleSheet, View, type ViewStyle } from 'react-native';

import Text from '@/components/ui/text';
import type { Theme } from '@/constants/theme';
import { RADIUS, SIZE, SPACE } from '@/constants/tokens';
import type { DayStatus } from '@/domain/goals/summary';
import type { RecentDay } from '@/hooks/goals/use-recent-days';
import { useTheme } from '@/hooks/use-theme';

const DOT_SIZE = SIZE.checkInDot;
const MARK_SIZE = SPACE.xs;

interface Props {
  readonly recentDays: readonly RecentDay[];
  /** One for each of `recentDays`. */
  readonly statuses: readonly DayStatus[];
}

/** Each status has its own shape, so none depends on colour alone. */
function getDotStyle(status: DayStatus, { accent, muted }: Theme['colors']): ViewStyle[] {
  switch (status) {
    case 'completed':
      return [styles.dot, { borderColor: accent, backgroundColor: accent }];
    case 'partial':
      return [styles.dot, styles.partial, { borderColor: accent }];
    case 'open':
      return [styles.dot, { borderColor: muted }];
    case 'skipped':
    case 'paused':
      return [styles.mark, { backgroundColor: accent }];
    case 'rest':
      return [styles.mark, styles.point, { backgroundColor: muted }];
  }
}

/** Hidden from screen readers: the row's label gives the same information. */
export default function RecentDots({ recentDays, statuses }: Props) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.days}>
      {statuses.map((status, index) => (
        <View key={index} style={styles.day}>
          <View style={getDotStyle(status, colors)}>
            {status === 'partial' && (
              <View style={[styles.lowerHalf, { backgroundColor: colors.accent }]} />
            )}
          </View>
          <Text variant="tiny" tone="muted" maxFontSizeMultiplier={1.15}>
            {recentDays[index]?.weekdayInitial}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  days: { flexDirection: 'row', gap: SPACE.xs },
  day: { minWidth: DOT_SIZE, alignItems: 'center', gap: SPACE.xxs },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: RADIUS.round, borderWidth: SIZE.line },
  partial: { justifyContent: 'flex-end', overflow: 'hidden' },
  lowerHalf: { height: '50%' },
  mark: {
    width: DOT_SIZE,
    height: MARK_SIZE,
    marginVertical: (DOT_SIZE - MARK_SIZE) / 2,
    borderRadius: RADIUS.round,
  },
  point: { width: MARK_SIZE },
});
