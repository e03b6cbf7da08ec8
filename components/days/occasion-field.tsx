import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import ChoiceChips from '@/components/ui/form/choice-chips';
import { SPACE } from '@/constants/tokens';
import { OCCASIONS } from '@/domain/records/kinds';
import { useLanguage } from '@/hooks/use-language';

import type { DayForm } from './day-form';

interface Props {
  readonly form: DayForm;
  readonly onChanged: () => void;
}

export default function OccasionField({ form, onChanged }: Props) {
  const { t } = useLanguage();
  const { value, onChange } = useController({ control: form.control, name: 'occasion' }).field;
  // Holidays are added from the catalogue, so only a Day that is one has that choice.
  const [choices] = useState(() => OCCASIONS.filter((one) => one !== 'holiday' || one === value));
  return (
    <View style={styles.field}>
      <ChoiceChips
        label={t('days.fields.occasion')}
        choices={choices}
        value={value}
        labelOf={(occasion) => t(`days.occasions.${occasion}`)}
        onChange={(occasion) => {
          onChange(occasion);
          onChanged();
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ field: { paddingTop: SPACE.sm } });
