import BackupPage from '@/components/backup/backup-page';

export default function BackupScreen() {
  return <BackupPage />;
}
