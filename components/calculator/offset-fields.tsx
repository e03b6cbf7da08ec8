import { StyleSheet, View } from 'react-native';

import ChoiceChips from '@/components/ui/form/choice-chips';
import FieldError from '@/components/ui/form/field-error';
import TextField from '@/components/ui/form/text-field';
import Row from '@/components/ui/list/row';
import Ruled from '@/components/ui/page/ruled';
import { SPACE } from '@/constants/tokens';
import { SHIFT_DIRECTIONS, type ShiftDirection, type Shifted } from '@/domain/calendar/shift';
import { useLanguage } from '@/hooks/use-language';

export interface OffsetInput {
  readonly dayCountText: string;
  readonly direction: ShiftDirection;
}

interface Props {
  readonly value: OffsetInput;
  readonly shiftResult?: Shifted;
  readonly onChange: (offset: OffsetInput) => void;
}

export default function OffsetFields({ value, shiftResult, onChange }: Props) {
  const { t } = useLanguage();
  return (
    <>
      <Row label={t('calculator.direction')}>
        <ChoiceChips
          label={t('calculator.direction')}
          choices={SHIFT_DIRECTIONS}
          value={value.direction}
          labelOf={(direction) => t(`calculator.${direction}`)}
          onChange={(direction) => onChange({ ...value, direction })}
        />
      </Row>
      <Ruled>
        <View style={styles.days}>
          <TextField
            label={t('calculator.numberOfDays')}
            placeholder={t('calculator.numberExample')}
            inputMode="numeric"
            returnKeyType="done"
            value={value.dayCountText}
            onChange={(dayCountText) => onChange({ ...value, dayCountText })}
          />
          {shiftResult?.status === 'notWhole' && <FieldError message={t('calculator.notWhole')} />}
          {shiftResult?.status === 'outOfRange' && (
            <FieldError message={t('calculator.outOfRange', { maxDays: shiftResult.most })} />
          )}
        </View>
      </Ruled>
    </>
  );
}

const styles = StyleSheet.create({ days: { paddingBottom: SPACE.lg } });
