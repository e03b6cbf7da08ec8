import { Controller } from 'react-hook-form';

import DateField from '@/components/ui/calendar/date-field';
import FormTitle from '@/components/ui/form/form-title';
import Section from '@/components/ui/list/section';
import EditorScreen from '@/components/ui/screen/editor-screen';
import type { Unstamped } from '@/domain/records/kinds';
import { SCHEMAS } from '@/domain/records/schemas';
import { useEditorForm } from '@/hooks/use-editor-form';
import { useLanguage } from '@/hooks/use-language';
import { useRetainedValue } from '@/hooks/use-retained-state';
import { useServices } from '@/hooks/use-services';
import { saveGoal } from '@/services/goals/save';

import IconField from './icon-field';
import ReminderField from './reminder-field';

const FORM_SCHEMA = SCHEMAS.goal.pick(['title', 'icon', 'reminderTime', 'startDate']);

interface Props {
  readonly initialGoal: Unstamped<'goal'>;
  readonly isNew?: boolean;
}

export default function GoalEditor({ initialGoal, isNew }: Props) {
  const { t } = useLanguage();
  const services = useServices();
  // Save diffs against this snapshot, so it keeps fields that sync changes during the edit.
  const snapshot = useRetainedValue('snapshot', () => initialGoal);
  const { title, icon, reminderTime, startDate } = snapshot;
  const { form, submit, unsaved } = useEditorForm(FORM_SCHEMA, {
    title,
    icon,
    reminderTime,
    startDate,
  });
  return (
    <EditorScreen
      title={t(isNew ? 'goals.new' : 'goals.edit')}
      unsaved={unsaved}
      onSave={() => submit((values) => saveGoal(services, snapshot, values))}
    >
      <Section>
        <FormTitle
          control={form.control}
          name="title"
          label={t('editor.title')}
          placeholder={t('goals.titlePlaceholder')}
          autoFocus={isNew}
        />
        <Controller
          control={form.control}
          name="icon"
          render={({ field }) => <IconField value={field.value} onChange={field.onChange} />}
        />
      </Section>
      <Section>
        <Controller
          control={form.control}
          name="reminderTime"
          render={({ field }) => <ReminderField value={field.value} onChange={field.onChange} />}
        />
        <Controller
          control={form.control}
          name="startDate"
          render={({ field, fieldState }) => (
            <DateField
              label={t('goals.startDate')}
              closesOnPick
              value={field.value}
              onChange={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
      </Section>
    </EditorScreen>
  );
}
