import { useState } from 'react';

import Button from '@/components/ui/button';
import CategoryDialog from '@/components/ui/dialog/category-dialog';
import Dialog from '@/components/ui/dialog/dialog';
import DialogActions from '@/components/ui/dialog/dialog-actions';
import Chip from '@/components/ui/form/chip';
import ReminderNotice from '@/components/ui/form/reminder-notice';
import Text from '@/components/ui/text';
import Wrap from '@/components/ui/wrap';
import { DEFAULT_DAY } from '@/domain/records/defaults';
import { OCCASIONS } from '@/domain/records/kinds';
import { useLanguage } from '@/hooks/use-language';
import type { Patch } from '@/services/library/patch';
import { useSetting } from '@/hooks/use-setting';

import CategoryChips from './category-chips';
import ReminderOffsetPicker, { type ReminderOffsets } from './reminder-offset-picker';

interface Props {
  readonly onApply: (patch: Patch) => void;
  readonly onDismiss: () => void;
}

function CategoryChoiceDialog({ onApply, onDismiss }: Props) {
  const { t } = useLanguage();
  const [isCreating, setCreating] = useState(false);
  const applyCategory = (categoryId: string | null) => onApply({ categoryId });
  if (isCreating) return <CategoryDialog onSaved={applyCategory} onDismiss={onDismiss} />;
  return (
    <Dialog title={t('days.fields.category')} onDismiss={onDismiss}>
      <Wrap role="radiogroup" aria-label={t('days.fields.category')}>
        <Chip role="radio" label={t('days.categories.none')} onPress={() => applyCategory(null)} />
        <CategoryChips selectedId={null} onSelect={applyCategory} />
        <Chip label={t('days.categories.newChip')} onPress={() => setCreating(true)} />
      </Wrap>
      <Button look="secondary" label={t('common.cancel')} onPress={onDismiss} />
    </Dialog>
  );
}

function OccasionChoiceDialog({ onApply, onDismiss }: Props) {
  const { t } = useLanguage();
  return (
    <Dialog title={t('days.fields.occasion')} onDismiss={onDismiss}>
      <Wrap role="radiogroup" aria-label={t('days.fields.occasion')}>
        {OCCASIONS.map((occasion) => (
          <Chip
            key={occasion}
            role="radio"
            label={t(`days.occasions.${occasion}`)}
            onPress={() => onApply({ occasion })}
          />
        ))}
      </Wrap>
      <Button look="secondary" label={t('common.cancel')} onPress={onDismiss} />
    </Dialog>
  );
}

function ReminderChoiceDialog({ onApply, onDismiss }: Props) {
  const { t } = useLanguage();
  const reminderTime = useSetting('dayReminderTime');
  const [offsets, setOffsets] = useState<ReminderOffsets>({
    reminderOffsets: DEFAULT_DAY.reminderOffsets,
    reminderMonths: [],
  });

  function applyReminders() {
    const hasOffsets = offsets.reminderOffsets.length + offsets.reminderMonths.length > 0;
    onApply(hasOffsets ? offsets : { ...offsets, remindMilestones: false });
  }

  return (
    <Dialog title={t('days.fields.reminders')} onDismiss={onDismiss}>
      <Text tone="muted">{t('selection.remindersHint')}</Text>
      <ReminderOffsetPicker value={offsets} onChange={setOffsets} />
      <ReminderNotice time={reminderTime} />
      <DialogActions>
        <Button look="quiet" label={t('common.cancel')} onPress={onDismiss} />
        <Button label={t('common.save')} onPress={applyReminders} />
      </DialogActions>
    </Dialog>
  );
}

const DIALOGS = {
  category: CategoryChoiceDialog,
  occasion: OccasionChoiceDialog,
  reminders: ReminderChoiceDialog,
};

export type BulkEditField = keyof typeof DIALOGS;

/** Asks for the value of `field` that every selected Day will get. */
export default function BulkEditDialog({
  field,
  ...props
}: Props & { readonly field: BulkEditField }) {
  const FieldDialog = DIALOGS[field];
  return <FieldDialog {...props} />;
}
