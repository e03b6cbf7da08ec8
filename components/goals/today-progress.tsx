import { StyleSheet, View } from 'react-native';

import Confetti from '@/components/ui/goal/confetti';
import ProgressLine from '@/components/ui/progress-line';
import Text from '@/components/ui/text';
import { SPACE } from '@/constants/tokens';
import { dayOrdinal } from '@/domain/calendar/iso-date';
import { applyCheckInChanges, type GoalHistory } from '@/domain/goals/history';
import { isCompletedOn, isDueOn } from '@/domain/goals/requirement';
import { countDueGoals } from '@/domain/goals/summary';
import { useIsCelebrating } from '@/hooks/goals/use-is-celebrating';
import { useLanguage } from '@/hooks/use-language';
import { useAppStore } from '@/hooks/use-services';
import { useToday } from '@/hooks/use-today';
import { pendingCheckInStore } from '@/stores/pending-check-in-store';

interface Props {
  readonly histories: readonly GoalHistory[];
}

/** How many of the Goals that are due are checked today. */
export default function TodayProgress({ histories }: Props) {
  const { t } = useLanguage();
  const ordinal = dayOrdinal(useToday());
  const pendingChanges = useAppStore(pendingCheckInStore, ({ changes }) => changes);

  const summaries = histories.map((history) => {
    const changes = pendingChanges.filter(({ goalId }) => goalId === history.goal.id);
    const current = applyCheckInChanges(history, changes);
    return { isDue: isDueOn(current, ordinal), isCompleted: isCompletedOn(current, ordinal) };
  });
  const { checkedCount, goalCount } = countDueGoals(summaries);
  const hasPendingChange = pendingChanges.length > 0;
  const isCelebrating = useIsCelebrating({ checkedCount, goalCount, hasPendingChange });
  if (goalCount === 0) return null;

  return (
    <View style={styles.progress}>
      <View style={styles.line}>
        <ProgressLine fraction={checkedCount / goalCount} />
        {isCelebrating && <Confetti />}
      </View>
      <Text variant="smallLabel" maxFontSizeMultiplier={1.5}>
        {t('goals.todayProgress', { checkedCount, goalCount })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingBottom: SPACE.sm,
  },
  line: { flex: 1 },
});
