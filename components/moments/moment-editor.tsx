import { useState } from 'react';
import { Controller, useController } from 'react-hook-form';

import FormNote from '@/components/ui/form/form-note';
import FormTitle from '@/components/ui/form/form-title';
import Section from '@/components/ui/list/section';
import EditorScreen from '@/components/ui/screen/editor-screen';
import { isoInstant } from '@/domain/calendar/local-time';
import { createMomentFormSchema } from '@/domain/moments/form-schema';
import { createTargetInput } from '@/domain/moments/target-input';
import { resolveTargetZone } from '@/domain/moments/target-zone';
import type { Unstamped } from '@/domain/records/kinds';
import { useEditorForm } from '@/hooks/use-editor-form';
import { useLanguage } from '@/hooks/use-language';
import { useRetainedValue } from '@/hooks/use-retained-state';
import { useServices } from '@/hooks/use-services';
import { saveMoment } from '@/services/moments/save';

import AlertsField from './alerts-field';
import RingAnywayField from './ring-anyway-field';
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
  const [initialTarget] = useState(() =>
    createTargetInput(initialInstant, resolveTargetZone(snapshot.timeZone, services.time.zone)),
  );
  const buildSchema = () =>
    createMomentFormSchema(isNew ? null : initialInstant, services.time.now);
  const { form, submit, unsaved } = useEditorForm(buildSchema, {
    title,
    sound,
    note,
    target: initialTarget,
    timeZone: snapshot.timeZone,
    alertMinutes: snapshot.alertMinutes,
    ignoresDnd: snapshot.ignoresDnd,
  });
  const { control } = form;
  const { field: target, fieldState: targetState } = useController({ control, name: 'target' });
  const { field: timeZone } = useController({ control, name: 'timeZone' });
  const { field: alertMinutes } = useController({ control, name: 'alertMinutes' });
  const { field: ignoresDnd } = useController({ control, name: 'ignoresDnd' });

  // The schema rejects a target whose `instant` is null.
  const submitForm = () =>
    submit(({ target: { instant }, ...values }) =>
      saveMoment(services, snapshot, { ...values, targetAt: isoInstant(instant!) }),
    );

  return (
    <EditorScreen
      title={t(isNew ? 'moments.new' : 'moments.edit')}
      unsaved={unsaved}
      onSave={submitForm}
    >
      <Section>
        <FormTitle
          control={control}
          name="title"
          label={t('editor.title')}
          placeholder={t('moments.titlePlaceholder')}
          autoFocus={isNew}
        />
        <TargetField
          value={target.value}
          timeZone={timeZone.value}
          error={targetState.error?.message}
          onChange={target.onChange}
          onTimeZoneChange={timeZone.onChange}
        />
        <RingAnywayField
          target={target.value.instant}
          alertMinutes={alertMinutes.value}
          ignoresDnd={ignoresDnd.value}
          onChange={ignoresDnd.onChange}
        />
      </Section>
      <Section>
        <AlertsField value={alertMinutes.value} onChange={alertMinutes.onChange} />
        <Controller
          control={control}
          name="sound"
          render={({ field }) => <SoundField value={field.value} onChange={field.onChange} />}
        />
        <FormNote control={control} name="note" />
      </Section>
    </EditorScreen>
  );
}
