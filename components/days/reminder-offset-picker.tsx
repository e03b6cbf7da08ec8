import { useState } from 'react';
import { StyleSheet } from 'react-native';

import Button from '@/components/ui/button';
import OptionGrid from '@/components/ui/calendar/option-grid';
import Dialog from '@/components/ui/dialog/dialog';
import Chip from '@/components/ui/form/chip';
import Wrap from '@/components/ui/wrap';
import { LIMITS } from '@/constants/limits';
import { SPACE } from '@/constants/tokens';
import { useLanguage } from '@/hooks/use-language';
import { formatReminderOffsets } from '@/services/days/wording';

const PRESET_OFFSETS = [0, 1, 3, 7, 14, 30];
const EARLY_OFFSETS = Array.from({ length: LIMITS.reminderOffsetDays }, (_, index) => index + 1);

function mergeOffsets(first: readonly number[], second: readonly number[]): number[] {
  return [...new Set([...first, ...second])].sort((a, b) => a - b);
}

interface Props {
  /** Days before the occurrence. */
  readonly offsets: readonly number[];
  readonly onChange: (offsets: number[]) => void;
}

export default function ReminderOffsetPicker({ offsets, onChange }: Props) {
  const language = useLanguage();
  const { t } = language;
  const [isDialogOpen, setDialogOpen] = useState(false);

  function addOffset(offset: number) {
    onChange(mergeOffsets(offsets, [offset]));
    setDialogOpen(false);
  }

  function toggleOffset(offset: number) {
    if (offsets.includes(offset)) onChange(offsets.filter((other) => other !== offset));
    else addOffset(offset);
  }

  return (
    <Wrap role="group" aria-label={t('days.fields.reminders')} style={styles.chips}>
      {mergeOffsets(PRESET_OFFSETS, offsets).map((offset) => (
        <Chip
          key={offset}
          role="checkbox"
          label={formatReminderOffsets(language, [offset])}
          selected={offsets.includes(offset)}
          onPress={() => toggleOffset(offset)}
        />
      ))}
      <Chip label={t('days.reminders.custom')} onPress={() => setDialogOpen(true)} />
      {isDialogOpen && (
        <Dialog title={t('days.reminders.customTitle')} onDismiss={() => setDialogOpen(false)}>
          <OptionGrid
            label={t('days.reminders.customTitle')}
            columns={5}
            options={EARLY_OFFSETS}
            selected={undefined}
            labelOf={String}
            onPick={addOffset}
          />
          <Button
            look="secondary"
            label={t('common.cancel')}
            onPress={() => setDialogOpen(false)}
          />
        </Dialog>
      )}
    </Wrap>
  );
}

const styles = StyleSheet.create({ chips: { rowGap: SPACE.xxs, paddingBottom: SPACE.sm } });
