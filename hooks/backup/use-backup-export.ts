import { useAction } from '@/hooks/use-action';
import { useConfirm } from '@/hooks/use-confirm';
import { useLanguage } from '@/hooks/use-language';
import { useNotice } from '@/hooks/use-notice';
import { useRetainedState } from '@/hooks/use-retained-state';
import { useServices } from '@/hooks/use-services';
import type { useTask } from '@/hooks/use-task';
import { saveBackup, shareBackup, type ExportResult } from '@/services/backup/export';
import { saveLastExportTime } from '@/services/backup/last-export';
import { pickDirectory } from '@/services/documents';
import { playCue } from '@/services/feedback';
import type { Task } from '@/services/task';
import { lastExportStore } from '@/stores/backup-store';

export interface BackupMessage {
  readonly title: string;
  readonly body: string;
}

interface Options {
  readonly runTask: ReturnType<typeof useTask>['runTask'];
  /** Resolves to null on cancel. */
  readonly requestNewPassword: () => Promise<string | null>;
  readonly showMessage: (message: BackupMessage) => void;
  readonly showFailure: (title: string, error: unknown) => void;
}

/** The export commands. A backup is recorded only once it is known to exist outside the app. */
export function useBackupExport({
  runTask,
  requestNewPassword,
  showMessage,
  showFailure,
}: Options) {
  const services = useServices();
  const { t } = useLanguage();
  const runAction = useAction();
  const confirm = useConfirm();
  const showNotice = useNotice();
  const [usesPassword, setUsesPassword] = useRetainedState('usesPassword', false);

  async function runExport(work: (task: Task) => Promise<ExportResult>) {
    const result = await runTask(t('backup.export.running'), work);
    if (result.status === 'failed') showFailure(t('backup.export.failed'), result.error);
    return result.status === 'completed' ? result.value : null;
  }

  async function recordExport({ exportedAt, missingPhotoCount, invalidRecordCount }: ExportResult) {
    await saveLastExportTime(services, exportedAt);
    lastExportStore(services).setState({ exportedAt });
    const warnings: string[] = [];
    if (invalidRecordCount > 0) {
      warnings.push(
        t('backup.export.invalidRecords', { count: invalidRecordCount }),
        t('backup.export.invalidRecordsAdvice'),
      );
    }
    if (missingPhotoCount > 0) {
      warnings.push(
        t('backup.export.missingPhotos', { count: missingPhotoCount }),
        t('backup.export.missingPhotosAdvice'),
      );
    }
    const [title, ...paragraphs] = warnings;
    if (title) showMessage({ title, body: paragraphs.join('\n\n') });
  }

  async function exportToDirectory(password?: string) {
    const directory = await pickDirectory(services);
    if (!directory) return;
    const result = await runExport((task) => saveBackup(services, directory, task, password));
    if (!result) return;
    playCue(services, 'save');
    showNotice({ message: t('backup.export.saved') });
    await recordExport(result);
  }

  async function exportToShareSheet(password?: string) {
    const result = await runExport((task) => shareBackup(services, task, password));
    if (!result) return;
    const isSaved = await confirm({
      title: t('backup.share.question'),
      message: t('backup.share.explanation'),
      confirmLabel: t('backup.share.saved'),
      cancelLabel: t('backup.share.notSaved'),
    });
    if (isSaved) await recordExport(result);
  }

  function startCommand(command: (password?: string) => Promise<void>) {
    playCue(services, 'tap');
    void runAction(async () => {
      const password = usesPassword ? await requestNewPassword() : undefined;
      if (password !== null) await command(password);
    });
  }

  return {
    usesPassword,
    setUsesPassword,
    startExport: () => startCommand(exportToDirectory),
    startShare: () => startCommand(exportToShareSheet),
  };
}
