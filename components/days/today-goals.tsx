import { FlatList, StyleSheet, View } from 'react-native';

import { GOAL_RING_SIZE } from '@/components/ui/goal/goal-ring';
import GoalRingButton from '@/components/ui/goal/goal-ring-button';
import Text from '@/components/ui/text';
import Touch from '@/components/ui/touch';
import { MAX_BAR_TEXT_SCALE, SIZE, SPACE } from '@/constants/tokens';
import { dayOrdinal } from '@/domain/calendar/iso-date';
import type { GoalHistory } from '@/domain/goals/history';
import { isCompletedOn } from '@/domain/goals/requirement';
import { useTodayMetrics } from '@/hooks/days/use-today-metrics';
import { useGoalSummary } from '@/hooks/goals/use-check-ins';
import { useNavigator } from '@/hooks/navigation/use-navigator';
import { useOpenItem } from '@/hooks/navigation/use-open-item';
import { useLanguage } from '@/hooks/use-language';
import { useLineHeight } from '@/hooks/use-line-height';
import { useTextScale } from '@/hooks/use-text-scale';
import { useToday } from '@/hooks/use-today';

const COLUMN_WIDTH = GOAL_RING_SIZE + SPACE.xl + SPACE.xs;
const INITIAL_GOAL_COUNT = 4;
/** In viewport widths. */
const WINDOW_SIZE = 3;

export function useGoalsHeight(): number {
  const { lineCount } = useTodayMetrics();
  // The extra line holds the amount or, without one, more of the title.
  const titleHeight = (lineCount + 1) * useLineHeight('tiny') + SPACE.sm;
  return SIZE.line + SPACE.md + GOAL_RING_SIZE + Math.max(SIZE.touch, titleHeight);
}

function GoalColumn({ history }: { readonly history: GoalHistory }) {
  const { t, format } = useLanguage();
  const openItem = useOpenItem();
  const width = COLUMN_WIDTH * useTextScale();
  const { lineCount } = useTodayMetrics();
  const summary = useGoalSummary(history);
  const { id, title } = summary.goal;
  const { target } = summary.schedule;
  return (
    <View style={{ width }}>
      <GoalRingButton summary={summary} style={styles.ring} />
      <Touch
        aria-label={t('today.openGoal', { title })}
        onPress={() => openItem({ kind: 'goal', id })}
        style={styles.title}
      >
        <Text
          variant="tiny"
          tone="muted"
          centered
          numberOfLines={target ? lineCount : lineCount + 1}
        >
          {title}
        </Text>
        {target !== undefined && (
          <Text
            variant="tiny"
            tone="muted"
            centered
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BAR_TEXT_SCALE}
          >
            {`${format.number(summary.amount)}/${format.number(target)}`}
          </Text>
        )}
      </Touch>
    </View>
  );
}

const getGoalId = ({ goal }: GoalHistory) => goal.id;
const renderGoal = ({ item }: { item: GoalHistory }) => <GoalColumn history={item} />;

/** The due Goals. A ring checks in, a title opens its Goal, and the total opens the Goals tab. */
export default function TodayGoals({ histories }: { readonly histories: readonly GoalHistory[] }) {
  const { t } = useLanguage();
  const navigator = useNavigator();
  const todayOrdinal = dayOrdinal(useToday());
  const progress = t('today.goalProgress', {
    checkedCount: histories.filter((history) => isCompletedOn(history, todayOrdinal)).length,
    goalCount: histories.length,
  });
  return (
    <View style={styles.goals}>
      <FlatList
        horizontal
        data={histories}
        keyExtractor={getGoalId}
        renderItem={renderGoal}
        initialNumToRender={INITIAL_GOAL_COUNT}
        maxToRenderPerBatch={INITIAL_GOAL_COUNT}
        windowSize={WINDOW_SIZE}
        showsHorizontalScrollIndicator={false}
      />
      <Touch
        aria-label={t('today.openGoals', { progress })}
        onPress={() => navigator.navigate('GoalsTab')}
        style={styles.progress}
      >
        <Text variant="small" tone="muted" maxFontSizeMultiplier={MAX_BAR_TEXT_SCALE}>
          {progress}
        </Text>
      </Touch>
    </View>
  );
}

const styles = StyleSheet.create({
  goals: { flex: 1, flexDirection: 'row', marginLeft: -SPACE.sm },
  ring: { alignItems: 'center', paddingTop: SPACE.md },
  title: { minHeight: SIZE.touch, paddingTop: SPACE.xs, paddingHorizontal: SPACE.xxs },
  progress: {
    minWidth: SIZE.touch,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingLeft: SPACE.sm,
  },
});
