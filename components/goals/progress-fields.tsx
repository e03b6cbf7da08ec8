import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import ChoiceChips from '@/components/ui/form/choice-chips';
import SwitchRow from '@/components/ui/form/switch-row';
import TextField from '@/components/ui/form/text-field';
import IconButton from '@/components/ui/icon-button';
import Text from '@/components/ui/text';
import { SPACE } from '@/constants/tokens';
import { parseAmount } from '@/domain/goals/amount-text';
import { CHECK_IN_STATES, type CheckInFormValues } from '@/domain/goals/check-in-form';
import { addToAmount } from '@/domain/goals/check-in-value';
import { useLanguage } from '@/hooks/use-language';

interface Props {
  readonly control: Control<CheckInFormValues>;
  readonly target: number | undefined;
  readonly unit: string | null;
}

function AmountField({
  control,
  targetText,
}: Pick<Props, 'control'> & { readonly targetText: string }) {
  const { t } = useLanguage();
  const { field, fieldState } = useController({ control, name: 'amountText' });
  const stepAmount = (step: number) =>
    field.onChange(String(addToAmount(parseAmount(field.value) || 0, step)));
  return (
    <>
      <View style={styles.amount}>
        <View style={styles.input}>
          <TextField
            {...field}
            selectTextOnFocus
            variant="headline"
            inputMode="decimal"
            label={t('goals.day.amount')}
            placeholder="0"
            error={fieldState.error?.message}
          />
        </View>
        <IconButton icon="minus" label={t('goals.decrease')} onPress={() => stepAmount(-1)} />
        <IconButton icon="plus" label={t('goals.increase')} onPress={() => stepAmount(1)} />
      </View>
      <Text variant="small" tone="muted" style={styles.padded}>
        {targetText}
      </Text>
    </>
  );
}

/** A day's amount and a skip switch, or for a Goal without a target, a choice of three states. */
export default function ProgressFields({ control, target, unit }: Props) {
  const { t, format } = useLanguage();
  const { value: state, onChange } = useController({ control, name: 'state' }).field;
  const isSkipped = state === 'skipped';

  if (target === undefined) {
    return (
      <View style={styles.padded}>
        <ChoiceChips
          label={t('goals.day.state')}
          choices={CHECK_IN_STATES}
          value={state}
          labelOf={(choice) => t(`goals.day.states.${choice}`)}
          onChange={onChange}
        />
        <Text variant="small" tone="muted">
          {t('goals.day.skipHint')}
        </Text>
      </View>
    );
  }
  const targetText = t('goals.day.target', {
    target: format.number(target),
    unit: unit ?? '',
  }).trim();
  return (
    <>
      {!isSkipped && <AmountField control={control} targetText={targetText} />}
      <SwitchRow
        label={t('goals.day.skip')}
        hint={t('goals.day.skipHint')}
        value={isSkipped}
        onChange={(isOn) => onChange(isOn ? 'skipped' : 'notDone')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  amount: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACE.xs },
  input: { flex: 1 },
  padded: { paddingVertical: SPACE.sm },
});
