import { StyleSheet, View } from 'react-native';

import Icon from '@/components/ui/icon';
import Page from '@/components/ui/page/page';
import Text from '@/components/ui/text';
import { SIZE, SPACE } from '@/constants/tokens';
import { useSyncStatus } from '@/hooks/cloud/use-sync-status';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useLanguage } from '@/hooks/use-language';
import { useTheme } from '@/hooks/use-theme';
import type { TextKey } from '@/services/language/translate';
import { isUploadBlocked, type SyncStatus } from '@/services/sync/status';

import SyncActionButton from './sync-action-button';

function getHintKey({ link, canConnect, state }: SyncStatus): TextKey | null {
  if (isUploadBlocked(link)) return `sync.${link}.explanation`;
  if (link === 'signedOut') return canConnect ? 'sync.connectHint' : 'sync.signInHint';
  return state === 'waiting' ? 'sync.waitingHint' : null;
}

export default function SyncStatusCard() {
  const { t } = useLanguage();
  const { colors } = useTheme();
  const { status, provider, icon, stateText, detailText } = useSyncStatus();
  const hintKey = getHintKey(status);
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
      {hintKey && <Text>{t(hintKey, { provider })}</Text>}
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
