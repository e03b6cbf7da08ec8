import { StyleSheet } from 'react-native';

import Ruled from '@/components/ui/page/ruled';
import Text from '@/components/ui/text';
import { LIMITS } from '@/constants/limits';
import { SPACE } from '@/constants/tokens';
import type { DaySchedule } from '@/domain/days/schedule';
import { useLanguage } from '@/hooks/use-language';
import { useToday } from '@/hooks/use-today';
import { formatRepeatPreview } from '@/services/days/repeat-wording';

export function isScheduleComplete({ date, repeatInterval, repeatUntil }: DaySchedule): boolean {
  const hasInterval = repeatInterval >= 1 && repeatInterval <= LIMITS.repeatInterval;
  return date !== '' && hasInterval && (repeatUntil ?? date) >= date;
}

export default function RepeatPreview({ schedule }: { readonly schedule: DaySchedule }) {
  const language = useLanguage();
  const today = useToday();
  if (!isScheduleComplete(schedule)) return null;
  return (
    <Ruled>
      <Text variant="small" tone="muted" aria-live="polite" style={styles.preview}>
        {formatRepeatPreview(language, schedule, today)}
      </Text>
    </Ruled>
  );
}

const styles = StyleSheet.create({ preview: { paddingVertical: SPACE.md } });
