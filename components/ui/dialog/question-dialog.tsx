import { useEffect } from 'react';

import Button from '@/components/ui/button';
import Text from '@/components/ui/text';
import { useLanguage } from '@/hooks/use-language';
import { useAppStore } from '@/hooks/use-services';
import { questionStore } from '@/stores/question-store';

import Dialog from './dialog';
import DialogActions from './dialog-actions';

/** Shows what `useConfirm` asks. The root mounts it once. */
export default function QuestionDialog() {
  const { t } = useLanguage();
  const { open: question, cancelQuestion } = useAppStore(questionStore, (state) => state);
  // The store outlives an Android activity, and the screen that asked does not.
  useEffect(() => cancelQuestion, [cancelQuestion]);
  if (!question) return null;
  const { title, message, confirmLabel, cancelLabel, destructive, answer } = question;
  return (
    <Dialog title={title} onDismiss={() => answer(false)}>
      {message ? <Text tone="muted">{message}</Text> : null}
      {/* The key stops a double tap from answering two consecutive questions. */}
      <DialogActions key={title}>
        <Button
          look="quiet"
          label={cancelLabel ?? t('common.cancel')}
          onPress={() => answer(false)}
        />
        <Button
          look={destructive ? 'danger' : 'primary'}
          label={confirmLabel}
          onPress={() => answer(true)}
        />
      </DialogActions>
    </Dialog>
  );
}
