import { StyleSheet } from 'react-native';

import Row from '@/components/ui/list/row';
import Lines from '@/components/ui/page/lines';
import Ruled from '@/components/ui/page/ruled';
import Text from '@/components/ui/text';
import { SPACE } from '@/constants/tokens';
import { nextMilestones } from '@/domain/days/milestones';
import type { Day } from '@/domain/records/kinds';
import { useMissingReminderLabel } from '@/hooks/reminders/use-missing-reminder-label';
import { useLanguage } from '@/hooks/use-language';
import { useToday } from '@/hooks/use-today';
import { formatMilestone } from '@/services/days/occasion-wording';

const MILESTONE_COUNT = 3;

export default function MilestoneRows({ day }: { readonly day: Day }) {
  const language = useLanguage();
  const { t, format } = language;
  const today = useToday();
  const willRemind = useMissingReminderLabel({ days: [day] }) === null && day.remindMilestones;
  const milestones = nextMilestones(day, today, MILESTONE_COUNT);
  if (milestones.length === 0) return null;
  return (
    <Ruled>
      <Text variant="caption" role="heading" style={styles.heading}>
        {t('days.detail.milestones')}
      </Text>
      <Lines>
        {milestones.map(({ date, unit, amount }) => (
          <Row
            key={`${amount} ${unit}`}
            icon={willRemind ? 'bell-outline' : 'flag-variant-outline'}
            label={formatMilestone(language, day, { date, unit, amount })}
            value={date === today ? t('count.today') : format.date(date, 'full')}
          />
        ))}
      </Lines>
    </Ruled>
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: SPACE.lg } });
