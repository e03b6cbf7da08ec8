import { StyleSheet, View } from 'react-native';

import ProgressLine from '@/components/ui/progress-line';
import Text from '@/components/ui/text';
import { SPACE } from '@/constants/tokens';
import { updateRecentCheckIns } from '@/domain/goals/check-in-changes';
import { useLanguage } from '@/hooks/use-language';
import { useAppStore } from '@/hooks/use-services';
import { useToday } from '@/hooks/use-today';
import type { GoalSummary } from '@/services/goals/summaries';
import { pendingCheckInStore } from '@/stores/pending-check-in-store';

interface Props {
  readonly goalSummaries: readonly GoalSummary[];
}

/** How many of the Goals that have started are checked today. */
export default function TodayProgress({ goalSummaries }: Props) {
  const { t } = useLanguage();
  const today = useToday();
  const pendingChanges = useAppStore(pendingCheckInStore, ({ changes }) => changes);

  const started = goalSummaries.filter(({ goal }) => goal.startDate <= today);
  if (started.length === 0) return null;
  const checkedCount = started.filter(({ goal, recent }) => {
    const changes = pendingChanges.filter(({ goalId }) => goalId === goal.id);
    return updateRecentCheckIns(recent, changes).days.includes(today);
  }).length;

  return (
    <View style={styles.progress}>
      <View style={styles.line}>
        <ProgressLine fraction={checkedCount / started.length} />
      </View>
      <Text variant="smallLabel" maxFontSizeMultiplier={1.5}>
        {t('goals.todayProgress', { checkedCount, goalCount: started.length })}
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
