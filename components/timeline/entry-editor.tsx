import { useEffect } from 'react';
import { Controller } from 'react-hook-form';

import DateField from '@/components/ui/calendar/date-field';
import ProgressDialog from '@/components/ui/dialog/progress-dialog';
import FieldError from '@/components/ui/form/field-error';
import NoteField from '@/components/ui/form/note-field';
import Row from '@/components/ui/list/row';
import Section from '@/components/ui/list/section';
import Ruled from '@/components/ui/page/ruled';
import EditorScreen from '@/components/ui/screen/editor-screen';
import { LIMITS } from '@/constants/limits';
import * as fieldRules from '@/domain/records/fields';
import { SCHEMAS } from '@/domain/records/schemas';
import { usePhotoPicker } from '@/hooks/photos/use-photo-picker';
import { useTimelines } from '@/hooks/timeline/use-timelines';
import { useAction } from '@/hooks/use-action';
import { useEditorForm } from '@/hooks/use-editor-form';
import { useLanguage } from '@/hooks/use-language';
import { useRetainedValue } from '@/hooks/use-retained-state';
import { useServices } from '@/hooks/use-services';
import { useTheme } from '@/hooks/use-theme';
import { stopAll } from '@/services/events';
import { NEW_ENTRY_DRAFT_KEY } from '@/services/timeline/drafts';
import { createEditSession, type EditTarget } from '@/services/timeline/edit-session';

import PhotoField from './photo-field';
import ReadOnlyNotice from './read-only-notice';
import TimelineRow from './timeline-row';

const FORM_SCHEMA = SCHEMAS.entry.pick(['timelineId', 'date', 'photoIds']).shape({
  text: fieldRules
    .prose(LIMITS.entryText)
    .test('hasContent', 'emptyEntry', (text, { parent }) =>
      Boolean(text.trim() || parent.photoIds.length),
    ),
});

/** `target` is read once, on mount. */
export default function EntryEditor({ target }: { readonly target: EditTarget }) {
  const { t } = useLanguage();
  const { colors } = useTheme();
  const services = useServices();
  const runAction = useAction();
  const timelines = useTimelines().data ?? [];
  const session = useRetainedValue('session', () => createEditSession(services, target));
  const { form, submit, unsaved } = useEditorForm(FORM_SCHEMA, session.initialFields);
  const isNewEntry = target.draftKey === NEW_ENTRY_DRAFT_KEY;
  const hasRestoredDraft = target.draft !== undefined;
  const initialTimeline = timelines.find(({ id }) => id === session.initialFields.timelineId);

  const photoPicker = usePhotoPicker((photo) => {
    session.addPhoto(photo);
    form.setValue('photoIds', [...form.getValues('photoIds'), photo.id], { shouldDirty: true });
    // A photo satisfies the text field's `emptyEntry` rule.
    void form.trigger('text');
  });

  useEffect(
    () =>
      stopAll(
        form.subscribe({
          formState: { values: true },
          callback: ({ values }) => session.updateFields(values),
        }),
        // Timers do not run in the background, where the system may kill the app.
        services.ports.lifecycle.onChange(session.flushDraft),
      ),
    [form, session, services],
  );

  async function addPhotos() {
    await session.setPickerOpen(true);
    await photoPicker.pick(LIMITS.entryPhotos - form.getValues('photoIds').length);
    await session.setPickerOpen(false);
  }

  return (
    <EditorScreen
      title={t(isNewEntry ? 'timeline.newEntry' : 'timeline.editEntry')}
      unsaved={unsaved || hasRestoredDraft || photoPicker.isLoading}
      onSave={async () => (await photoPicker.waitForPhotos()) && submit(session.saveEntry)}
      onDiscard={() => runAction(session.discardDraft)}
    >
      {initialTimeline?.isReadOnly && <ReadOnlyNotice />}
      {hasRestoredDraft && (
        <Section spine={colors.add}>
          <Row icon="history" label={t('timeline.draftRestored')} />
        </Section>
      )}
      <Section>
        <Controller
          control={form.control}
          name="date"
          render={({ field, fieldState }) => (
            <DateField
              label={t('editor.date')}
              closesOnPick
              value={field.value}
              onChange={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
        {timelines.length > 1 && (
          <Controller
            control={form.control}
            name="timelineId"
            render={({ field }) => (
              <TimelineRow timelineId={field.value} onChange={field.onChange} />
            )}
          />
        )}
        <Ruled>
          <Controller
            control={form.control}
            name="text"
            render={({ field, fieldState }) => (
              <NoteField
                {...field}
                label={t('timeline.text')}
                placeholder={t('timeline.textPlaceholder')}
                limit={LIMITS.entryText}
                minLines={6}
                autoFocus={isNewEntry && !hasRestoredDraft}
                error={fieldState.error?.message}
              />
            )}
          />
        </Ruled>
      </Section>
      <Controller
        control={form.control}
        name="photoIds"
        render={({ field, fieldState }) => (
          <Section>
            <PhotoField
              photoIds={field.value}
              isLoading={photoPicker.isLoading}
              onAdd={addPhotos}
              onChange={field.onChange}
            />
            <FieldError rule={fieldState.error?.message} />
          </Section>
        )}
      />
      <ProgressDialog progress={photoPicker.waitProgress} />
    </EditorScreen>
  );
}
