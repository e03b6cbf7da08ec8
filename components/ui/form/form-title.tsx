import { Controller, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';

import TextField from './text-field';

interface Props<Values extends FieldValues> {
  readonly control: Control<Values>;
  readonly name: FieldPathByValue<Values, string>;
  readonly label: string;
  readonly placeholder?: string;
  readonly color?: string;
  readonly autoFocus?: boolean;
  readonly onSubmitEditing?: () => void;
}

/** A form's title or name. */
export default function FormTitle<Values extends FieldValues>({
  control,
  name,
  ...input
}: Props<Values>) {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          {...input}
          {...field}
          variant="headline"
          returnKeyType="done"
          error={fieldState.error?.message}
        />
      )}
    />
  );
}
