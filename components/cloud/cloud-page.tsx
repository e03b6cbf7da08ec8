import Row from '@/components/ui/list/row';
import Section from '@/components/ui/list/section';
import ScrollScreen from '@/components/ui/screen/scroll-screen';
import { useSyncStatus } from '@/hooks/cloud/use-sync-status';
import { useLanguage } from '@/hooks/use-language';

import ConflictCard from './conflict-card';
import SyncControls from './sync-controls';
import SyncStatusCard from './sync-status-card';

export default function CloudPage() {
  const { t } = useLanguage();
  const { status, provider, lastSyncedText } = useSyncStatus();
  return (
    <ScrollScreen title={t('sync.title')}>
      <SyncStatusCard />
      <ConflictCard />
      {status.hasSkippedRecords && status.state !== 'updateRequired' && (
        <Section>
          <Row
            icon="alert-circle-outline"
            label={t('sync.skippedRecords')}
            hint={t('sync.skippedRecordsHint', { provider })}
          />
        </Section>
      )}
      {lastSyncedText !== null && status.error !== null && (
        <Section>
          <Row icon="history" label={t('sync.lastSynced')} value={lastSyncedText} />
        </Section>
      )}
      <SyncControls />
      <Section title={t('sync.about.title')}>
        <Row icon="devices" label={t('sync.about.content')} hint={t('sync.about.contentHint')} />
        <Row
          icon="shield-lock-outline"
          label={t('sync.about.privacy')}
          hint={t('sync.about.privacyHint', { provider })}
        />
        <Row
          icon="swap-horizontal"
          label={t('sync.about.platforms')}
          hint={t('sync.about.platformsHint')}
        />
      </Section>
    </ScrollScreen>
  );
}
