import { StyleSheet, View } from 'react-native';

import Icon from '@/components/ui/icon';
import { KIND_ICONS } from '@/components/ui/kind-icons';
import Ruled from '@/components/ui/page/ruled';
import Text from '@/components/ui/text';
import Touch from '@/components/ui/touch';
import { SIZE, SPACE } from '@/constants/tokens';
import { localTime } from '@/domain/calendar/local-time';
import { useOpenItem } from '@/hooks/navigation/use-open-item';
import { useLanguage } from '@/hooks/use-language';
import { useZone } from '@/hooks/use-today';
import { formatTargetTime } from '@/services/moments/format';
import type { LocalNotification } from '@/services/ports/notifier';

interface Props {
  readonly notification: LocalNotification;
}

export default function ReminderRow({ notification }: Props) {
  const language = useLanguage();
  const { t } = language;
  const zone = useZone();
  const openItem = useOpenItem();
  const { title, body, fireAt } = notification;
  const { payload } = notification.options;

  const formatTime = (instant: number) => formatTargetTime(language, localTime(instant, zone).time);

  const content = (
    <>
      <Icon name={payload ? KIND_ICONS[payload.item.kind] : 'bell-ring-outline'} tone="muted" />
      <View style={styles.content}>
        <View style={styles.heading}>
          <Text variant="label" style={styles.title}>
            {title}
          </Text>
          <Text variant="label" tone="accent">
            {formatTime(fireAt)}
          </Text>
        </View>
        <Text variant="small" tone="muted">
          {t('reminders.upcoming.preview', { body })}
        </Text>
        {payload && payload.dueAt !== fireAt && (
          <Text variant="small" tone="accent">
            {t('reminders.upcoming.moved', { time: formatTime(payload.dueAt) })}
          </Text>
        )}
      </View>
    </>
  );

  return (
    <Ruled>
      {payload ? (
        <Touch onPress={() => openItem(payload.item)} style={styles.row}>
          {content}
        </Touch>
      ) : (
        <View accessible style={styles.row}>
          {content}
        </View>
      )}
    </Ruled>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZE.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  content: { flex: 1 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.md,
  },
  title: { maxWidth: '100%' },
});
