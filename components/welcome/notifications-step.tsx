import { StyleSheet, View } from 'react-native';

import AppLogo from '@/components/ui/app-logo';
import Text from '@/components/ui/text';
import { RADIUS, SHADOW, SIZE, SPACE } from '@/constants/tokens';
import { useLanguage } from '@/hooks/use-language';
import { useTheme } from '@/hooks/use-theme';

const EXAMPLES = [
  { kind: 'day', time: '09:00' },
  { kind: 'moment', time: '18:42' },
  { kind: 'goal', time: '21:00' },
] as const;

/** Example notifications, shown before the system's permission prompt. */
export default function NotificationsStep() {
  const { t, format } = useLanguage();
  const { colors } = useTheme();
  return (
    <>
      {EXAMPLES.map(({ kind, time }) => (
        <View
          key={kind}
          aria-hidden
          style={[styles.notification, { backgroundColor: colors.page }]}
        >
          <AppLogo size={SIZE.touch} />
          <View style={styles.content}>
            <View style={styles.titleRow}>
              <Text variant="label" style={styles.title}>
                {t(`welcome.examples.${kind}.title`)}
              </Text>
              <Text variant="small" tone="muted">
                {format.time(time)}
              </Text>
            </View>
            <Text variant="small" tone="muted">
              {t(`welcome.examples.${kind}.body`)}
            </Text>
          </View>
        </View>
      ))}
      <Text variant="small" tone="muted" centered style={styles.hint}>
        {t('welcome.notifications.hint')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  notification: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    padding: SPACE.lg,
    borderRadius: RADIUS.dialog,
    boxShadow: SHADOW.page,
  },
  content: { flex: 1 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
  },
  title: { flexShrink: 1 },
  hint: { padding: SPACE.md },
});
