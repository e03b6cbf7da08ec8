import { useAction } from '@/hooks/use-action';
import { useLanguage } from '@/hooks/use-language';
import { useNotice } from '@/hooks/use-notice';
import { useRetainedRef, useRetainedState } from '@/hooks/use-retained-state';
import { useServices } from '@/hooks/use-services';
import { useTask } from '@/hooks/use-task';
import { isUnreadableBackup } from '@/services/backup/errors';
import { prepareImport, type ImportSummary, type PreparedImport } from '@/services/backup/import';
import { pickDocument } from '@/services/documents';
import { describeError } from '@/services/errors';
import { playCue } from '@/services/feedback';
import type { DocumentReference } from '@/services/ports/documents';

import { useBackupExport, type BackupMessage } from './use-backup-export';
import { useIncomingDocument } from './use-incoming-document';
import { usePasswordRequest } from './use-password-request';

/** The state and commands of the Backup screen. */
export function useBackupFlow() {
  const services = useServices();
  const { t } = useLanguage();
  const runAction = useAction();
  const showNotice = useNotice();
  const { progress, runTask } = useTask('backup');
  const passwordFlow = usePasswordRequest();
  const [message, setMessage] = useRetainedState<BackupMessage | null>('backupMessage', null);
  const [importSummary, setImportSummary] = useRetainedState<ImportSummary | null>(
    'importSummary',
    null,
  );
  const pendingImportRef = useRetainedRef<PreparedImport>(
    'preparedImport',
    (preparedImport) => void preparedImport.discard(),
  );

  function showFailure(title: string, error: unknown) {
    playCue(services, 'error');
    setMessage({
      title: isUnreadableBackup(error) ? t('backup.import.unreadable') : title,
      body: `${describeError(t, error)}\n\n${t('errors.nothingLost')}`,
    });
  }

  const exportFlow = useBackupExport({
    runTask,
    requestNewPassword: passwordFlow.requestNewPassword,
    showMessage: setMessage,
    showFailure,
  });

  function takePendingImport() {
    const preparedImport = pendingImportRef.current;
    pendingImportRef.current = null;
    setImportSummary(null);
    return preparedImport;
  }

  async function inspectDocument(document: DocumentReference) {
    const result = await runTask(t('backup.import.checking'), (task) =>
      prepareImport(services, document, task, passwordFlow.promptForPassword),
    );
    if (result.status === 'failed') showFailure(t('backup.import.failed'), result.error);
    if (result.status !== 'completed') return;
    pendingImportRef.current = result.value;
    setImportSummary(result.value.summary);
  }

  function startImport() {
    playCue(services, 'tap');
    void runAction(async () => {
      const document = await pickDocument(services);
      if (document) await inspectDocument(document);
    });
  }

  async function confirmImport() {
    const preparedImport = takePendingImport();
    if (!preparedImport) return;
    const result = await runTask(t('backup.import.running'), preparedImport.commit);
    if (result.status === 'failed') showFailure(t('backup.import.failed'), result.error);
    if (result.status !== 'completed') return;
    playCue(services, 'save');
    // The import may have changed the language since `t` was captured.
    showNotice({ message: services.language().t('backup.import.completed') });
  }

  function cancelImport() {
    void takePendingImport()?.discard();
  }

  useIncomingDocument(progress === null && importSummary === null, (document) => {
    setMessage(null);
    void inspectDocument(document);
  });

  return {
    ...exportFlow,
    // The import's task stays pending while its password is asked for and checked.
    progress: passwordFlow.request ? null : (passwordFlow.progress ?? progress),
    passwordRequest: passwordFlow.request,
    message,
    importSummary,
    startImport,
    confirmImport,
    cancelImport,
    dismissMessage: () => setMessage(null),
  };
}
