import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import ChoiceChips from '@/components/ui/form/choice-chips';
import IconButton from '@/components/ui/icon-button';
import Text from '@/components/ui/text';
import { SPACE } from '@/constants/tokens';
import { MAX_TIMES, RULE_KINDS, type GoalFormValues } from '@/domain/goals/goal-form';
import { useLanguage } from '@/hooks/use-language';

import WeekdaysField from './weekdays-field';

interface Props {
  readonly control: Control<GoalFormValues>;
}

function TimesField({ control, kind }: Props & { readonly kind: keyof typeof MAX_TIMES }) {
  const { t } = useLanguage();
  const { value: times, onChange } = useController({ control, name: `${kind}Times` }).field;
  return (
    <View style={styles.times}>
      <Text variant="label" aria-live="polite" style={styles.timesText}>
        {t(`goals.times.${kind}`, { count: times })}
      </Text>
      <IconButton
        icon="minus"
        label={t('goals.decrease')}
        disabled={times <= 1}
        onPress={() => onChange(times - 1)}
      />
      <IconButton
        icon="plus"
        label={t('goals.increase')}
        disabled={times >= MAX_TIMES[kind]}
        onPress={() => onChange(times + 1)}
      />
    </View>
  );
}

/** The choice of a schedule's kind, which reveals the field that it needs. */
export default function ScheduleFields({ control }: Props) {
  const { t } = useLanguage();
  const { value: kind, onChange } = useController({ control, name: 'kind' }).field;
  return (
    <View style={styles.fields}>
      <Text variant="caption" aria-hidden>
        {t('goals.howOften')}
      </Text>
      <ChoiceChips
        label={t('goals.howOften')}
        choices={RULE_KINDS}
        value={kind}
        labelOf={(choice) => t(`goals.kinds.${choice}`)}
        onChange={onChange}
      />
      {kind === 'weekdays' && <WeekdaysField control={control} />}
      {(kind === 'weekly' || kind === 'monthly') && (
        <TimesField key={kind} control={control} kind={kind} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACE.xs, paddingTop: SPACE.lg, paddingBottom: SPACE.sm },
  times: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  timesText: { flex: 1 },
});
