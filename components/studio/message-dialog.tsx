import { useEffect, useState } from 'react';
import { Controller } from 'react-hook-form';

import Dialog from '@/components/ui/dialog/dialog';
import FormActions from '@/components/ui/dialog/form-actions';
import TextField from '@/components/ui/form/text-field';
import { buildMessageFormSchema } from '@/domain/cards/message-form';
import type { ItemRef } from '@/domain/records/kinds';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useEditorForm } from '@/hooks/use-editor-form';
import { useLanguage } from '@/hooks/use-language';
import { useServices } from '@/hooks/use-services';
import { updateCardStyle } from '@/services/cards/card';
import { describeError } from '@/services/errors';
import { playCue } from '@/services/feedback';

interface Props {
  readonly itemRef: ItemRef;
  readonly savedMessage: string | null;
  readonly onDismiss: () => void;
}

interface FormProps extends Props {
  readonly onDirtyChange: (isDirty: boolean) => void;
}

function MessageForm({ itemRef, savedMessage, onDismiss, onDirtyChange }: FormProps) {
  const { t } = useLanguage();
  const services = useServices();
  const [failure, setFailure] = useState<string>();
  const { form, submit, unsaved } = useEditorForm(buildMessageFormSchema, {
    message: savedMessage ?? '',
  });
  useEffect(() => onDirtyChange(unsaved), [unsaved, onDirtyChange]);

  async function submitForm() {
    const isSaved = await submit(({ message }) =>
      updateCardStyle(services, itemRef, { message: message || null }),
    ).catch((error: unknown) =>
      setFailure(t('editor.saveFailed', { reason: describeError(t, error) })),
    );
    playCue(services, isSaved ? 'save' : 'error');
    if (isSaved) onDismiss();
  }

  return (
    <>
      <Controller
        control={form.control}
        name="message"
        render={({ field, fieldState }) => (
          <TextField
            {...field}
            autoFocus
            multiline
            submitBehavior="submit"
            returnKeyType="done"
            label={t('studio.message.label')}
            placeholder={t('studio.message.placeholder')}
            error={fieldState.error?.message}
            onSubmitEditing={submitForm}
          />
        )}
      />
      <FormActions failure={failure} onCancel={onDismiss} onSave={submitForm} />
    </>
  );
}

export default function MessageDialog(props: Props) {
  const { t } = useLanguage();
  const { setDirty, requestDismiss } = useDiscardGuard(props.onDismiss);
  return (
    <Dialog title={t('studio.message.title')} onDismiss={requestDismiss}>
      <MessageForm {...props} onDirtyChange={setDirty} />
    </Dialog>
  );
}
