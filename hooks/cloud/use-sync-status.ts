import { useLanguage } from '@/hooks/use-language';
import { useAppStore, useServices } from '@/hooks/use-services';
import { useToday } from '@/hooks/use-today';
import {
  describeStatusDetail,
  describeSyncTime,
  getStatusHintKey,
} from '@/services/sync/describe-status';
import type { SyncState } from '@/services/sync/status';
import { syncStatusStore } from '@/stores/sync-status-store';

const STATE_ICONS = {
  checking: 'cloud-outline',
  localOnly: 'cloud-off-outline',
  waiting: 'cloud-clock-outline',
  waitingForWifi: 'wifi',
  updateRequired: 'update',
  photosMissing: 'image-off-outline',
  syncing: 'cloud-sync-outline',
  upToDate: 'cloud-check-outline',
} as const satisfies Record<SyncState, string>;

/** The sync status, with its icon and translated text. */
export function useSyncStatus() {
  const { ports, time } = useServices();
  const language = useLanguage();
  const today = useToday();
  const status = useAppStore(syncStatusStore, (state) => state);
  const provider = ports.syncStore.providerName;
  const context = { ...language, provider, today, zone: time.zone };
  const hintKey = getStatusHintKey(status, ports.syncStore);
  return {
    status,
    provider,
    canDisconnect: ports.syncStore.canDisconnect,
    icon: STATE_ICONS[status.state],
    stateText: language.t(`sync.states.${status.state}`),
    detailText: describeStatusDetail(status, context),
    hintText: hintKey && language.t(hintKey, { provider }),
    lastSyncedText:
      status.lastSyncedAt === null ? null : describeSyncTime(status.lastSyncedAt, context),
  };
}
