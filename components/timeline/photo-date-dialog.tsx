import { useState } from 'react';

import Button from '@/components/ui/button';
import DateField from '@/components/ui/calendar/date-field';
import Dialog from '@/components/ui/dialog/dialog';
import DialogActions from '@/components/ui/dialog/dialog-actions';
import Lines from '@/components/ui/page/lines';
import { SIZE } from '@/constants/tokens';
import type { IsoDate } from '@/domain/calendar/iso-date';
import { useConfirmEntryDate } from '@/hooks/timeline/use-confirm-entry-date';
import { useLanguage } from '@/hooks/use-language';

interface Props {
  readonly initialDate: IsoDate | null;
  readonly onSelect: (date: IsoDate) => void;
  readonly onClose: () => void;
}

function PhotoDateForm({ initialDate, onSelect, onClose }: Props) {
  const { t } = useLanguage();
  const confirmDate = useConfirmEntryDate();
  const [date, setDate] = useState(initialDate ?? '');

  async function submitDate() {
    if (!(await confirmDate(date))) return;
    onSelect(date);
    onClose();
  }

  return (
    <>
      <Lines>
        <DateField label={t('editor.date')} startsOpen value={date} onChange={setDate} />
      </Lines>
      <DialogActions>
        <Button look="quiet" label={t('common.cancel')} onPress={onClose} />
        <Button label={t('common.done')} disabled={date === ''} onPress={submitDate} />
      </DialogActions>
    </>
  );
}

/** Asks for the date of the photos that have none. */
export default function PhotoDateDialog(props: Props) {
  const { t } = useLanguage();
  return (
    <Dialog
      title={t('fromPhotos.dateTitle')}
      minWidth={SIZE.week + 2 * SIZE.line}
      onDismiss={props.onClose}
    >
      <PhotoDateForm {...props} />
    </Dialog>
  );
}
