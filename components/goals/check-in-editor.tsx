import { Controller } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import NoteField from '@/components/ui/form/note-field';
import Section from '@/components/ui/list/section';
import PageHeading from '@/components/ui/page/page-heading';
import Ruled from '@/components/ui/page/ruled';
import EditorScreen from '@/components/ui/screen/editor-screen';
import { SPACE } from '@/constants/tokens';
import type { IsoDate } from '@/domain/calendar/iso-date';
import {
  buildCheckInFormSchema,
  getChangedContent,
  getCheckInFormValues,
  getNoteLimit,
  type CheckInFormValues,
} from '@/domain/goals/check-in-form';
import type { CheckInContent } from '@/domain/goals/check-in-value';
import { getScheduleOn } from '@/domain/goals/schedule';
import type { Goal } from '@/domain/records/kinds';
import { useEditorForm } from '@/hooks/use-editor-form';
import { useLanguage } from '@/hooks/use-language';
import { useRetainedValue } from '@/hooks/use-retained-state';
import { useServices } from '@/hooks/use-services';
import { saveCheckIn } from '@/services/goals/check-ins';

import ProgressFields from './progress-fields';

interface Props {
  readonly goal: Goal;
  readonly day: IsoDate;
  readonly content: CheckInContent;
}

/** One day of a Goal: its check-in or amount, its skip and its note. */
export default function CheckInEditor({ goal, day, content }: Props) {
  const { t, format } = useLanguage();
  const services = useServices();
  const schedule = getScheduleOn(goal, day);
  const snapshot = useRetainedValue('snapshot', () => getCheckInFormValues(content, schedule));
  const noteLimit = getNoteLimit(snapshot.note);
  const { form, submit, unsaved } = useEditorForm(
    () => buildCheckInFormSchema(noteLimit),
    snapshot,
  );

  function saveValues(values: CheckInFormValues) {
    const changedContent = getChangedContent(snapshot, values, schedule);
    return saveCheckIn(services, goal.id, day, changedContent, snapshot.note);
  }

  return (
    <EditorScreen title={t('goals.day.title')} unsaved={unsaved} onSave={() => submit(saveValues)}>
      <Section>
        <View style={styles.heading}>
          <PageHeading caption={format.date(day, 'full')} title={goal.title} />
        </View>
        <ProgressFields control={form.control} target={schedule.target} unit={goal.unit} />
        <Ruled>
          <Controller
            control={form.control}
            name="note"
            render={({ field, fieldState }) => (
              <NoteField
                {...field}
                label={t('editor.note')}
                placeholder={t('editor.addNote')}
                limit={noteLimit}
                minLines={4}
                error={fieldState.error?.message}
              />
            )}
          />
        </Ruled>
      </Section>
    </EditorScreen>
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: SPACE.lg } });
