import { FlatList, StyleSheet } from 'react-native';

import Section from '@/components/ui/list/section';
import Text from '@/components/ui/text';
import { LIMITS } from '@/constants/limits';
import { SIZE, SPACE } from '@/constants/tokens';
import { localTime, type Zone } from '@/domain/calendar/local-time';
import { groupBy } from '@/domain/group-by';
import { useBottomInset } from '@/hooks/use-bottom-inset';
import { useDeferredRows } from '@/hooks/use-deferred-rows';
import { useLanguage } from '@/hooks/use-language';
import { useToday, useZone } from '@/hooks/use-today';
import type { LocalNotification } from '@/services/ports/notifier';

import ReminderRow from './reminder-row';
import SendTestButton from './send-test-button';

const INITIAL_SECTION_COUNT = 6;
/** The bars, the test button and a date are above the rows. */
const MIN_ROWS_TOP = 4 * SIZE.touch;

interface Props {
  readonly notifications: readonly LocalNotification[];
}

function groupByDate(notifications: readonly LocalNotification[], zone: Zone) {
  return [...groupBy(notifications, ({ fireAt }) => localTime(fireAt, zone).date)];
}

export default function ReminderList({ notifications }: Props) {
  const { t, format } = useLanguage();
  const today = useToday();
  const zone = useZone();
  const bottomInset = useBottomInset();
  const rows = useDeferredRows(notifications, MIN_ROWS_TOP);
  return (
    <FlatList
      data={groupByDate(rows, zone)}
      keyExtractor={([date]) => date}
      initialNumToRender={INITIAL_SECTION_COUNT}
      contentContainerStyle={[styles.list, { paddingBottom: bottomInset + SPACE.xl }]}
      ListHeaderComponent={<SendTestButton />}
      renderItem={({ item: [date, group] }) => (
        <Section title={date === today ? t('count.today') : format.date(date, 'full')}>
          {group.map((notification) => (
            <ReminderRow key={notification.id} notification={notification} />
          ))}
        </Section>
      )}
      ListFooterComponent={
        notifications.length === LIMITS.pendingReminders ? (
          <Text variant="small" centered>
            {t('reminders.upcoming.limit', { limit: LIMITS.pendingReminders })}
          </Text>
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingTop: SPACE.xs },
});
