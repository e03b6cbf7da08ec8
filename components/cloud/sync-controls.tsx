import ProgressDialog from '@/components/ui/dialog/progress-dialog';
import SwitchRow from '@/components/ui/form/switch-row';
import Row from '@/components/ui/list/row';
import Section from '@/components/ui/list/section';
import { useAccountRemoval } from '@/hooks/cloud/use-account-removal';
import { useSyncStatus } from '@/hooks/cloud/use-sync-status';
import { useAction } from '@/hooks/use-action';
import { useLanguage } from '@/hooks/use-language';
import { isUploadBlocked } from '@/services/sync/status';

export default function SyncControls() {
  const { t } = useLanguage();
  const { status, provider, canDisconnect } = useSyncStatus();
  const { progress, deleteCloudData, disconnectAccount } = useAccountRemoval();
  const runAction = useAction();
  const { link, isDeletionPending } = status;
  const hasAccount = link !== 'signedOut' && status.state !== 'checking';
  const hasCloudData = hasAccount && (!isUploadBlocked(link) || isDeletionPending);

  return (
    <>
      <Section>
        <SwitchRow
          icon="cloud-outline"
          label={t('sync.enable')}
          value={status.isEnabled}
          onChange={(isEnabled) => runAction(({ sync }) => sync.setEnabled(isEnabled), 'tap')}
        />
        {hasAccount && canDisconnect && (
          <Row
            icon="link-variant-off"
            label={t('sync.disconnection.action', { provider })}
            onPress={disconnectAccount}
          />
        )}
        {hasCloudData && (
          <Row
            icon="delete-outline"
            tone="danger"
            label={t('sync.deletion.action', { provider })}
            onPress={deleteCloudData}
          />
        )}
      </Section>
      <ProgressDialog progress={progress} />
    </>
  );
}
