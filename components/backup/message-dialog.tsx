import Button from '@/components/ui/button';
import Dialog from '@/components/ui/dialog/dialog';
import DialogActions from '@/components/ui/dialog/dialog-actions';
import Text from '@/components/ui/text';
import type { BackupMessage } from '@/hooks/backup/use-backup-export';
import { useLanguage } from '@/hooks/use-language';

interface Props extends BackupMessage {
  readonly onDismiss: () => void;
}

export default function MessageDialog({ title, body, onDismiss }: Props) {
  const { t } = useLanguage();
  return (
    <Dialog title={title} onDismiss={onDismiss}>
      <Text tone="muted">{body}</Text>
      <DialogActions>
        <Button label={t('common.close')} onPress={onDismiss} />
      </DialogActions>
    </Dialog>
  );
}
