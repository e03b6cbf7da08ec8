import { useEffect, useState } from 'react';
import { Controller } from 'react-hook-form';

import FormTitle from '@/components/ui/form/form-title';
import Swatches from '@/components/ui/form/swatches';
import { ACCENTS } from '@/constants/tokens';
import { buildCategoryFormSchema } from '@/domain/days/category-form';
import type { Category } from '@/domain/records/kinds';
import { useCategories } from '@/hooks/days/use-categories';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useEditorForm } from '@/hooks/use-editor-form';
import { useLanguage } from '@/hooks/use-language';
import { useServices } from '@/hooks/use-services';
import { saveCategory } from '@/services/days/categories';
import { describeError } from '@/services/errors';
import { playCue } from '@/services/feedback';

import Dialog from './dialog';
import FormActions from './form-actions';

interface Props {
  /** Omit it to create a category. */
  readonly category?: Category;
  readonly onSaved?: (id: string) => void;
  readonly onDismiss: () => void;
}

interface FormProps extends Props {
  readonly onDirtyChange: (isDirty: boolean) => void;
}

function CategoryForm({ category, onSaved, onDismiss, onDirtyChange }: FormProps) {
  const { t } = useLanguage();
  const services = useServices();
  const [id] = useState(() => category?.id ?? services.ports.device.randomId());
  const [failure, setFailure] = useState<string>();
  const otherCategories = (useCategories().data ?? []).filter((other) => other.id !== id);
  const unusedAccent = ACCENTS.find(({ light }) =>
    otherCategories.every(({ color }) => color !== light),
  );
  const { form, submit, unsaved } = useEditorForm(buildCategoryFormSchema(otherCategories), {
    name: category?.name ?? '',
    color: category?.color ?? (unusedAccent ?? ACCENTS[0]).light,
  });
  useEffect(() => onDirtyChange(unsaved), [unsaved, onDirtyChange]);

  async function submitForm() {
    const isSaved = await submit((fields) => saveCategory(services, { id, ...fields })).catch(
      (error: unknown) => setFailure(t('editor.saveFailed', { reason: describeError(t, error) })),
    );
    playCue(services, isSaved ? 'save' : 'error');
    if (!isSaved) return;
    onSaved?.(id);
    onDismiss();
  }

  return (
    <>
      <FormTitle
        autoFocus={!category}
        control={form.control}
        name="name"
        label={t('days.categories.name')}
        placeholder={t('days.categories.namePlaceholder')}
        onSubmitEditing={submitForm}
      />
      <Controller
        control={form.control}
        name="color"
        render={({ field: { value, onChange } }) => (
          <Swatches
            isInDialog
            label={t('days.categories.colour')}
            value={value}
            onChange={onChange}
          />
        )}
      />
      <FormActions failure={failure} onCancel={onDismiss} onSave={submitForm} />
    </>
  );
}

/** Creates a category, or renames and recolours one. */
export default function CategoryDialog(props: Props) {
  const { t } = useLanguage();
  const { setDirty, requestDismiss } = useDiscardGuard(props.onDismiss);
  return (
    <Dialog
      title={t(props.category ? 'days.categories.edit' : 'days.categories.new')}
      onDismiss={requestDismiss}
    >
      <CategoryForm {...props} onDirtyChange={setDirty} />
    </Dialog>
  );
}
