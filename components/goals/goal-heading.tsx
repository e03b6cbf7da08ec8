import { StyleSheet, View } from 'react-native';

import BigNumber from '@/components/ui/page/big-number';
import PageHeading from '@/components/ui/page/page-heading';
import { SPACE } from '@/constants/tokens';
import type { GoalHistory } from '@/domain/goals/history';
import { getActiveRule } from '@/domain/goals/schedule';
import type { GoalSummary } from '@/domain/goals/summary';
import { useIsCompactLayout } from '@/hooks/goals/use-is-compact-layout';
import { useMissingReminderLabel } from '@/hooks/reminders/use-missing-reminder-label';
import { useLanguage } from '@/hooks/use-language';
import { formatRule, getStreakCaption } from '@/services/goals/wording';

interface Props {
  readonly history: GoalHistory;
  readonly summary: GoalSummary;
}

/** A Goal's title, schedule, reminder time and streak. */
export default function GoalHeading({ history, summary }: Props) {
  const { goal, streak } = summary;
  const language = useLanguage();
  const { format } = language;
  const isCompact = useIsCompactLayout(goal.title);
  const missingReminderLabel = useMissingReminderLabel({ goalHistories: [history] });
  const ruleText = formatRule(language, getActiveRule(goal));
  const subtitle = goal.reminderTime
    ? `${ruleText} · ${missingReminderLabel ?? format.time(goal.reminderTime)}`
    : ruleText;
  const streakNumber = (
    <BigNumber
      centered={isCompact}
      value={format.number(streak)}
      caption={getStreakCaption(language, goal)}
    />
  );
  return (
    <>
      <PageHeading title={goal.title} subtitle={subtitle}>
        {!isCompact && streakNumber}
      </PageHeading>
      {isCompact && <View style={styles.compactStreak}>{streakNumber}</View>}
    </>
  );
}

const styles = StyleSheet.create({ compactStreak: { paddingTop: SPACE.md } });
