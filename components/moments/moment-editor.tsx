import { useState } from 'react';
import { Controller } from 'react-hook-form';

import FormNote from '@/components/ui/form/form-note';
import FormTitle from '@/components/ui/form/form-title';
import Section from '@/components/ui/list/section';
import EditorScreen from '@/components/ui/screen/editor-screen';
import { isoInstant } from '@/domain/calendar/local-time';
import { createMomentFormSchema } from '@/domain/moments/form-schema';
import { createTargetInput } from '@/domain/moments/target-input';
import type { Unstamped } from '@/domain/records/kinds';
import { useEditorForm } from '@/hooks/use-editor-form';
import { useLanguage } from '@/hooks/use-language';
import { useRetainedValue } from '@/hooks/use-retained-state';
import { useServices } from '@/hooks/use-services';
import { saveMoment } from '@/services/moments/save';

import SoundField from './sound-field';
import TargetField from './target-field';

interface Props {
  readonly initialMoment: Unstamped<'moment'>;
  readonly isNew?: boolean;
}

export default function MomentEditor({ initialMoment, isNew }: Props) {
  const { t } = useLanguage();
  const services = useServices();
  // Save diffs against this snapshot, so it keeps fields that sync changes during the edit.
  const snapshot = useRetainedValue('snapshot', () => initialMoment);
  const { title, sound, note } = snapshot;
  const initialInstant = Date.parse(snapshot.targetAt);
  const [initialTarget] = useState(() => createTargetInput(initialInstant, services.time.zone));
  const schema = createMomentFormSchema(isNew ? null : initialInstant, services.time.now);
  const { form, submit, unsaved } = useEditorForm(schema, {
    title,
    sound,
    note,
    target: initialTarget,
  });

  // The schema rejects a target whose `instant` is null.
  const submitForm = () =>
    submit(({ target, ...values }) =>
      saveMoment(services, snapshot, { ...values, targetAt: isoInstant(target.instant!) }),
    );

  return (
    <EditorScreen
      title={t(isNew ? 'moments.new' : 'moments.edit')}
      unsaved={unsaved}
      onSave={submitForm}
    >
      <Section>
        <FormTitle
          control={form.control}
          name="title"
          label={t('editor.title')}
          placeholder={t('moments.titlePlaceholder')}
          autoFocus={isNew}
        />
        <Controller
          control={form.control}
          name="target"
          render={({ field, fieldState }) => (
            <TargetField
              value={field.value}
              error={fieldState.error?.message}
              onChange={field.onChange}
            />
          )}
        />
      </Section>
      <Section>
        <Controller
          control={form.control}
          name="sound"
          render={({ field }) => <SoundField value={field.value} onChange={field.onChange} />}
        />
        <FormNote control={form.control} name="note" />
      </Section>
    </EditorScreen>
  );
}
