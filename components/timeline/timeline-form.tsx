import { useEffect, useState } from 'react';
import { Controller } from 'react-hook-form';

import Button from '@/components/ui/button';
import DialogActions from '@/components/ui/dialog/dialog-actions';
import FieldError from '@/components/ui/form/field-error';
import FormTitle from '@/components/ui/form/form-title';
import IconChoices from '@/components/ui/form/icon-choices';
import Text from '@/components/ui/text';
import { LIMITS } from '@/constants/limits';
import * as fieldRules from '@/domain/records/fields';
import { SCHEMAS } from '@/domain/records/schemas';
import { useOwnership } from '@/hooks/pack/use-ownership';
import { useEditorForm } from '@/hooks/use-editor-form';
import { useLanguage } from '@/hooks/use-language';
import { describeError } from '@/services/errors';
import { isSameTimelineName, type TimelineFields } from '@/services/timeline/timelines';

function buildFormSchema(takenNames: readonly string[]) {
  const isNameFree = (name: string) => !takenNames.some((taken) => isSameTimelineName(taken, name));
  return SCHEMAS.timeline.pick(['icon']).shape({
    name: fieldRules.title(LIMITS.timelineName).test('nameTaken', 'nameTaken', isNameFree),
  });
}

const ICONS = [
  'airplane',
  'heart-outline',
  'baby-face-outline',
  'account-group-outline',
  'home-outline',
  'paw',
  'school-outline',
  'briefcase-outline',
  'silverware-fork-knife',
  'sprout-outline',
  'hiking',
  'music-note',
  'camera-outline',
  'palette-outline',
  'star-outline',
] as const;

interface Props {
  readonly initialFields?: TimelineFields;
  readonly takenNames: readonly string[];
  /** A rejection is shown in the form. */
  readonly onSubmit: (fields: TimelineFields) => Promise<void>;
  readonly onCancel: () => void;
  readonly onDirtyChange: (isDirty: boolean) => void;
}

export default function TimelineForm(props: Props) {
  const { initialFields, takenNames, onSubmit, onCancel, onDirtyChange } = props;
  const { t } = useLanguage();
  const ownership = useOwnership().data;
  const [failureMessage, setFailureMessage] = useState<string>();
  const { form, submit, unsaved } = useEditorForm(() => buildFormSchema(takenNames), {
    name: initialFields?.name ?? '',
    icon: initialFields?.icon ?? ICONS[0],
  });
  useEffect(() => onDirtyChange(unsaved), [unsaved, onDirtyChange]);
  const submitForm = () =>
    submit(onSubmit).catch((error: unknown) => setFailureMessage(describeError(t, error)));

  return (
    <>
      <FormTitle
        control={form.control}
        name="name"
        label={t('timeline.name')}
        placeholder={t('timeline.namePlaceholder')}
        autoFocus={!initialFields}
      />
      <Controller
        control={form.control}
        name="icon"
        render={({ field }) => (
          <IconChoices
            label={t('timeline.icon')}
            icons={ICONS}
            value={field.value}
            labelOf={(icon) => t(`timeline.icons.${icon}`)}
            onChange={field.onChange}
          />
        )}
      />
      {ownership && ownership !== 'owned' && (
        <Text variant="small" tone="muted">
          {t('pack.required')}
        </Text>
      )}
      <FieldError message={failureMessage} />
      <DialogActions>
        <Button look="quiet" label={t('common.cancel')} onPress={onCancel} />
        <Button label={t('common.save')} onPress={submitForm} />
      </DialogActions>
    </>
  );
}
