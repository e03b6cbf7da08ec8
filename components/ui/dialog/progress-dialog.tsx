import Button from '@/components/ui/button';
import ProgressLine from '@/components/ui/progress-line';
import Text from '@/components/ui/text';
import { useLanguage } from '@/hooks/use-language';
import type { TaskProgress } from '@/services/task';

import Dialog from './dialog';
import DialogActions from './dialog-actions';

interface Props {
  /** Null hides the dialog. */
  readonly progress: TaskProgress | null;
}

// Only the button cancels: an accidental tap on the backdrop must not abort a long task.
const ignoreDismiss = () => undefined;

export default function ProgressDialog({ progress }: Props) {
  const { t } = useLanguage();
  if (!progress) return null;
  const { title, percent, isCancelling, onCancel } = progress;
  return (
    <Dialog title={title} onDismiss={ignoreDismiss}>
      <Text variant="number" tone="accent" aria-hidden>
        {t('backup.progress.percent', { percent })}
      </Text>
      <ProgressLine fraction={percent / 100} label={title} />
      <Text variant="small" tone="muted">
        {t('backup.progress.keepOpen')}
      </Text>
      {onCancel && (
        <DialogActions>
          <Button look="quiet" label={t('common.cancel')} busy={isCancelling} onPress={onCancel} />
        </DialogActions>
      )}
    </Dialog>
  );
}
