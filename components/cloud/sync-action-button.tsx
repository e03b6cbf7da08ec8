import Button from '@/components/ui/button';
import { useSyncStatus } from '@/hooks/cloud/use-sync-status';
import { useAction } from '@/hooks/use-action';
import { useLanguage } from '@/hooks/use-language';
import { isUploadBlocked } from '@/services/sync/status';

/** The next step towards a synced library. */
export default function SyncActionButton() {
  const { t } = useLanguage();
  const { status, provider } = useSyncStatus();
  const runAction = useAction();

  if (isUploadBlocked(status.link)) {
    return (
      <Button
        icon="cloud-upload-outline"
        label={t('sync.confirmUpload')}
        onPress={() => runAction(({ sync }) => sync.confirmUpload(), 'save')}
      />
    );
  }
  if (status.link === 'signedOut' && status.canConnect) {
    return (
      <Button
        label={t('sync.connect', { provider })}
        onPress={() => runAction(({ sync }) => sync.connectAccount(), 'tap')}
      />
    );
  }
  if (status.link === 'signedOut') {
    return (
      <Button
        label={t('common.openSettings')}
        onPress={() => runAction(({ ports }) => ports.device.openSettings('app'), 'tap')}
      />
    );
  }
  return (
    <Button
      icon="sync"
      label={t('sync.syncNow')}
      busy={status.isRunning}
      onPress={() => runAction(async ({ sync }) => void sync.syncNow(), 'tap')}
    />
  );
}
