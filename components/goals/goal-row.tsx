import { StyleSheet, View } from 'react-native';

import AccentScope from '@/components/ui/accent-scope';
import { GOAL_RING_SIZE } from '@/components/ui/goal/goal-ring';
import GoalRingButton from '@/components/ui/goal/goal-ring-button';
import DragHandle, { DRAG_HANDLE_INSET } from '@/components/ui/list/drag-handle';
import ItemSwipeRow from '@/components/ui/list/item-swipe-row';
import BigNumber from '@/components/ui/page/big-number';
import Page from '@/components/ui/page/page';
import Text from '@/components/ui/text';
import { SIZE, SPACE } from '@/constants/tokens';
import type { GoalHistory } from '@/domain/goals/history';
import { listRecentStatuses, summarizeGoal } from '@/domain/goals/summary';
import { useMoveActions, type Neighbours } from '@/hooks/days/use-move-actions';
import { useOptimisticHistory } from '@/hooks/goals/use-check-ins';
import { useIsCompactLayout } from '@/hooks/goals/use-is-compact-layout';
import type { RecentDay } from '@/hooks/goals/use-recent-days';
import { useAction } from '@/hooks/use-action';
import { useIsNarrowLayout } from '@/hooks/use-is-narrow-layout';
import { useLanguage } from '@/hooks/use-language';
import { useToday } from '@/hooks/use-today';
import { reorderGoal } from '@/services/goals/save';
import { formatGoalStatus, formatStreak, getStreakCaption } from '@/services/goals/wording';

import RecentDots from './recent-dots';
import type { GoalMenuBuilder } from './use-goal-menu-builder';

const CHECK_COLUMN_WIDTH = GOAL_RING_SIZE + SPACE.md;

interface Props extends Neighbours {
  readonly history: GoalHistory;
  readonly recentDays: readonly RecentDay[];
  readonly buildMenu: GoalMenuBuilder;
  /** Called when the ring is tapped while today is skipped. */
  readonly onSkippedTap: (goalId: string) => void;
}

export default function GoalRow({
  history: storedHistory,
  recentDays,
  buildMenu,
  previousId,
  nextId,
  onSkippedTap,
}: Props) {
  const history = useOptimisticHistory(storedHistory);
  const { goal } = history;
  const language = useLanguage();
  const { t, format } = language;
  const today = useToday();
  const isCompact = useIsCompactLayout(goal.title);
  const isTitleAbove = useIsNarrowLayout();
  const runAction = useAction();
  const moveActions = useMoveActions({ previousId, nextId }, (targetId) =>
    runAction((services) => reorderGoal(services, goal.id, targetId), 'tap'),
  );

  const summary = summarizeGoal(history, today);
  const menuActions = buildMenu(history, summary);
  const statuses = listRecentStatuses(history, today);
  const statusText = formatGoalStatus(language, summary);
  const checkedCount = statuses.filter((status) => status === 'completed').length;
  const label = [
    goal.title,
    formatStreak(language, summary),
    t(summary.isCompleted ? 'goals.checkedToday' : 'goals.notCheckedToday'),
    statusText,
    summary.isStarted && t('goals.recentSummary', { checkedCount }),
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <ItemSwipeRow
      kind="goal"
      id={goal.id}
      title={goal.title}
      label={label}
      moreActions={[...menuActions, ...moveActions]}
      controls={
        <>
          <GoalRingButton
            summary={summary}
            onTap={summary.value === 'skipped' ? () => onSkippedTap(goal.id) : undefined}
            style={[styles.checkButton, isTitleAbove ? styles.belowTitle : styles.fullHeight]}
          />
          <DragHandle />
        </>
      }
    >
      <AccentScope color={goal.color}>
        <Page style={styles.page}>
          <View style={styles.summary}>
            <Text variant="heading" style={isTitleAbove && styles.titleAbove}>
              {goal.title}
            </Text>
            {isCompact && (
              <Text variant="label" tone="accent">
                {formatStreak(language, summary)}
              </Text>
            )}
            {statusText !== '' && (
              <Text variant="small" tone="muted">
                {statusText}
              </Text>
            )}
            {summary.isStarted && <RecentDots recentDays={recentDays} statuses={statuses} />}
          </View>
          {!isCompact && (
            <BigNumber
              value={format.number(summary.streak)}
              caption={getStreakCaption(language, goal)}
            />
          )}
        </Page>
      </AccentScope>
    </ItemSwipeRow>
  );
}

const styles = StyleSheet.create({
  page: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingVertical: SPACE.md,
    paddingLeft: SPACE.lg + CHECK_COLUMN_WIDTH,
    paddingRight: DRAG_HANDLE_INSET,
  },
  summary: { flex: 1, gap: SPACE.xs },
  titleAbove: { marginLeft: -CHECK_COLUMN_WIDTH },
  checkButton: {
    position: 'absolute',
    bottom: 0,
    left: 0,
    justifyContent: 'center',
    paddingLeft: SIZE.spine + SPACE.lg,
    paddingRight: SPACE.sm,
  },
  // The target covers the row's full height, so a near miss does not open the detail.
  fullHeight: { top: 0 },
  belowTitle: { paddingVertical: SPACE.lg },
});
