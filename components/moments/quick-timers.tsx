import { ScrollView, StyleSheet } from 'react-native';

import Chip from '@/components/ui/form/chip';
import { SPACE } from '@/constants/tokens';
import { useAction } from '@/hooks/use-action';
import { useLanguage } from '@/hooks/use-language';
import type { Services } from '@/services';
import { startTimer } from '@/services/moments/timers';
import { noticeStore } from '@/stores/notice-store';

const TIMER_MINUTES = [3, 5, 10, 25];

/** A quick timer skips the editor, which is where a Moment says that it cannot ring. */
async function startQuickTimer(services: Services, minutes: number): Promise<void> {
  await startTimer(services, minutes);
  if (services.reminders.getPlanContext().settings.notificationsOn) return;
  const message = services.language().t('moments.timer.cannotRing');
  noticeStore(services).getState().show({ message });
}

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
          isRepeatable={false}
          icon={index === 0 ? 'timer-outline' : undefined}
          label={t('moments.timer.length', { minutes })}
          aria-label={t('moments.timer.start', { minutes })}
          onPress={() => runAction((services) => startQuickTimer(services, minutes), 'save')}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.xs },
});
