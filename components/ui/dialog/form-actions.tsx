import Button from '@/components/ui/button';
import FieldError from '@/components/ui/form/field-error';
import { useLanguage } from '@/hooks/use-language';

import DialogActions from './dialog-actions';

interface Props {
  /** Why the last save failed. */
  readonly failure: string | undefined;
  readonly onCancel: () => void;
  readonly onSave: () => void;
}

/** The end of a form in a dialog. */
export default function FormActions({ failure, onCancel, onSave }: Props) {
  const { t } = useLanguage();
  return (
    <>
      <FieldError message={failure} />
      <DialogActions>
        <Button look="quiet" label={t('common.cancel')} onPress={onCancel} />
        <Button label={t('common.save')} onPress={onSave} />
      </DialogActions>
    </>
  );
}
