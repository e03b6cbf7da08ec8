import { useEffect } from 'react';
import { Controller, useWatch } from 'react-hook-form';

import DateField from '@/components/ui/calendar/date-field';
import ProgressDialog from '@/components/ui/dialog/progress-dialog';
import FieldError from '@/components/ui/form/field-error';
import NoteField from '@/components/ui/form/note-field';
import Section from '@/components/ui/list/section';
import Ruled from '@/components/ui/page/ruled';
import EditorScreen from '@/components/ui/screen/editor-screen';
import { LIMITS } from '@/constants/limits';
import type { IsoDate } from '@/domain/calendar/iso-date';
import * as fieldRules from '@/domain/records/fields';
import { SCHEMAS } from '@/domain/records/schemas';
import { usePhotoPicker } from '@/hooks/photos/use-photo-picker';
import { useConfirmEntryDate } from '@/hooks/timeline/use-confirm-entry-date';
import { useTimelines } from '@/hooks/timeline/use-timelines';
import { useAction } from '@/hooks/use-action';
import { useEditorForm } from '@/hooks/use-editor-form';
import { useLanguage } from '@/hooks/use-language';
import { useRetainedState, useRetainedValue } from '@/hooks/use-retained-state';
import { useServices } from '@/hooks/use-services';
import { stopAll } from '@/services/events';
import { isNewDraftKey, type EntryFields } from '@/services/timeline/drafts';
import { createEditSession, type EditTarget } from '@/services/timeline/edit-session';

import DayLinkField from './day-link-field';
import DraftList from './draft-list';
import PhotoDateRow from './photo-date-row';
import PhotoField from './photo-field';
import ReadOnlyNotice from './read-only-notice';
import RestoredDraftNotice from './restored-draft-notice';
import TimelineRow from './timeline-row';

function buildFormSchema() {
  return SCHEMAS.entry.pick(['timelineId', 'dayId', 'date', 'photoIds']).shape({
    text: fieldRules
      .prose(LIMITS.entryText)
      .test('hasContent', 'emptyEntry', (text, { parent }) =>
        Boolean(text.trim() || parent.photoIds.length),
      ),
  });
}

interface Props {
  /** Read once, on mount. */
  readonly target: EditTarget;
  /** When given, the editor offers the drafts of other new entries. */
  readonly onSelectDraft?: (draftKey: string) => void;
  readonly onDraftDeleted: () => void;
}

export default function EntryEditor({ target, onSelectDraft, onDraftDeleted }: Props) {
  const { t } = useLanguage();
  const services = useServices();
  const runAction = useAction();
  const confirmDate = useConfirmEntryDate();
  const timelines = useTimelines().data ?? [];
  const session = useRetainedValue('session', () => createEditSession(services, target));
  const { form, submit, unsaved } = useEditorForm(buildFormSchema, session.initialFields);
  const isNewEntry = isNewDraftKey(session.draftKey);
  const initialTimeline = timelines.find(({ id }) => id === session.initialFields.timelineId);

  const [photoDates, setPhotoDates] = useRetainedState<Record<string, IsoDate | null>>(
    'photoDates',
    {},
  );
  const [date, [firstPhotoId]] = useWatch({ control: form.control, name: ['date', 'photoIds'] });
  const firstPhotoDate = firstPhotoId ? photoDates[firstPhotoId] : null;

  const photoPicker = usePhotoPicker((photo, { takenOn }) => {
    session.addPhoto(photo);
    setPhotoDates((dates) => ({ ...dates, [photo.id]: takenOn }));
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

  async function saveEntry(): Promise<boolean> {
    if (!(await photoPicker.waitForPhotos())) return false;
    let isDateAccepted = false;
    const isValid = await submit(async (fields: EntryFields) => {
      const isDateUnchanged = !isNewEntry && fields.date === target.entry.date;
      isDateAccepted = isDateUnchanged || (await confirmDate(fields.date));
      if (isDateAccepted) await session.saveEntry(fields);
    });
    return isValid && isDateAccepted;
  }

  async function switchToDraft(draftKey: string) {
    await session.flushDraft();
    onSelectDraft?.(draftKey);
  }

  async function deleteDraft() {
    if (await runAction(session.discardDraft, 'remove')) onDraftDeleted();
  }

  return (
    <EditorScreen
      title={t(isNewEntry ? 'timeline.newEntry' : 'timeline.editEntry')}
      unsaved={unsaved || photoPicker.isLoading}
      onSave={saveEntry}
      onDiscard={() => runAction(session.discardChanges)}
    >
      {initialTimeline?.isReadOnly && <ReadOnlyNotice />}
      {session.hasRestoredDraft && <RestoredDraftNotice onDelete={deleteDraft} />}
      {onSelectDraft && !session.hasRestoredDraft && (
        <DraftList
          label={t('timeline.continueOtherDraft')}
          filter={(draftKey) => isNewDraftKey(draftKey) && draftKey !== session.draftKey}
          onSelect={switchToDraft}
        />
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
                autoFocus={isNewEntry && !session.hasRestoredDraft}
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
            {isNewEntry && firstPhotoDate && firstPhotoDate !== date && (
              <PhotoDateRow
                takenOn={firstPhotoDate}
                onPress={() =>
                  form.setValue('date', firstPhotoDate, { shouldDirty: true, shouldValidate: true })
                }
              />
            )}
          </Section>
        )}
      />
      <Controller
        control={form.control}
        name="dayId"
        render={({ field }) => <DayLinkField dayId={field.value} onChange={field.onChange} />}
      />
      <ProgressDialog progress={photoPicker.waitProgress} />
    </EditorScreen>
  );
}
