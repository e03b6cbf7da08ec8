import Row from '@/components/ui/list/row';
import { useLastBackup } from '@/hooks/backup/use-last-backup';
import { useNavigator } from '@/hooks/navigation/use-navigator';
import { useLanguage } from '@/hooks/use-language';
import type { Translate } from '@/services/language/translate';

function formatAge(t: Translate, lastBackup: { ageInDays: number } | null): string {
  if (!lastBackup) return t('backup.last.never');
  const count = lastBackup.ageInDays;
  return count === 0 ? t('count.today') : t('backup.last.age', { count });
}

export default function BackupControl() {
  const { t } = useLanguage();
  const navigator = useNavigator();
  const lastBackup = useLastBackup();
  return (
    <Row
      icon="content-save-outline"
      label={t('backup.title')}
      value={lastBackup === undefined ? undefined : formatAge(t, lastBackup)}
      onPress={() => navigator.navigate('Backup')}
    />
  );
}
