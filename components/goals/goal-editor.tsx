import { Controller } from 'react-hook-form';

import DateField from '@/components/ui/calendar/date-field';
import EditorScreen from '@/components/ui/editor-screen';
import FormTitle from '@/components/ui/form-title';
import ReminderNotice from '@/components/ui/reminder-notice';
import Section from '@/components/ui/section';
import SwitchRow from '@/components/ui/switch-row';
import TimeRow from '@/components/ui/time-row';
import type { Unstamped } from '@/domain/records/kinds';
import { SCHEMAS } from '@/domain/records/schemas';
import { useEditorForm } from '@/hooks/use-editor-form';
import { useLanguage } from '@/hooks/use-language';
import { useServices } from '@/hooks/use-services';
import { saveItem } from '@/services/items/save';

const FORM = SCHEMAS.goal.pick(['title', 'icon', 'reminderTime', 'startDate']);
const FIRST_REMINDER_TIME = '21:00';

interface Props {
  readonly heading: string;
  readonly opened: Unstamped<'goal'>;
}

export default function GoalEditor({ heading, opened }: Props) {
  const { t } = useLanguage();
  const services = useServices();
  const { title, icon, reminderTime, startDate } = opened;
  const { form, submit, unsaved } = useEditorForm(FORM, { title, icon, reminderTime, startDate });
  const save = () => submit((edited) => saveItem(services, { kind: 'goal', opened, edited }));
  return (
    <EditorScreen title={heading} unsaved={unsaved} onSave={save}>
      <Section>
        <FormTitle control={form.control} name="title" label={t('editor.title')} />
        <Controller
          control={form.control}
          name="startDate"
          render={({ field: { value, onChange }, fieldState }) => (
            <DateField
              label={t('goals.startDate')}
              showLunar
              value={value}
              onChange={onChange}
              error={fieldState.error?.message}
            />
          )}
        />
        <Controller
          control={form.control}
          name="reminderTime"
          render={({ field: { value, onChange } }) => (
            <>
              <SwitchRow
                label={t('goals.reminder')}
                value={value !== null}
                onChange={(on) => onChange(on ? FIRST_REMINDER_TIME : null)}
              />
              {value !== null && (
                <TimeRow label={t('goals.reminderTime')} value={value} onChange={onChange} />
              )}
            </>
          )}
        />
        <ReminderNotice />
      </Section>
    </EditorScreen>
  );
}
