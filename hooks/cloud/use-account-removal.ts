import { useConfirm } from '@/hooks/use-confirm';
import { useLanguage } from '@/hooks/use-language';
import { useNotice } from '@/hooks/use-notice';
import { useServices } from '@/hooks/use-services';
import { useTask } from '@/hooks/use-task';
import type { Task } from '@/services/task';

/** Confirms and runs a disconnection or a deletion of the cloud data. */
export function useAccountRemoval() {
  const { events, ports, sync } = useServices();
  const { t } = useLanguage();
  const confirm = useConfirm();
  const showNotice = useNotice();
  const { progress, runTask } = useTask('accountRemoval');
  const provider = ports.syncStore.providerName;

  async function confirmAndRun(
    action: 'deletion' | 'disconnection',
    work: (task: Task) => Promise<void>,
  ) {
    const isConfirmed = await confirm({
      title: t(`sync.${action}.question`, { provider }),
      message: t(`sync.${action}.explanation`, { provider }),
      confirmLabel: t(`sync.${action}.confirm`),
      destructive: true,
    });
    if (!isConfirmed) return;
    const result = await runTask(t(`sync.${action}.progress`), work);
    if (result.status === 'completed')
      showNotice({ message: t(`sync.${action}.done`, { provider }) });
    if (result.status === 'failed') {
      events.emit('problem', { title: `sync.${action}.failed`, error: result.error });
    }
  }

  return {
    progress,
    deleteCloudData: () => confirmAndRun('deletion', sync.deleteCloudData),
    disconnectAccount: () => confirmAndRun('disconnection', sync.disconnectAccount),
  };
}
