import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import ChoiceChips from '@/components/ui/form/choice-chips';
import DisclosureRow from '@/components/ui/form/disclosure-row';
import FieldError from '@/components/ui/form/field-error';
import TextField from '@/components/ui/form/text-field';
import { SPACE } from '@/constants/tokens';
import type { DaySchedule, Frequency } from '@/domain/days/schedule';
import { toAsciiDigits } from '@/domain/digits';
import { useLanguage } from '@/hooks/use-language';

const FREQUENCIES: readonly Frequency[] = ['daily', 'weekly', 'monthly', 'yearly'];

/** Returns 0, which the schema refuses, for text that is not a whole number. */
function parseInterval(text: string): number {
  const digits = toAsciiDigits(text).trim();
  return /^\d{1,9}$/.test(digits) ? Number(digits) : 0;
}

interface Props {
  readonly frequency: Frequency;
  readonly interval: number;
  /** The failed schema rule, if any. */
  readonly error?: string;
  readonly onChange: (changes: Partial<DaySchedule>) => void;
}

export default function RepeatIntervalField({ frequency, interval, error, onChange }: Props) {
  const { t } = useLanguage();
  const [isExpanded, setExpanded] = useState(false);
  const [text, setText] = useState(String(interval));

  function changeText(nextText: string) {
    setText(nextText);
    onChange({ repeatInterval: parseInterval(nextText) });
  }

  return (
    <>
      <DisclosureRow
        label={t('days.custom.every')}
        value={t(`days.period.${frequency}`, { count: interval })}
        isExpanded={isExpanded}
        onChange={setExpanded}
      />
      {isExpanded ? (
        <View style={styles.controls}>
          <ChoiceChips
            label={t('days.custom.unit')}
            choices={FREQUENCIES}
            value={frequency}
            labelOf={(option) => t(`days.custom.units.${option}`)}
            onChange={(repeat) => onChange({ repeat })}
          />
          <TextField
            label={t(`days.custom.interval.${frequency}`)}
            keyboardType="number-pad"
            returnKeyType="done"
            selectTextOnFocus
            value={text}
            error={error}
            onChange={changeText}
          />
        </View>
      ) : (
        <FieldError rule={error} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ controls: { paddingBottom: SPACE.md } });
