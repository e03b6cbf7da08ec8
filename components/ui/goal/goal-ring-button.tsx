import { useState, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { type CSSStyle } from 'react-native-reanimated';

import AccentScope from '@/components/ui/accent-scope';
import Touch from '@/components/ui/touch';
import type { GoalSummary } from '@/domain/goals/summary';
import { useGoalTap } from '@/hooks/goals/use-check-ins';
import { useLanguage } from '@/hooks/use-language';
import { useStillness } from '@/hooks/use-stillness';
import { formatAmount } from '@/services/goals/wording';

import GoalRing from './goal-ring';

const PULSE: CSSStyle<ViewStyle> = {
  animationName: {
    '0%': { transform: [{ scale: 1 }] },
    '35%': { transform: [{ scale: 1.15 }] },
    '100%': { transform: [{ scale: 1 }] },
  },
  animationDuration: '280ms',
  animationTimingFunction: 'ease-out',
};

interface Props {
  /** From `useGoalSummary`, so that it includes uncommitted taps. */
  readonly summary: GoalSummary;
  readonly style?: StyleProp<ViewStyle>;
  /** Called before the tap is applied. */
  readonly onTap?: () => void;
  /** Rendered after the ring, inside the touch target. */
  readonly children?: ReactNode;
}

/** Adds one to the day's amount, or toggles its check-in. */
export default function GoalRingButton({ summary, style, onTap, children }: Props) {
  const { goal, isCompleted } = summary;
  const { title } = goal;
  const language = useLanguage();
  const { t } = language;
  const isMotionReduced = useStillness();
  const tapGoal = useGoalTap();
  // The animated view is mounted only once a tap is saved, which keeps resting rows cheap.
  const [pulseCount, setPulseCount] = useState(0);
  const amountText = formatAmount(language, summary);

  async function handlePress() {
    onTap?.();
    const isSaved = await tapGoal(summary);
    const isUndo = isCompleted && !amountText;
    if (isSaved && !isUndo && !isMotionReduced) setPulseCount((count) => count + 1);
  }

  const ring = (
    <AccentScope color={goal.color}>
      <GoalRing summary={summary} />
    </AccentScope>
  );
  return (
    <Touch
      role={amountText ? 'button' : 'checkbox'}
      aria-checked={amountText ? undefined : isCompleted}
      aria-label={
        amountText ? t('goals.addOne', { title, amountText }) : t('goals.checkIn', { title })
      }
      disabled={!summary.isStarted && !isCompleted}
      onPress={handlePress}
      style={style}
    >
      {pulseCount === 0 ? (
        ring
      ) : (
        <Animated.View key={pulseCount} style={PULSE}>
          {ring}
        </Animated.View>
      )}
      {children}
    </Touch>
  );
}
