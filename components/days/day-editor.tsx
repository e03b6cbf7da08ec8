import { useDeferredValue } from 'react';
import { useController } from 'react-hook-form';

import ProgressDialog from '@/components/ui/dialog/progress-dialog';
import FormNote from '@/components/ui/form/form-note';
import FormTitle from '@/components/ui/form/form-title';
import Section from '@/components/ui/list/section';
import Lines from '@/components/ui/page/lines';
import EditorScreen from '@/components/ui/screen/editor-screen';
import type { Unstamped } from '@/domain/records/kinds';
import { useCategory } from '@/hooks/days/use-categories';
import { usePhotoPicker } from '@/hooks/photos/use-photo-picker';
import { useEditorForm } from '@/hooks/use-editor-form';
import { useLanguage } from '@/hooks/use-language';
import { useRetainedValue } from '@/hooks/use-retained-state';
import { useServices } from '@/hooks/use-services';
import { useToday } from '@/hooks/use-today';
import { saveDay } from '@/services/days/save';
import type { NewPhoto } from '@/services/photos';

import CategoryField from './category-field';
import CoverField from './cover-field';
import DateFields from './date-fields';
import {
  applyOccasionDefaults,
  buildDayFormSchema,
  pickFormValues,
  resolveYearKnown,
  type DayFormValues,
} from './day-form';
import OccasionField from './occasion-field';
import ReminderFields from './reminder-fields';
import RepeatFields from './repeat-fields';

interface Props {
  /** Read on mount only: Save writes the fields that differ from it. */
  readonly initialDay: Unstamped<'day'>;
  readonly isNew?: boolean;
  readonly onBeforeSave?: (values: DayFormValues) => void;
  readonly onSaved?: () => void;
}

export default function DayEditor({ initialDay, isNew = false, onBeforeSave, onSaved }: Props) {
  const { t } = useLanguage();
  const services = useServices();
  const today = useToday();
  // The first frame renders only the title, which takes the focus.
  const isFirstFrame = useDeferredValue(false, true);
  const opened = useRetainedValue('snapshot', () => initialDay);
  // Mutable, because a cover can arrive after Save was pressed.
  const newPhotos = useRetainedValue<NewPhoto[]>('newPhotos', () => []);
  const { form, submit, unsaved } = useEditorForm(buildDayFormSchema, pickFormValues(opened));
  const { control } = form;
  const { value: categoryId, onChange: setCategoryId } = useController({
    control,
    name: 'categoryId',
  }).field;
  const { value: coverId, onChange: setCoverId } = useController({
    control,
    name: 'coverImageId',
  }).field;
  const { color } = useCategory(categoryId);
  const photoPicker = usePhotoPicker((photo) => {
    newPhotos.push(photo);
    setCoverId(photo.id);
  });

  function updateDefaults() {
    if (isNew) applyOccasionDefaults(form, today);
  }

  async function saveValues(values: DayFormValues) {
    const edited = resolveYearKnown(values);
    onBeforeSave?.(edited);
    await saveDay(services, { opened, edited, photos: newPhotos });
    onSaved?.();
  }

  return (
    <EditorScreen
      title={t(isNew ? 'days.new' : 'days.edit')}
      unsaved={unsaved || photoPicker.isLoading}
      onSave={async () => (await photoPicker.waitForPhotos()) && submit(saveValues)}
      onDiscard={() => services.photos.release(newPhotos.map(({ id }) => id))}
    >
      <Section spine={color}>
        <FormTitle
          autoFocus={isNew}
          control={control}
          name="title"
          label={t('editor.title')}
          placeholder={t('days.fields.titlePlaceholder')}
          color={color}
        />
        {!isFirstFrame && (
          <>
            <OccasionField form={form} onChanged={updateDefaults} />
            <Lines>
              <DateFields form={form} startsOpen={isNew} onDateChanged={updateDefaults} />
            </Lines>
          </>
        )}
      </Section>
      {!isFirstFrame && (
        <>
          <Section spine={color}>
            <RepeatFields form={form} />
          </Section>
          <Section spine={color}>
            <CategoryField value={categoryId} onChange={setCategoryId} />
            <CoverField
              photoId={coverId}
              isLoading={photoPicker.isLoading}
              onPick={() => photoPicker.pick(1)}
              onRemove={() => setCoverId(null)}
            />
            <ReminderFields form={form} />
            <FormNote control={control} name="note" />
          </Section>
          <ProgressDialog progress={photoPicker.waitProgress} />
        </>
      )}
    </EditorScreen>
  );
}
