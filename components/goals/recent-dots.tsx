import { StyleSheet, Text, View, type ViewStyle } from 'react-native';

import { getScaledType, type Theme } from '@/constants/theme';
import { RADIUS, SIZE, SPACE, TYPE } from '@/constants/tokens';
import type { DayStatus } from '@/domain/goals/summary';
import type { RecentDay } from '@/hooks/goals/use-recent-days';
import { useTheme } from '@/hooks/use-theme';

const DOT_SIZE = SIZE.checkInDot;
const MARK_SIZE = SPACE.xs;
const MAX_TEXT_SCALE = 1.15;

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

/** Native texts with one shared style, because every row mounts seven. */
function WeekdayInitials({ recentDays }: Pick<Props, 'recentDays'>) {
  const { colors, textScale } = useTheme();
  const scaledType = getScaledType('tiny', Math.min(textScale, MAX_TEXT_SCALE));
  const style = { ...styles.initial, ...scaledType, color: colors.muted };
  return recentDays.map(({ date, weekdayInitial }) => (
    <Text key={date} allowFontScaling={false} style={style}>
      {weekdayInitial}
    </Text>
  ));
}

/** Hidden from screen readers: the row's label gives the same information. */
export default function RecentDots({ recentDays, statuses }: Props) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <View style={styles.dots}>
        {statuses.map((status, index) => (
          <View key={index} style={getDotStyle(status, colors)}>
            {status === 'partial' && (
              <View style={[styles.lowerHalf, { backgroundColor: colors.accent }]} />
            )}
          </View>
        ))}
      </View>
      <View style={styles.initials}>
        <WeekdayInitials recentDays={recentDays} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dots: { flexDirection: 'row', gap: SPACE.xs, paddingBottom: SPACE.xxs },
  initials: { flexDirection: 'row', marginLeft: -SPACE.xs / 2 },
  initial: { width: DOT_SIZE + SPACE.xs, textAlign: 'center', fontFamily: TYPE.tiny.fontFamily },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: RADIUS.round, borderWidth: SIZE.line },
  partial: { justifyContent: 'flex-end', overflow: 'hidden' },
  lowerHalf: { height: '50%' },
  mark: {
    width: DOT_SIZE,
    height: MARK_SIZE,
    marginVertical: (DOT_SIZE - MARK_SIZE) / 2,
    borderRadius: RADIUS.round,
  },
  point: { width: MARK_SIZE, marginHorizontal: (DOT_SIZE - MARK_SIZE) / 2 },
});
