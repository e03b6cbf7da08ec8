import { StyleSheet, View } from 'react-native';

import Button from '@/components/ui/button';
import GoalRingButton from '@/components/ui/goal/goal-ring-button';
import Ruled from '@/components/ui/page/ruled';
import Text from '@/components/ui/text';
import { SIZE, SPACE } from '@/constants/tokens';
import type { GoalHistory } from '@/domain/goals/history';
import { isPaused } from '@/domain/goals/schedule';
import type { GoalSummary } from '@/domain/goals/summary';
import { useAction } from '@/hooks/use-action';
import { useLanguage } from '@/hooks/use-language';
import { useTextScale } from '@/hooks/use-text-scale';
import { setGoalPaused } from '@/services/goals/save';
import { describeToday } from '@/services/goals/wording';

/** With less width for the ring and its text, the pause button wraps under them. */
const MIN_RING_BUTTON_WIDTH = 4 * SIZE.touch;

interface Props {
  readonly history: GoalHistory;
  readonly summary: GoalSummary;
}

/** Today's ring with its state in words, and the button that pauses or resumes the Goal. */
export default function TodayControls({ history, summary }: Props) {
  const { goal } = summary;
  const language = useLanguage();
  const runAction = useAction();
  const flexBasis = MIN_RING_BUTTON_WIDTH * useTextScale();
  const { title, hint } = describeToday(language, history, summary);
  const isGoalPaused = isPaused(goal);
  const togglePause = () =>
    runAction((services) => setGoalPaused(services, goal.id, !isGoalPaused), 'tap');

  return (
    <Ruled>
      <View style={styles.controls}>
        <GoalRingButton summary={summary} style={[styles.ringButton, { flexBasis }]}>
          <View style={styles.state}>
            <Text variant="label">{title}</Text>
            {hint !== undefined && (
              <Text variant="small" tone="muted">
                {hint}
              </Text>
            )}
          </View>
        </GoalRingButton>
        {summary.isStarted && (
          <Button
            look="secondary"
            icon={isGoalPaused ? 'play' : 'pause'}
            label={language.t(isGoalPaused ? 'goals.resume' : 'goals.pause')}
            onPress={togglePause}
          />
        )}
      </View>
    </Ruled>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingVertical: SPACE.md,
  },
  // The text stays legible while the button is disabled.
  ringButton: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    opacity: 1,
  },
  state: { flex: 1 },
});
