import { ScrollView, StyleSheet } from 'react-native';

import Chip from '@/components/ui/form/chip';
import { SPACE } from '@/constants/tokens';
import { useAction } from '@/hooks/use-action';
import { useLanguage } from '@/hooks/use-language';
import { startTimer } from '@/services/moments/timers';

const TIMER_MINUTES = [3, 5, 10, 25];

export default function QuickTimers() {
  const { t } = useLanguage();
  const runAction = useAction();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroll}
      contentContainerStyle={styles.chips}
    >
      {TIMER_MINUTES.map((minutes, index) => (
        <Chip
          key={minutes}
          icon={index === 0 ? 'timer-outline' : undefined}
          label={t('moments.timer.length', { minutes })}
          aria-label={t('moments.timer.start', { minutes })}
          onPress={() => runAction((services) => startTimer(services, minutes), 'save')}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.xs },
});
