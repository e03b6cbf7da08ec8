import { Controller, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';

import Ruled from '@/components/ui/page/ruled';
import { LIMITS } from '@/constants/limits';
import { useLanguage } from '@/hooks/use-language';

import NoteField from './note-field';

interface Props<Values extends FieldValues> {
  readonly control: Control<Values>;
  readonly name: FieldPathByValue<Values, string | null>;
}

/** A form's optional note, which is null while empty. */
export default function FormNote<Values extends FieldValues>({ control, name }: Props<Values>) {
  const { t } = useLanguage();
  return (
    <Ruled>
      <Controller
        control={control}
        name={name}
        render={({ field, fieldState }) => (
          <NoteField
            {...field}
            label={t('editor.note')}
            placeholder={t('editor.addNote')}
            limit={LIMITS.note}
            value={field.value ?? ''}
            onChange={(text) => field.onChange(text || null)}
            error={fieldState.error?.message}
          />
        )}
      />
    </Ruled>
  );
}
