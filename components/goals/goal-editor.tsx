import { useState } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import AccentScope from '@/components/ui/accent-scope';
import DateField from '@/components/ui/calendar/date-field';
import FormTitle from '@/components/ui/form/form-title';
import Swatches from '@/components/ui/form/swatches';
import Section from '@/components/ui/list/section';
import EditorScreen from '@/components/ui/screen/editor-screen';
import { SPACE } from '@/constants/tokens';
import { isSameJson } from '@/domain/canonical-json';
import {
  buildGoalFormSchema,
  buildRule,
  getGoalFields,
  getGoalFormValues,
  type GoalFormValues,
} from '@/domain/goals/goal-form';
import { getWeekStart, isPaused, type RuleScope } from '@/domain/goals/schedule';
import type { Unstamped } from '@/domain/records/kinds';
import { useEditorForm } from '@/hooks/use-editor-form';
import { useLanguage } from '@/hooks/use-language';
import { useRetainedValue } from '@/hooks/use-retained-state';
import { useServices } from '@/hooks/use-services';
import { useSetting } from '@/hooks/use-setting';
import { hasPastCheckIns, saveGoal } from '@/services/goals/save';

import IconField from './icon-field';
import ReminderField from './reminder-field';
import RuleScopeDialog from './rule-scope-dialog';
import ScheduleFields from './schedule-fields';
import TargetFields from './target-fields';

interface Props {
  readonly initialGoal: Unstamped<'goal'>;
  readonly isNew?: boolean;
}

export default function GoalEditor({ initialGoal, isNew }: Props) {
  const { t, format } = useLanguage();
  const services = useServices();
  const accent = useSetting('accent');
  // Save diffs against this snapshot, so it keeps fields that sync changes during the edit.
  const snapshot = useRetainedValue('snapshot', () => initialGoal);
  const initialValues = getGoalFormValues(snapshot, getWeekStart(format.firstWeekday));
  const { form, submit, unsaved } = useEditorForm(buildGoalFormSchema, initialValues);
  const { control } = form;
  const color = useWatch({ control, name: 'color' });
  const [scopeQuestion, setScopeQuestion] = useState<{ answer(scope: RuleScope | null): void }>();

  /** Resolves to null if the owner cancels. */
  async function chooseScope(): Promise<RuleScope | null> {
    if (isNew || !(await hasPastCheckIns(services, snapshot.id))) return 'allHistory';
    const scope = await new Promise<RuleScope | null>((answer) => setScopeQuestion({ answer }));
    setScopeQuestion(undefined);
    return scope;
  }

  async function saveValues(values: GoalFormValues): Promise<boolean> {
    const rule = buildRule(values);
    const isRuleChanged = !isSameJson(rule, buildRule(initialValues));
    const scope = isRuleChanged ? await chooseScope() : undefined;
    if (scope === null) return false;
    await saveGoal(services, snapshot, getGoalFields(values), scope && { rule, scope });
    return true;
  }

  async function submitForm(): Promise<boolean> {
    const result = { isSaved: false };
    await submit(async (values) => (result.isSaved = await saveValues(values)));
    return result.isSaved;
  }

  return (
    <EditorScreen
      title={t(isNew ? 'goals.new' : 'goals.edit')}
      unsaved={unsaved}
      onSave={submitForm}
    >
      <AccentScope color={color}>
        <Section>
          <FormTitle
            control={control}
            name="title"
            label={t('editor.title')}
            placeholder={t('goals.titlePlaceholder')}
            autoFocus={isNew}
          />
          <View style={styles.appearance}>
            <Controller
              control={control}
              name="icon"
              render={({ field }) => <IconField value={field.value} onChange={field.onChange} />}
            />
            <Controller
              control={control}
              name="color"
              render={({ field }) => (
                <Swatches
                  label={t('goals.colour')}
                  value={field.value ?? accent}
                  onChange={field.onChange}
                />
              )}
            />
          </View>
        </Section>
        <Section>
          <ScheduleFields control={control} />
          <TargetFields control={control} />
        </Section>
        <Section>
          <Controller
            control={control}
            name="reminderTime"
            render={({ field }) => <ReminderField value={field.value} onChange={field.onChange} />}
          />
          <Controller
            control={control}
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
      </AccentScope>
      {scopeQuestion && (
        <RuleScopeDialog isPaused={isPaused(initialGoal)} onAnswer={scopeQuestion.answer} />
      )}
    </EditorScreen>
  );
}

const styles = StyleSheet.create({
  appearance: { gap: SPACE.sm, paddingTop: SPACE.lg, paddingBottom: SPACE.sm },
});
