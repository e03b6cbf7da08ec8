import { useEffect } from 'react';

import { useConfirm } from '@/hooks/use-confirm';
import { useAppStore, useServices } from '@/hooks/use-services';
import { isUploadBlocked } from '@/services/sync/status';
import { syncStatusStore } from '@/stores/sync-status-store';

/** Asks once before the library is uploaded to a different or wiped account. */
export function useUploadPrompt(): void {
  const services = useServices();
  const confirm = useConfirm();
  const blockedLink = useAppStore(syncStatusStore, ({ isEnabled, link, isConfirmationPending }) =>
    isEnabled && isConfirmationPending && isUploadBlocked(link) ? link : null,
  );

  useEffect(() => {
    if (!blockedLink) return;
    const { events, ports, sync } = services;
    const { t } = services.language();
    let isCancelled = false;
    confirm({
      title: t(`sync.${blockedLink}.question`),
      message: t(`sync.${blockedLink}.explanation`, { provider: ports.syncStore.providerName }),
      confirmLabel: t('sync.confirmUpload'),
      cancelLabel: t('sync.declineUpload'),
    })
      .then(async (isConfirmed) => {
        if (isConfirmed) await sync.confirmUpload();
        // A question that closes with its Android activity was not declined.
        else if (!isCancelled) await sync.declineUpload();
      })
      .catch((error: unknown) => events.emit('problem', { title: 'errors.actionFailed', error }));
    return () => {
      isCancelled = true;
    };
  }, [blockedLink, confirm, services]);
}
