import { useState } from 'react';
import { StyleSheet } from 'react-native';

import Button from '@/components/ui/button';
import OptionGrid from '@/components/ui/calendar/option-grid';
import Dialog from '@/components/ui/dialog/dialog';
import Chip from '@/components/ui/form/chip';
import ChoiceChips from '@/components/ui/form/choice-chips';
import Wrap from '@/components/ui/wrap';
import { LIMITS } from '@/constants/limits';
import { SPACE } from '@/constants/tokens';
import type { Day } from '@/domain/records/kinds';
import { useLanguage } from '@/hooks/use-language';
import { formatReminderOffsets } from '@/services/days/wording';

const FIELD_NAMES = ['reminderOffsets', 'reminderMonths'] as const;
type FieldName = (typeof FIELD_NAMES)[number];

export type ReminderOffsets = Pick<Day, FieldName>;

const listRange = (first: number, last: number) =>
  Array.from({ length: last - first + 1 }, (_, index) => first + index);

const FIELDS = {
  reminderOffsets: {
    unit: 'daily',
    presets: [0, 1, 3, 7, 14, 30],
    options: listRange(1, LIMITS.reminderOffsetDays),
  },
  reminderMonths: {
    unit: 'monthly',
    presets: [3, 6],
    options: listRange(LIMITS.minReminderMonths, LIMITS.maxReminderMonths),
  },
} as const;

function mergeOffsets(first: readonly number[], second: readonly number[]): number[] {
  return [...new Set([...first, ...second])].sort((a, b) => a - b);
}

interface Props {
  readonly value: ReminderOffsets;
  readonly onChange: (value: ReminderOffsets) => void;
}

export default function ReminderOffsetPicker({ value, onChange }: Props) {
  const language = useLanguage();
  const { t } = language;
  const [dialogField, setDialogField] = useState<FieldName>();
  const closeDialog = () => setDialogField(undefined);

  function addOffset(name: FieldName, offset: number) {
    onChange({ ...value, [name]: mergeOffsets(value[name], [offset]) });
    closeDialog();
  }

  function toggleOffset(name: FieldName, offset: number) {
    if (!value[name].includes(offset)) addOffset(name, offset);
    else onChange({ ...value, [name]: value[name].filter((other) => other !== offset) });
  }

  const formatOffset = (name: FieldName, offset: number) =>
    name === 'reminderOffsets'
      ? formatReminderOffsets(language, [offset])
      : formatReminderOffsets(language, [], [offset]);

  return (
    <Wrap role="group" aria-label={t('days.fields.reminders')} style={styles.chips}>
      {FIELD_NAMES.flatMap((name) =>
        mergeOffsets(FIELDS[name].presets, value[name]).map((offset) => (
          <Chip
            key={`${name} ${offset}`}
            role="checkbox"
            label={formatOffset(name, offset)}
            selected={value[name].includes(offset)}
            onPress={() => toggleOffset(name, offset)}
          />
        )),
      )}
      <Chip label={t('days.reminders.custom')} onPress={() => setDialogField('reminderOffsets')} />
      {dialogField && (
        <Dialog title={t('days.reminders.customTitle')} onDismiss={closeDialog}>
          <ChoiceChips
            label={t('days.custom.unit')}
            choices={FIELD_NAMES}
            value={dialogField}
            labelOf={(name) => t(`days.custom.units.${FIELDS[name].unit}`)}
            onChange={setDialogField}
          />
          <OptionGrid
            label={t('days.reminders.customTitle')}
            columns={5}
            options={FIELDS[dialogField].options}
            selected={undefined}
            labelOf={String}
            onPick={(offset) => addOffset(dialogField, offset)}
          />
          <Button look="secondary" label={t('common.cancel')} onPress={closeDialog} />
        </Dialog>
      )}
    </Wrap>
  );
}

const styles = StyleSheet.create({ chips: { rowGap: SPACE.xxs, paddingBottom: SPACE.sm } });
