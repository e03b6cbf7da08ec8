import { StyleSheet, View } from 'react-native';

import ReminderNotice from '@/components/ui/form/reminder-notice';
import EmptyState from '@/components/ui/list/empty-state';
import Section from '@/components/ui/list/section';
import { SPACE } from '@/constants/tokens';
import { useNotificationPermission } from '@/hooks/reminders/use-notification-permission';
import { useLanguage } from '@/hooks/use-language';
import { useSetting } from '@/hooks/use-setting';

import SendTestButton from './send-test-button';

export default function RemindersEmptyState() {
  const { t } = useLanguage();
  const permission = useNotificationPermission();
  const notificationsOn = useSetting('notificationsOn');

  if (permission === undefined) return null;
  if (permission === 'granted' && notificationsOn) {
    return (
      <EmptyState
        icon="bell-outline"
        title={t('reminders.upcoming.emptyTitle')}
        message={t('reminders.upcoming.emptyMessage')}
      >
        <SendTestButton />
      </EmptyState>
    );
  }
  return (
    <>
      <View style={styles.notice}>
        <Section>
          <ReminderNotice />
        </Section>
      </View>
      <EmptyState
        icon="bell-off-outline"
        title={t('reminders.upcoming.offTitle')}
        message={t('reminders.upcoming.offMessage')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.xs },
});
