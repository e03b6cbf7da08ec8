import { Controller, useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import SwitchRow from '@/components/ui/form/switch-row';
import TextField from '@/components/ui/form/text-field';
import { SPACE } from '@/constants/tokens';
import type { GoalFormValues } from '@/domain/goals/goal-form';
import { useIsNarrowLayout } from '@/hooks/use-is-narrow-layout';
import { useLanguage } from '@/hooks/use-language';

/** A switch that reveals a day's target and its unit. */
export default function TargetFields({ control }: { readonly control: Control<GoalFormValues> }) {
  const { t } = useLanguage();
  const isSideBySide = !useIsNarrowLayout();
  const { value: hasTarget, onChange } = useController({ control, name: 'hasTarget' }).field;
  return (
    <>
      <SwitchRow label={t('goals.countAmount')} value={hasTarget} onChange={onChange} />
      {hasTarget && (
        <View style={[styles.fields, isSideBySide && styles.row]}>
          <View style={isSideBySide && styles.column}>
            <Controller
              control={control}
              name="targetText"
              render={({ field, fieldState }) => (
                <TextField
                  {...field}
                  inputMode="decimal"
                  label={t('goals.target')}
                  placeholder={t('goals.targetPlaceholder')}
                  error={fieldState.error?.message}
                />
              )}
            />
          </View>
          <View style={isSideBySide && styles.column}>
            <Controller
              control={control}
              name="unitText"
              render={({ field, fieldState }) => (
                <TextField
                  {...field}
                  autoCapitalize="none"
                  returnKeyType="done"
                  label={t('goals.unit')}
                  placeholder={t('goals.unitPlaceholder')}
                  error={fieldState.error?.message}
                />
              )}
            />
          </View>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fields: { paddingBottom: SPACE.lg },
  row: { flexDirection: 'row', gap: SPACE.lg },
  column: { flex: 1 },
});
