import { yupResolver } from '@hookform/resolvers/yup';
import {
  createFormControl,
  useForm,
  useFormState,
  type DefaultValues,
  type FieldValues,
  type Resolver,
} from 'react-hook-form';
import type { AnyObjectSchema, InferType } from 'yup';

import { useRetainedValue } from './use-retained-state';

/** A form over part of a record's schema. `submit(save)` suits `EditorScreen`'s `onSave`. */
export function useEditorForm<Schema extends AnyObjectSchema>(
  schema: Schema,
  initial: InferType<Schema>,
) {
  type Values = InferType<Schema> & FieldValues;
  const options = { resolver: yupResolver(schema) as Resolver<Values>, mode: 'onChange' } as const;
  const { formControl } = useRetainedValue(`form:${Object.keys(initial).join()}`, () =>
    createFormControl<Values>({ ...options, defaultValues: initial as DefaultValues<Values> }),
  );
  const form = useForm<Values>({ ...options, formControl });

  const submit = (save: (values: Values) => Promise<unknown>) =>
    new Promise<boolean>((resolve, reject) => {
      const saveValid = (values: Values) => save(values).then(() => resolve(true));
      form
        .handleSubmit(saveValid, () => resolve(false))()
        .catch(reject);
    });

  // The React Compiler cannot see `form.formState` or `form.watch` change; their hooks it can.
  const { isDirty } = useFormState({ control: form.control });

  return { form, submit, unsaved: isDirty };
}
