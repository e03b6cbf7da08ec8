import { yupResolver } from '@hookform/resolvers/yup';
import {
  useForm,
  useFormState,
  type DefaultValues,
  type FieldValues,
  type Resolver,
} from 'react-hook-form';
import type { AnyObjectSchema, InferType } from 'yup';

/** A form over part of a record's schema. `submit(save)` suits `EditorScreen`'s `onSave`. */
export function useEditorForm<Schema extends AnyObjectSchema>(
  schema: Schema,
  initial: InferType<Schema>,
) {
  type Values = InferType<Schema> & FieldValues;
  const form = useForm<Values>({
    resolver: yupResolver(schema) as Resolver<Values>,
    defaultValues: initial as DefaultValues<Values>,
    mode: 'onChange',
  });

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
