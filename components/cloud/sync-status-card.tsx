import { StyleSheet, View } from 'react-native';

import Icon from '@/components/ui/icon';
import Page from '@/components/ui/page/page';
import Text from '@/components/ui/text';
import { SIZE, SPACE } from '@/constants/tokens';
import { useSyncStatus } from '@/hooks/cloud/use-sync-status';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useTheme } from '@/hooks/use-theme';

import SyncActionButton from './sync-action-button';

export default function SyncStatusCard() {
  const { colors } = useTheme();
  const { provider, icon, stateText, detailText, hintText } = useSyncStatus();
  useAnnouncement(stateText);
  return (
    <Page style={styles.card}>
      <View style={[styles.header, { borderBottomColor: colors.accent }]}>
        <View collapsable={false} aria-live="polite" style={styles.summary}>
          <Text variant="caption">{provider}</Text>
          <Text variant="headline" role="heading">
            {stateText}
          </Text>
          {detailText ? <Text tone="muted">{detailText}</Text> : null}
        </View>
        <Icon name={icon} size={SIZE.thumbnail} tone="accent" />
      </View>
      {hintText ? <Text>{hintText}</Text> : null}
      <SyncActionButton />
    </Page>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.lg },
  header: {
    flexDirection: 'row',
    gap: SPACE.md,
    paddingBottom: SPACE.md,
    borderBottomWidth: SIZE.headingRule,
  },
  summary: { flex: 1, gap: SPACE.xxs },
});
