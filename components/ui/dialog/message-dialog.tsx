import Button from '@/components/ui/button';
import Text from '@/components/ui/text';
import { useLanguage } from '@/hooks/use-language';

import Dialog from './dialog';
import DialogActions from './dialog-actions';

interface Props {
  readonly title: string;
  readonly body: string;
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
