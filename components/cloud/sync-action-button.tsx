import Button from '@/components/ui/button';
import { useSyncStatus } from '@/hooks/cloud/use-sync-status';
import { useAction } from '@/hooks/use-action';
import { useLanguage } from '@/hooks/use-language';
import { isUploadBlocked } from '@/services/sync/status';

/** The next step towards a synced library. */
export default function SyncActionButton() {
  const { t } = useLanguage();
  const { status, provider, canDisconnect } = useSyncStatus();
  const runAction = useAction();

  if (status.isDeletionPending) return null;
  if (!status.isEnabled) {
    return (
      <Button
        label={t('sync.turnOn')}
        onPress={() => runAction(({ sync }) => sync.setEnabled(true), 'tap')}
      />
    );
  }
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
    // The system settings cannot grant access that is granted inside the app.
    if (canDisconnect) return null;
    return (
      <Button
        label={t('common.openSettings')}
        onPress={() => runAction(({ ports }) => ports.device.openSettings('app'), 'tap')}
      />
    );
  }
  if (status.state === 'waitingForWifi') {
    return (
      <Button
        icon="signal-cellular-3"
        label={t('sync.transferNow')}
        onPress={() => runAction(async ({ sync }) => void sync.transferPhotosNow(), 'tap')}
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
