import MessageDialog from '@/components/ui/dialog/message-dialog';
import ProgressDialog from '@/components/ui/dialog/progress-dialog';
import ImportLink from '@/components/ui/list/import-link';
import ScrollScreen from '@/components/ui/screen/scroll-screen';
import { useBackupFlow } from '@/hooks/backup/use-backup-flow';
import { useLockSession, useRelockOnUnmount } from '@/hooks/lock/use-lock-session';
import { useLanguage } from '@/hooks/use-language';

import ExportCard from './export-card';
import ImportCard from './import-card';
import ImportPreviewDialog from './import-preview-dialog';
import MemoryExportLink from './memory-export-link';
import PasswordDialog from './password-dialog';

export default function BackupPage() {
  const { t } = useLanguage();
  const flow = useBackupFlow();
  // The preview can unlock the Archive to name archived items.
  useLockSession();
  useRelockOnUnmount();
  return (
    <ScrollScreen title={t('backup.title')}>
      <ExportCard
        usesPassword={flow.usesPassword}
        onUsesPasswordChange={flow.setUsesPassword}
        onExport={flow.startExport}
        onShare={flow.startShare}
      />
      <ImportCard onImport={flow.startImport} />
      <MemoryExportLink />
      <ImportLink />
      <ProgressDialog progress={flow.progress} />
      {flow.passwordRequest && <PasswordDialog {...flow.passwordRequest} />}
      {flow.importSummary && (
        <ImportPreviewDialog
          summary={flow.importSummary}
          onConfirm={flow.confirmImport}
          onCancel={flow.cancelImport}
        />
      )}
      {flow.message && <MessageDialog {...flow.message} onDismiss={flow.dismissMessage} />}
    </ScrollScreen>
  );
}
